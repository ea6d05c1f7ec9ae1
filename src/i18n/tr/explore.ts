import type { explore as english } from '../en/explore';

export const explore: typeof english = {
  nightSide: 'Gece tarafı, şu an',
  daySide: 'Gündüz tarafı, şu an',
  day: 'Gündüz',
  night: 'Gece',
  zoomIn: 'Yakınlaştır',
  zoomOut: 'Uzaklaştır',
  recenter: 'Konumuma dön',
  showCards: 'Yolculukları, olayları ve karanlık gökleri göster',
  showMap: 'Haritayı göster',
  cluster: '{{layer}}: {{amount}} tanesi bir arada. Yakınlaştır',
  layer: {
    darkSites: 'Karanlık',
    events: 'Olaylar',
    station: 'İstasyon',
    planes: 'Uçaklar',
    deepSpace: 'Derin uzay',
    sun: 'Güneş',
  },
  marker: {
    totalEclipse: 'Tam tutulma',
    annularEclipse: 'Halkalı tutulma',
    station: 'Uzay istasyonu',
    stationNow: 'Şu an burada',
    stationSoon: 'Geçiş saati {{time}}',
    sun: 'Güneş',
    sunOverhead: 'Burada tam tepede',
  },
  card: {
    plane: 'Yakınında, havada',
    nextPass: 'Sıradaki geçişi: {{date}}, {{time}}',
    openDeepSpace: 'Tüm araçları gör',
    openSun: 'Güneş’i yakından gör',
  },
  note: {
    loading: 'Yükleniyor…',
    unavailable: '{{layer}}: canlı veri yok. Yeniden dene',
    noPlanes: 'Yakınında uçak görünmüyor',
  },
};
