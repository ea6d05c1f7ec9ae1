import type { Language } from '../../src/text/language';

const en = {
  lastsUntil: (date: string): string => `This link lasts until ${date}`,
  getApp: 'Get Starthread',
  report: 'Report this page',
  about: {
    title: 'How we know',
    method:
      'Directions are computed for the centre of the town, from true north, and times are local there. Clouds, hills and buildings are not taken into account.',
    credits:
      'Positions: Astronomy Engine and Hipparcos. Towns: GeoNames (CC BY 4.0). Moon: USGS and NASA. Planets: Solar System Scope and Oleg Pluton (CC BY 4.0). Night lights: NASA. Coasts: Natural Earth.',
  },
  town: {
    label: 'Your town',
    placeholder: 'Type its name',
    submit: 'Find my sky',
    notFound: (query: string): string =>
      `We could not find “${query}”. Try the nearest larger town.`,
    others: 'Or did you mean',
  },
  computed: 'computed',
  high: (altitude: string): string => `${altitude} high`,
  sky: {
    overline: (sender?: string): string =>
      sender ? `${sender} sent you a sky` : 'Someone sent you a sky',
    dedication: (recipient: string): string => `For ${recipient}`,
    posterDescription: (title: string, town: string, date: string): string =>
      `${title}. The sky over ${town} on ${date}.`,
    invitation: 'Open it to see where to look from your own town.',
    promptOverline: 'Your own night',
    prompt: (object?: string): string =>
      object ? `Where is ${object} in your sky?` : 'What is up in your sky tonight?',
    promptDetail: 'Type your town to learn when and where to look.',
    tonight: 'Tonight',
    nextNight: 'Next night',
    bestSight: 'Your best sight tonight',
    tooFaint: 'It is too faint for the eye alone, but that is where it is.',
    neverRises: (object: string, town: string): string => `${object} never rises in ${town}.`,
    staysDown: (object: string, town: string): string =>
      `${object} stays below the horizon in ${town} these days.`,
    notUpAtNight: (object: string, town: string): string =>
      `${object} is not high enough to see after dark in ${town} these days.`,
    noDarkness: (town: string): string => `It does not get dark in ${town} tonight.`,
  },
  moment: {
    overline: 'Same moment',
    title: (sender?: string): string => (sender ? `Look up with ${sender}` : 'Look up together'),
    scheduled: (sender?: string): string =>
      sender ? `You and ${sender} look up in` : 'You both look up in',
    live: (sender?: string): string =>
      sender ? `Look up now, with ${sender}` : 'Look up now, together',
    liveDetail: 'This is your moment',
    done: 'This moment has passed',
    units: { days: 'd', hours: 'h', minutes: 'min', seconds: 's' },
    upForBoth: 'Up for you both',
    notUpForBoth: 'Not up for you both',
    noObject: 'One sky',
    noObjectDetail: 'Two different views of it',
    addToCalendar: 'Add to calendar',
    openInApp: 'Open in the app',
    elsewhere: 'Somewhere else that night?',
  },
  errors: {
    expired: {
      overline: 'Link expired',
      title: 'This sky has set',
      message:
        'Links last 30 days, and then everything in them is erased. Ask the sender for a new one.',
    },
    withdrawn: {
      overline: 'Link withdrawn',
      title: 'This link was taken back',
      message: 'Everything in it has been erased. The real sky is still there tonight.',
    },
    unknown: {
      overline: 'Link not found',
      title: 'No sky at this address',
      message: 'Check that the whole link was copied, or ask the sender to share it again.',
    },
    unavailable: {
      overline: 'Clouded over',
      title: 'We cannot open this just now',
      message: 'Nothing is lost. Try again in a minute.',
    },
    tryAgain: 'Try again',
  },
};

const tr: typeof en = {
  lastsUntil: (date) => `Bu bağlantı ${date} tarihine kadar açık`,
  getApp: 'Starthread’i indir',
  report: 'Bu sayfayı bildir',
  about: {
    title: 'Nereden biliyoruz?',
    method:
      'Yönler şehir merkezi için, gerçek kuzeye göre hesaplanır; saatler oranın yerel saatidir. Bulutlar, tepeler ve binalar hesaba katılmaz.',
    credits:
      'Konumlar: Astronomy Engine ve Hipparcos. Şehirler: GeoNames (CC BY 4.0). Ay: USGS ve NASA. Gezegenler: Solar System Scope ve Oleg Pluton (CC BY 4.0). Gece ışıkları: NASA. Kıyılar: Natural Earth.',
  },
  town: {
    label: 'Şehrin',
    placeholder: 'Şehrinin adını yaz',
    submit: 'Gökyüzümü bul',
    notFound: (query) => `“${query}” bulunamadı. En yakın büyük şehri dene.`,
    others: 'Yoksa şunlardan biri mi?',
  },
  computed: 'hesaplanmış',
  high: (altitude) => `${altitude} yüksekte`,
  sky: {
    overline: (sender) => `${sender ?? 'Biri'} sana bir gökyüzü gönderdi`,
    dedication: (recipient) => `${recipient} için`,
    posterDescription: (title, town, date) =>
      `${title}. ${date} tarihinde ${town} üzerindeki gökyüzü.`,
    invitation: 'Aç ve kendi şehrinden nereye bakacağını gör.',
    promptOverline: 'Senin gecen',
    prompt: (object) =>
      object ? `${object} senin göğünde nerede?` : 'Bu gece senin göğünde ne var?',
    promptDetail: 'Ne zaman nereye bakacağını öğrenmek için şehrini yaz.',
    tonight: 'Bu gece',
    nextNight: 'Bir sonraki gece',
    bestSight: 'Bu gecenin en güzeli',
    tooFaint: 'Çıplak gözle görülemeyecek kadar sönük, ama yeri orası.',
    neverRises: (object, town) => `${object}, ${town} göğünde hiç doğmaz.`,
    staysDown: (object, town) => `${object} bugünlerde ${town} ufkunun altında kalıyor.`,
    notUpAtNight: (object, town) =>
      `${object} bugünlerde hava karardıktan sonra ${town} göğünde görülecek kadar yüksekte değil.`,
    noDarkness: (town) => `${town} göğü bu gece kararmıyor.`,
  },
  moment: {
    overline: 'Aynı an',
    title: (sender) => (sender ? `${sender} ile göğe bak` : 'Birlikte göğe bakın'),
    scheduled: (sender) =>
      sender ? `${sender} ile göğe bakmana kalan süre` : 'Birlikte göğe bakmanıza kalan süre',
    live: (sender) => (sender ? `Şimdi ${sender} ile göğe bak` : 'Şimdi birlikte göğe bakın'),
    liveDetail: 'Bu an sizin',
    done: 'Bu an geride kaldı',
    units: { days: 'gün', hours: 'sa', minutes: 'dk', seconds: 'sn' },
    upForBoth: 'İkinizin de göğünde',
    notUpForBoth: 'İkinize birden görünmüyor',
    noObject: 'Tek gökyüzü',
    noObjectDetail: 'İki ayrı manzara',
    addToCalendar: 'Takvime ekle',
    openInApp: 'Uygulamada aç',
    elsewhere: 'O gece başka yerde misin?',
  },
  errors: {
    expired: {
      overline: 'Süresi doldu',
      title: 'Bu gökyüzü battı',
      message:
        'Bağlantılar 30 gün açık kalır, sonra içlerindeki her şey silinir. Gönderenden yenisini iste.',
    },
    withdrawn: {
      overline: 'Geri çekildi',
      title: 'Bu bağlantı geri alındı',
      message: 'İçindeki her şey silindi. Gerçek gökyüzü bu gece de yerinde.',
    },
    unknown: {
      overline: 'Bağlantı bulunamadı',
      title: 'Bu adreste gökyüzü yok',
      message:
        'Bağlantının tamamını kopyaladığından emin ol ya da gönderenden yeniden paylaşmasını iste.',
    },
    unavailable: {
      overline: 'Hava kapalı',
      title: 'Şu anda açamıyoruz',
      message: 'Hiçbir şey kaybolmadı. Bir dakika sonra yeniden dene.',
    },
    tryAgain: 'Yeniden dene',
  },
};

export const PAGE_TEXT: Record<Language, typeof en> = { en, tr };
