import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Ayarlar',
  sections: {
    sky: 'Gökyüzün',
    live: 'Canlı veri ve uyarılar',
    outside: 'Yıldızların altında',
    locale: 'Dil ve birimler',
    app: 'Starthread',
  },
  place: 'Konum',
  alerts: 'Uyarılar',
  darkness: {
    title: 'Gökyüzü karanlığı',
    automatic: 'Gece ışıklarından tahmin et',
    detail:
      'Karanlık, gecenin olasılıklarını ve önerisini belirler. Yıldızların hepsi yine çizilir.',
    city: 'Şehir',
    suburb: 'Banliyö',
    rural: 'Kırsal',
    dark: 'Karanlık',
  },
  nightVision: {
    title: 'Gece görüşü',
    detail: 'Gözlerin karanlığa alışık kalsın diye loş kırmızı',
  },
  sounds: { title: 'Gökyüzü sesleri', detail: 'Hedefe yaklaştıkça sıklaşan sesler' },
  speak: { title: 'Sesli anlatım', detail: 'Baktığın cismi söyler' },
  language: { title: 'Dil', automatic: 'Telefonun dili' },
  units: { title: 'Birimler', metric: 'Kilometre', imperial: 'Mil' },
  about: 'Starthread {{version}}\nHesap yok, reklam yok, takip yok.',
  backup: {
    title: 'Yedekleme',
    introduction:
      'Hatıraların bu telefonda durur; hesap gerekmez. Tek dosya hepsini yeni telefonuna taşır.',
    contents: 'Bu telefonda',
    kinds: {
      nights: 'Saklanan geceler',
      posters: 'Posterler',
      sentSkies: 'Gönderilen gökyüzleri',
      people: 'Kişiler',
      sightings: 'Keşifler',
      meteorSessions: 'Göktaşı sayımları',
      messages: 'Andromeda mesajları',
    },
    privacy:
      'Adlar, konumlar ve posterler dosyada şifresiz durur; dosyayı güvenli bir yerde sakla. Geri yükleme yalnızca eksikleri ekler, hiçbir şeyin üzerine yazmaz.',
    export: 'Yedek al',
    import: 'Dosyadan geri yükle',
    restored: 'Geri yüklendi',
    restoredRecords: 'Hatıraların geri geldi. Gönderilmeyi bekleyenler artık taslak.',
    restoredNothing: 'Bu yedekteki her şey zaten telefonundaydı.',
    added: '{{amount}} tanesi geri yüklendi',
    unchanged: 'Hiçbir şey değişmedi',
    failures: {
      foreign:
        'Bu dosya bir Starthread yedeği değil. Adı “starthread-backup” ile başlayan dosyayı seç.',
      newerVersion:
        'Bu yedek daha yeni bir Starthread ile alınmış. Uygulamayı güncelleyip yeniden dene.',
      truncated: 'Bu yedek yarıda kesilmiş. Dosyayı yeniden kopyala ya da indir.',
      damaged:
        'Bu yedek kaydedildikten sonra bozulmuş ya da değiştirilmiş. Başka bir kopyasını dene.',
      exportFailed: 'Yedek yazılamadı. Telefonunda yer kalmamış olabilir.',
      restoreFailed: 'Dosya okunamadı ya da kaydedilemedi. Telefonunda yer kalmamış olabilir.',
    },
  },
  credits: {
    title: 'Emeği geçenler',
    introduction: 'Buradaki her yıldızı biri ölçtü, her fotoğrafı biri çekti. Teşekkürlerimizle:',
    kinds: { data: 'Veriler', image: 'Görseller', font: 'Yazı tipleri ve simgeler' },
    modelWritten:
      'Görseller uygulama için kırpıldı, ölçeklendi ya da yeniden izdüşürüldü. Bilgi notlarını ve Türkçe metni bir dil modeli yazdı.',
    linkFailed: 'Sayfa açılamadı.',
  },
};
