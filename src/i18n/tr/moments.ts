import type { moments as english } from '../en/moments';

export const moments: typeof english = {
  overline: 'Aynı an',
  plan: 'Bir an planla',
  you: 'Sen',
  unnamedSender: 'Arkadaşın',
  upForBoth: 'İkinizin de göğünde',
  notUpForBoth: 'İkinize birden görünmüyor',
  noObject: 'Tek gökyüzü',
  noObjectDetail: 'İki ayrı manzara',
  angles: '{{azimuth}}° · {{altitude}} yüksekte',
  scheduled: '{{name}} ile göğe bakmana kalan süre',
  liveLead: 'Bu an sizin',
  live: 'Şimdi {{name}} ile göğe bak',
  done: 'Bu an geride kaldı',
  phases: { scheduled: 'Yaklaşıyor', live: 'Şimdi', done: 'Geçti' },
  notShared: 'Paylaşılmadı',
  units: { days: 'gün', hours: 'sa', minutes: 'dk', seconds: 'sn' },
  guide: 'Yol göster',
  planAnother: 'Yenisini planla',
  shareMessage: 'Benimle aynı anda göğe bak: {{link}}',
  delete: {
    label: 'Bu anı sil',
    title: 'Bu an silinsin mi?',
    sentMessage:
      'Hatırlatması iptal edilir ve bağlantısı artık açılmaz. {{name}} çoktan kaydettiyse ona haber ver.',
    receivedMessage: 'Bu telefondan kaldırılır ve hatırlatması iptal edilir.',
  },
  editor: {
    title: 'Birlikte bakın',
    person: 'Kiminle',
    time: '{{town}} saatiyle ne zaman',
    sight: 'İkinizin de görebilecekleri',
    noSight:
      'O saatte ikinizin de göğünde olan parlak bir şey yok. Yine de birlikte göğe bakabilirsiniz.',
    suggestion: 'Şunu dene: {{time}}',
    name: 'Adın (isteğe bağlı)',
    disclosure: 'Adlarınız, şehirleriniz ve saat yüklenir; bağlantıyı alan herkes görebilir.',
    create: 'Bağlantı oluştur',
    timeProblems: {
      past: 'Henüz geçmemiş bir saat seç.',
      tooFar: 'En çok bir yıl sonrasını seç.',
      gap: '{{town}} için saatler bu tarihte ileri alınıyor; seçtiğin saat atlanıyor.',
      overlap:
        '{{town}} için saatler bu tarihte geri alınıyor; seçtiğin saat iki kez yaşanıyor. Hangisi olsun?',
    },
    occurrences: { first: 'İlki', second: 'İkincisi' },
  },
  reminder: {
    channel: 'Ortak anlar',
    soonTitle: '{{name}} ile göğe bakma saatin: {{time}}',
    nowTitle: 'Saat {{time}}: {{name}} ile göğe bak',
    objectBody: '{{object}}: {{direction}}',
    plainBody: 'Dışarı çık, birlikte göğe bakın.',
    set: 'Bu telefon sana hatırlatacak.',
    off: 'Bildirimler kapalı olduğu için hatırlatma yok.',
    enable: 'Bana hatırlat',
  },
  invitation: {
    loading: 'Davet açılıyor',
    unreachable: {
      overline: 'Bağlanılamadı',
      message: 'Davet alınamadı. İnternet bağlantını kontrol edip yeniden dene.',
    },
    expired: { overline: 'Süresi doldu', message: 'Bu an çoktan geçti ve bağlantısı silindi.' },
    withdrawn: { overline: 'Geri çekildi', message: 'Gönderen bu daveti geri aldı.' },
    unknown: {
      overline: 'Bağlantı bulunamadı',
      message:
        'Bağlantının tamamını kopyaladığından emin ol ya da gönderenden yeniden paylaşmasını iste.',
    },
    unsupported: {
      overline: 'Güncelleme gerekli',
      message: 'Bu davette Starthread’in bu sürümünün bilmediği bir şehir geçiyor.',
    },
    notSaved: {
      overline: 'Kaydedilemedi',
      message: 'Davet kaydedilemedi. Telefonunda yer kalmamış olabilir.',
    },
  },
};
