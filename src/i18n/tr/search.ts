import type { search as english } from '../en/search';

export const search: typeof english = {
  overline: 'Ara',
  title: 'Gökyüzünde bul',
  label: 'Yıldız, gezegen, takımyıldız…',
  clear: 'Yazıyı sil',
  guideHint: 'Seni ona yönlendirir',
  upAt: 'Gökte · {{direction}}, {{height}}',
  belowHorizon: 'Ufkun altında',
  kinds: { satellite: 'Uydu', aircraft: 'Uçak' },
  upNow: 'Şu an gökte',
  upThen: 'Bu gökyüzünde',
  examplesTitle: 'Şunları dene',
  examples: {
    star: 'Kutup Yıldızı',
    pattern: 'Büyük Ayı',
    designation: 'M31',
    nebula: 'Bulutsu',
    spacecraft: 'Voyager',
    blackHole: 'Kara delik',
  },
  noResults: {
    overline: 'Sonuç yok',
    message:
      'Kataloğumuzda bu ad yok. Bir yıldız, gezegen, takımyıldız ya da M31 gibi bir numara dene.',
    action: 'Gökte ne var, bak',
  },
};
