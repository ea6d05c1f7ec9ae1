import type { journeys as english } from '../en/journeys';

export const journeys: typeof english = {
  overline: 'Yolculuk',
  sound: {
    turnOn: 'Sentezlenmiş sesi çal',
    turnOff: 'Sesi durdur',
    note: 'Ses sentezlendi. Uzay sessizdir.',
  },
  galaxy: {
    card: 'Gökadaya adım at',
    title: 'Gökadanın içinde',
    picture: 'Bütün gökyüzünün fotoğrafı; Samanyolu dört bir yanını sarıyor',
    followPhone: 'Telefonunla bak',
    holdView: 'Görüntüyü sabitle',
    position: 'Durak {{position}} / {{landmarkCount}}',
    previous: 'Önceki durak',
    next: 'Sonraki durak',
    credit: 'Fotoğraf: ESO/S. Brunier · Ses: sentezlenmiş',
    open: {
      overline: 'Dört bir yanında',
      name: 'Samanyolu',
      caption:
        'Dünya aradan çekilince senin gökyüzün bu. Sürükle; çevrene, hatta ayaklarının altına bak.',
    },
  },
  blackHole: {
    card: 'Kara delik',
    title: 'Kara deliğe doğru',
    picture: 'Işıyan bir diskin ortasında, Samanyolu’nun ışığını halkalara büken kara bir gölge',
    clockRatio: 'Saat oranı',
    hourAtHome: 'Evdeki bir saat senin için {{minutes}} dakika sürer.',
    distance: 'Uzaklık',
    horizonRadii: '{{value}} ufuk yarıçapı',
    farAway: 'Çok uzak',
    eventHorizon: 'Olay ufku',
    play: 'Düşmeye başla',
    pause: 'Burada dur',
    replay: 'Yeniden düş',
  },
};
