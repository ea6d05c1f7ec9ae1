import type { common as english } from '../en/common';

export const common: typeof english = {
  back: 'Geri',
  cancel: 'Vazgeç',
  close: 'Kapat',
  delete: 'Sil',
  done: 'Bitti',
  edit: 'Düzenle',
  save: 'Kaydet',
  share: 'Paylaş',
  tryAgain: 'Yeniden dene',
  openSettings: 'Ayarlar’ı aç',
  loading: 'Yükleniyor',
  saveFailed: 'Kaydedilemedi. Telefonunda yer kalmamış olabilir.',
  tabs: { sky: 'Gökyüzü', explore: 'Keşfet', you: 'Sen' },
  discard: {
    title: 'Değişiklikler silinsin mi?',
    message: 'Girdiklerin henüz kaydedilmedi.',
    confirm: 'Kaydetmeden çık',
    cancel: 'Düzenlemeye dön',
  },
  crash: {
    overline: 'Bir sorun çıktı',
    message: 'Starthread tökezledi. Kaydettiğin her şey hâlâ bu telefonda.',
    newerDatabase:
      'Kayıtların daha yeni bir Starthread ile kaydedilmiş. Açmak için uygulamayı güncelle.',
  },
  loadFailed: {
    overline: 'Yüklenemedi',
    message: 'Kayıtların şu an okunamadı. Hiçbir şey değişmedi.',
  },
  provenance: {
    measured: 'ölçülmüş',
    computed: 'hesaplanmış',
    estimated: 'tahmini',
    debated: 'tartışmalı',
    hint: 'Nereden bildiğimizi gösterir',
  },
  dateTime: { day: 'Gün', month: 'Ay', year: 'Yıl', hour: 'Saat', minute: 'Dakika' },
};
