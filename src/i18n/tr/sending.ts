import type { sending as english } from '../en/sending';

export const sending: typeof english = {
  form: {
    overline: 'Bu gökyüzünü gönder',
    title: 'Uzaktaki birine',
    promise:
      'Bağlantıyı açar, bu gökyüzünü görür ve kendi şehrinden nereye bakacağını öğrenir. Uygulamaya gerek yok.',
    recipient: 'Kime',
    recipientPlaceholder: 'Adı ya da takma adı',
    message: 'Mesaj',
    messagePlaceholder: 'Yanına birkaç söz ekle',
    town: 'Şehri (isteğe bağlı)',
    removeTown: 'Şehrini kendisi yazsın',
    disclosure:
      'Poster, üzerindeki şehir ve tarih ile yukarıda yazdıkların yüklenir. Bağlantıya sahip olan herkes bunları 30 gün boyunca görebilir. Konumun hiçbir zaman gönderilmez.',
    send: 'Gönder',
    saveDraft: 'Taslağı kaydet',
    checkFields: 'Yukarıdaki işaretli alanları kontrol et.',
  },
  problems: {
    missing: 'Bir ad yaz.',
    tooLong: 'En çok {{limit}} karakter kullan.',
    invalid: 'İçinde gönderilemeyen bir karakter var. Yeniden yaz.',
  },
  list: {
    overline: 'Sen',
    title: 'Gönderdiklerin',
    recipient: '{{name}} için',
    emptyOverline: 'Henüz bir şey göndermedin',
    emptyMessage: 'Gökyüzünde bir şeye dokun, posterini yap ve uzaktaki birine gönder.',
    emptyAction: 'Gökyüzüne git',
    withdrawals:
      'Kaldırdığın gönderi sunucuya ulaştıysa bağlantısı, telefon yeniden bağlanana kadar açık kalır.',
  },
  status: {
    draft: { overline: 'Taslak', message: 'Sen gönderene kadar bu telefonda bekler.' },
    uploading: { overline: 'Bekliyor', message: 'Şimdi yükleniyor.' },
    offline: { overline: 'Çevrimdışı · bekliyor', message: 'İnternete bağlandığında yüklenecek.' },
    unreachable: { overline: 'Bekliyor', message: 'Sunucu yanıt vermiyor. Denemeyi sürdüreceğiz.' },
    limited: {
      overline: 'Bekliyor',
      message: 'Bugünkü gönderme sınırına ulaştın. Daha sonra yeniden deneyeceğiz.',
    },
    ready: {
      overline: 'Gönderildi · paylaşıma hazır',
      message: 'Bağlantısı hazır, {{date}} tarihine kadar açık.',
    },
    sent: { overline: 'Gönderildi', message: 'Bağlantısı {{date}} tarihine kadar açık.' },
    refused: { overline: 'Gönderilemedi', message: 'Sunucu bunu kabul etmedi.' },
    posterMissing: { overline: 'Gönderilemedi', message: 'Görseli artık bu telefonda yok.' },
    tooLate: { overline: 'Gönderilemedi', message: 'Gönderilmeden önce saati geçti.' },
    expired: {
      overline: 'Süresi doldu',
      message: 'Bağlantısının süresi doldu ve içeriği silindi.',
    },
  },
  actions: {
    continue: 'Devam et',
    send: 'Gönder',
    share: 'Paylaş',
    retry: 'Yeniden dene',
    tryNow: 'Şimdi dene',
    sendAgain: 'Yeniden gönder',
    cancel: 'Göndermekten vazgeç',
    withdraw: 'Geri çek',
  },
  removal: {
    withdrawTitle: 'Bağlantı geri çekilsin mi?',
    withdrawMessage:
      'Bağlantı artık kimsede açılmaz ve içeriği sunucudan silinir. Posterin sende kalır.',
    cancelTitle: 'Göndermekten vazgeçiyor musun?',
    deleteTitle: 'Bu gökyüzü silinsin mi?',
    deleteMessage: 'Mesajı silinir. Posterin sende kalır.',
    keep: 'Kalsın',
    withdrawn: 'Bağlantı geri çekildi.',
    queued: 'Bağlantı, sunucuya ulaşılır ulaşılmaz geri çekilecek.',
  },
  shareMessage: 'Senin için bir gökyüzü sakladım: {{link}}',
  shareFailed: 'Paylaşım menüsü açılmadı. Yeniden dene.',
};
