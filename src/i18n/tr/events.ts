import type { events as english } from '../en/events';

export const events: typeof english = {
  screenTitle: '2030’a dek gök olayları',
  seenFrom: '{{town}} göğünde',
  cardOverline: 'Yakında',
  alerts: 'Uyarılar',
  loading: 'Gök olayları hesaplanıyor…',
  footnote: 'Yalnızca {{town}} göğünde görülebilenler listelenir. Saatler yereldir.',
  empty: {
    overline: 'Sırada olay yok',
    message: '2030 sonuna kadar {{town}} göğünde bu türden başka bir olay görünmüyor.',
    highlights: '2030 sonuna kadar {{town}} göğünde öne çıkan başka bir olay yok.',
  },
  notVisible: { overline: 'Buradan görünmüyor', message: '{{town}} göğünde görünmeyecek.' },
  filter: { highlights: 'Seçmeler', eclipses: 'Tutulma', meteors: 'Göktaşı', planets: 'Gezegen' },
  countdown: {
    past: 'geçti',
    today: 'bugün',
    tomorrow: 'yarın',
    days: '{{amount}} gün sonra',
    months: '{{amount}} ay sonra',
  },
  eclipseKind: { penumbral: 'Yarı gölgeli', partial: 'Parçalı', annular: 'Halkalı', total: 'Tam' },
  title: {
    solarEclipse: '{{kind}} Güneş tutulması',
    lunarEclipse: '{{kind}} Ay tutulması',
    shower: '{{name}} zirvede',
    opposition: '{{name}} en parlak hâlinde',
    elongation: '{{name}} en büyük uzanımda',
    morning: '{{name}} sabah göğünde',
    evening: '{{name}} akşam göğünde',
    conjunction: '{{name}} ile {{otherName}} buluşuyor',
  },
  summary: {
    moon: '{{time}} · örtülme {{value}}',
    umbra: '{{time}} · {{value}} gölgede',
    penumbra: '{{time}} · {{value}} yarı gölgede',
    shower: '{{time}} · saatte yaklaşık {{value}}',
    moonlitShower: 'Ay parlak · saatte yaklaşık {{value}}',
    opposition: '{{time}} · {{value}} kadir',
    elongation: '{{time}} · Güneş’ten {{value}} uzakta',
    conjunction: '{{time}} · araları {{value}}',
  },
  covered: '{{value}} örtülüyor',
  coveredInTown: '{{town}} göğünde Güneş {{value}} örtülüyor',
  coverage: {
    moon: 'Güneş’in örtülen bölümü',
    umbra: 'Ay’ın Dünya’nın gölgesindeki bölümü',
    penumbra: 'Ay’ın yarı gölgedeki bölümü',
  },
  safety: {
    short: 'Yalnızca tutulma gözlüğüyle bak.',
    lunar: 'Çıplak gözle güvenle izleyebilirsin.',
    title: 'Güneş’e asla doğrudan bakma',
    long: 'İnce bir dilimi bile kör edebilir. ISO 12312-2 işaretli tutulma gözlüğü kullan. Güneş gözlüğü yetmez; dürbün, teleskop ve kameralara ayrı güneş filtresi gerekir.',
    totality: 'Gözlüğü yalnızca Güneş tamamen örtülüyken çıkar.',
  },
  contactTimes: 'Yerel saatler · {{town}}',
  contact: {
    partialBegin: 'Tutulma başlıyor',
    centralBegin: '{{centralPhase}} başlıyor',
    peak: 'Tutulmanın ortası',
    centralEnd: '{{centralPhase}} bitiyor',
    partialEnd: 'Tutulma bitiyor',
    rising: 'Tutulmuş olarak doğuyor',
    setting: 'Tutulmuş olarak batıyor',
  },
  centralPhase: { total: 'Tam tutulma', annular: 'Ateş çemberi' },
  centralDuration: '{{centralPhase}} süresi',
  path: {
    title: 'Gölgenin yolu',
    total:
      'Şeridin içinde Ay, Güneş’i tamamen örter. Noktalı çizgi senden şeridin ortasına uzanır.',
    annular:
      'Şeridin içinde Güneş bir halkaya dönüşür. Noktalı çizgi senden şeridin ortasına uzanır.',
  },
  viewing: 'En iyi saat {{time}} · {{value}} yüksekte',
  shower: {
    night: '{{dates}} gecesi',
    chartCaption:
      'Gece boyunca saat saat göktaşları. Çubukların soluk bölümü ay ışığında kaybolur.',
    ownSky: 'Senin göğünde',
    darkSite: 'Karanlık bir yerde',
    perHour: 'En yüksek saatlik sayı',
    moonLit: '{{value}} aydınlık',
    moon: {
      none: 'Ay engel olmuyor',
      moderate: 'Ay sönük göktaşlarını gizliyor',
      strong: 'Parlak Ay karanlık yerlerde bile gözlemi bozuyor',
    },
  },
  planet: {
    elongation: 'Güneş’e açısal uzaklık',
    conjunction: 'Aralarındaki açı',
    magnitude: 'Parlaklık (kadir)',
    needsBinoculars: 'Dürbün ya da teleskop gerekir',
    distance: 'Uzaklık',
  },
  about: {
    opposition:
      'Karşı konumda Dünya, gezegen ile Güneş’in arasından geçer. Gezegen en yakın ve en parlak dönemindedir; öncesinde ve sonrasında da haftalarca güzel görünür.',
    elongation:
      'En büyük uzanımda gezegen, bu turunda Güneş’in parıltısından en çok uzaklaştığı yerdedir. Ufku açık bir yer bul.',
    conjunction:
      'Kavuşumda iki gezegen bizim bakış yönümüzde hizalanır. Uzayda ise aralarında yine milyonlarca kilometre vardır.',
    shower:
      'Göktaşları bu noktadan saçılır ama gökyüzünün her yerinde belirir. Sırtüstü uzan; gözlerinin karanlığa alışması için yirmi dakika bekle.',
    lunarEclipse:
      'Ay, Dünya’nın gölgesinden geçer. Gölgenin derinlerinde, Dünya’daki bütün gün doğumlarının ve gün batımlarının ışığıyla kızarır. Çıplak gözle güvenle izleyebilirsin.',
    penumbral:
      'Ay, Dünya’nın gölgesinin yalnızca soluk dış bölümünden geçer. Tutulmanın ortasında bir kenarındaki hafif kararmayı ara.',
  },
  details: 'Ayrıntıları gör',
  showInSky: 'Gökyüzünde göster',
};
