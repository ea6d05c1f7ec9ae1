import type { darkSky as english } from '../en/darkSky';

export const darkSky: typeof english = {
  title: 'Karanlık gökyüzü bul',
  cardOverline: 'Işıklardan uzakta',
  startingFrom: 'Başlangıç: {{town}}',
  searching: 'En yakın karanlık gökyüzü aranıyor…',
  course: '{{value}} uzakta, {{direction}} yönünde',
  planVisit: 'Göğünü ve gecelerini gör',
  nearest: {
    overline: 'En yakın karanlık bölge',
    title: '{{town}} yakınları',
    remote: 'Yerleşimlerden uzakta',
    note: 'Uydu görüntüsünden bulundu. Yola çıkmadan önce yolları ve giriş koşullarını kontrol et.',
  },
  inside: {
    title: 'Zaten karanlık bir göğün altındasın',
    note: 'Yakındaki lambalardan uzaklaş; gözlerinin alışması için yirmi dakika bekle.',
  },
  darkness: {
    city: 'şehir göğü',
    suburb: 'banliyö göğü',
    rural: 'kırsal gök',
    dark: 'karanlık gök',
  },
  stars: {
    title: 'Neler görürsün',
    here: 'Burada',
    there: 'Orada',
    count: '{{value}} yıldız',
    gain: 'Aynı anda yaklaşık {{value}} yıldız daha',
    noGain: 'Oranın göğü seninkinden daha karanlık değil.',
  },
  nights: {
    title: 'Sıradaki aysız geceler',
    duration: '{{value}} aysız karanlık',
    chartCaption: 'Her çubuk bir gece. Çubuk ne kadar uzunsa gecenin o kadar büyük bölümü aysız.',
    none: {
      overline: 'Karanlık gece yok',
      message:
        'Burada önümüzdeki otuz gecenin hepsini Güneş ya da Ay aydınlatıyor. Birkaç hafta sonra yeniden bak.',
    },
  },
  sites: { title: 'Bilinen yerler, yakından uzağa', more: 'Daha fazla yer göster' },
  designation: {
    park: 'Karanlık gök parkı',
    reserve: 'Karanlık gök rezervi',
    sanctuary: 'Karanlık gök sığınağı',
    preserve: 'Karanlık gök koruma alanı',
    observatory: 'Gözlemevi bölgesi',
    uncertified: 'Gözlem noktası',
  },
  siteNote: {
    certified: 'DarkSky International belgeli. Nokta bir girişi değil, geniş bir alanı gösterir.',
    preserve:
      'Kanada Kraliyet Astronomi Derneği belgeli. Nokta bir girişi değil, geniş bir alanı gösterir.',
    observatory: 'Burada faal bir gözlemevi var; ziyarete açık olmayabilir.',
    uncertified: 'Gözlemcilerin önerdiği, belgesi olmayan bir yer. Konumu yaklaşıktır.',
  },
};
