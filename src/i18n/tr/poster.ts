import type { poster as english } from '../en/poster';

export const poster: typeof english = {
  overline: 'Bu göğü sakla',
  listTitle: 'Posterlerin',
  defaultTitle: 'Bu gecenin gökyüzü',
  preview: 'Poster önizlemesi. {{title}}. {{fact}}',
  from: '—\u00A0{{name}}',
  findAt: 'Kendi gökyüzünü bul: {{address}}',
  findInStore: 'Kendi gökyüzünü bulmak için uygulama mağazasında ara',
  timeUnknown: 'Saat bilinmiyor, 22:00 gösteriliyor',
  imageCredit: 'Samanyolu: ESO/S. Brunier, CC BY 3.0',
  belowHorizon: 'O sırada ufkun altında olduğu için poster bütün gökyüzünü gösteriyor.',
  privacy: 'Posterde yalnızca şehrin adı yazar; koordinatların hiçbir zaman yer almaz.',
  saved: 'Fotoğraflarına kaydedildi.',
  fields: {
    title: 'Başlık',
    fact: 'Bilgi',
    numberedFact: '{{number}}. bilgi',
    name: 'Adın',
    optional: 'İsteğe bağlı',
    nameInvalid: 'Ad tek satır ve en çok {{limit}} karakter olmalı.',
    mention: 'Starthread adı görünsün',
  },
  actions: { save: 'Kaydet', share: 'Paylaş', send: 'Gönder' },
  problems: {
    denied:
      'Fotoğraflarına ekleme izni yok. Ayarlar’dan izin ver ya da Paylaş’ı kullan. Poster Sen sekmesinde duruyor.',
    failed:
      'Görsel oluşturulamadı ya da kaydedilemedi. Telefonunda yer kalmamış olabilir. Yeniden dene.',
    unknownTown:
      'Bu gökyüzünün şehri uygulamanın listesinde yok. Geceyi düzenleyip yerini yeniden seç.',
  },
  deletion: {
    title: 'Bu poster silinsin mi?',
    message: 'Fotoğraflarındaki kopyalar kalır.',
    referenced: 'Bu poster gönderdiğin bir gökyüzüne ait. Önce onu gönderilenlerden kaldır.',
  },
  empty: {
    overline: 'Henüz poster yok',
    message: 'Gökyüzünde bir cisme, sonra “Göğü sakla” düğmesine dokun.',
  },
};
