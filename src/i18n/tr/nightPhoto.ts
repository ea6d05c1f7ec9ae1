import type { nightPhoto as english } from '../en/nightPhoto';

export const nightPhoto: typeof english = {
  title: 'Gece fotoğrafı',
  shutter: 'Fotoğrafı çek',
  steady: 'Sabit',
  moving: 'Telefon kıpırdıyor',
  startAnyway: 'Yine de başla',
  viewfinderHidden: 'Gece görüşünü korumak için görüntü gizlendi.',
  dropped_one: '1 sarsılmış kare atıldı',
  dropped_other: '{{count}} sarsılmış kare atıldı',
  stages: {
    aiming: {
      title: 'Telefonu sabitle',
      message:
        'Tripoda tak ya da duvara yasla, parlak yıldızlara çevir. {{frameCount}} kare birleşir, kumlanma azalır. Uzun pozlama değildir.',
    },
    countdown: { title: 'Elini çek', message: 'İlk kare, telefon sabitlenince çekilir.' },
    capturing: {
      title: '{{capturedCount}} / {{frameCount}}',
      message: 'Telefona dokunma ve Starthread’i açık tut.',
    },
    stacking: {
      title: 'Kareler birleşiyor',
      message: 'Artık telefonu eline alabilirsin. Starthread’i açık tut.',
    },
  },
  result: {
    title: '{{count}} kare bir arada',
    noLocation: 'Konum içermez',
    before: 'Önce',
    after: 'Sonra',
    singleFrameLabel: 'Tek bir kare',
    stackedLabel: 'Birleştirilmiş gece fotoğrafı',
    saved: 'Kaydedildi',
    savedMessage: 'Fotoğraflarına kaydedildi.',
    shareFailed: 'Fotoğraf paylaşılamadı.',
    retake: 'Bir tane daha çek',
  },
  discard: {
    title: 'Bu fotoğraf silinsin mi?',
    message: 'Henüz fotoğraflarına kaydedilmedi.',
    confirm: 'Fotoğrafı sil',
  },
  denied: {
    overline: 'Kamera kapalı',
    message: 'Gece fotoğrafı çekmek için Starthread’in kamerayı kullanmasına izin ver.',
  },
  photosDenied: {
    title: 'Fotoğraf erişimi kapalı',
    message: 'Starthread’in fotoğraflarına ekleme yapmasına izin ver ya da Paylaş’ı kullan.',
  },
  failures: {
    tooFewStars: {
      overline: 'Yeterli yıldız yok',
      message:
        'Kareler hizalanamadı. Telefonu ışıklardan uzak, parlak yıldızlı ve açık bir bölgeye çevir.',
    },
    tooFewFrames: {
      overline: 'Çok fazla kare atıldı',
      message:
        'Telefon kıpırdadı ya da yıldızların önünden bulut geçti. Telefonu iyice sabitleyip yeniden dene.',
    },
    noSpace: {
      overline: 'Yeterli yer yok',
      message:
        'Telefonunda yaklaşık 500 MB yer aç. Bu alan yalnızca fotoğraf hazırlanırken kullanılır.',
    },
    interrupted: {
      overline: 'Yarıda kaldı',
      message: 'Ekrandan ayrılınca çekim durdu. Fotoğraf hazır olana dek bu ekranda kal.',
    },
    cameraFailed: {
      overline: 'Fotoğraf çekilemedi',
      message: 'Kamera çekimi tamamlayamadı. Kamerayı kullanan başka bir uygulama varsa kapat.',
    },
  },
};
