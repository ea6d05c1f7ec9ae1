import type { location as english } from '../en/location';

export const location: typeof english = {
  title: 'Gökyüzüne nereden bakıyorsun?',
  hint: 'Şehrini seç, yıldızları ona göre yerleştirelim.',
  overline: {
    denied: 'Konum kapalı',
    unavailable: 'Konum bulunamadı',
    locating: 'Konumun aranıyor',
    idle: 'Bulunduğun yer',
  },
  locating: {
    title: 'Gökyüzün aranıyor',
    message: 'Yıldızlar konumuna göre yerleşir. Gökyüzü bu telefonda hesaplanır.',
    chooseTown: 'Bunun yerine şehir seç',
  },
  current: {
    fix: 'Telefonunun konumuna göre {{place}} yakınındasın.',
    lastKnown: 'Bilinen son konumun {{place}} yakınında.',
    manual: 'Şu an {{place}} gökyüzünü görüyorsun.',
  },
  failure: {
    denied: 'Starthread için konum kapalı. Ayarlar’dan izin ver ya da bir şehir seç.',
    unavailable: 'Konumun bulunamadı. Konum ayarını kontrol et ya da bir şehir seç.',
  },
  searchLabel: 'Şehir ara',
  results: 'Şehirler',
  noResults: 'Bu adla bir yer yok. En yakın büyük yerleşimi dene: gökyüzü aynı görünür.',
  typeToSearch: 'Bir ad yaz. Dünyanın dört bir yanındaki şehirler telefonunda kayıtlı.',
  chooseTown: 'Bir şehir seç',
  showSky: '{{town}} gökyüzünü göster',
  choose: 'Seç: {{town}}',
  whichTown: 'Hangi şehir?',
  usePosition: 'Konumumu kullan',
  allowInSettings: 'Ayarlar’dan konuma izin ver',
  lookUp: {
    action: 'Bu yerin adını bul',
    message:
      'Konumun yaklaşık 1 km’ye yuvarlanarak telefonunun harita hizmetine (Apple ya da Google) gönderilir.',
    confirm: 'Adını bul',
    failed: 'Bu yerin adı bulunamadı. Bunun yerine bir şehir seçebilirsin.',
    failedAutomatically:
      'Bu yerin adı bulunamadı. Başka bir şehir seçmek için gökyüzünün üstündeki şehre dokun.',
  },
};
