import type { journeys as english } from '../en/journeys';

export const journeys: typeof english = {
  overline: 'Yolculuk',
  sound: {
    turnOn: 'Yapay sesi çal',
    turnOff: 'Sesi durdur',
    note: 'Bu ses yapay. Uzay sessizdir.',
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
    credit: 'Fotoğraf: ESO/S. Brunier · Ses: yapay',
    open: {
      overline: 'Dört bir yanında',
      name: 'Samanyolu',
      caption:
        'Dünya aradan çekilse gökyüzün böyle olurdu. Sürükleyip çevrene, hatta ayaklarının altına bak.',
    },
  },
  blackHole: {
    card: 'Kara delik',
    title: 'Kara deliğe doğru',
    picture: 'Işıyan bir diskin ortasında, Samanyolu’nun ışığını halkalara büken kara bir gölge',
    stages: {
      lens: 'Kütleçekim, arkadaki yıldız ışığını halkalara büküyor.',
      disc: 'Üstteki kemer, diskin bükülerek görünen arka yarısı.',
      shadow: '1,5 ufuk yarıçapında gölge, göğünün yarısını örter.',
      lookingBack: 'Geriye bakıyorsun. Bütün gök tek bir daireye sığıyor.',
    },
    clockRatio: 'Saat oranı',
    hourAtHome: 'Dünya’da bir saat, burada {{minutes}} dakika sürer.',
    distance: 'Uzaklık',
    horizonRadii: '{{value}} ufuk yarıçapı',
    farAway: 'Çok uzak',
    eventHorizon: 'Olay ufku',
    play: 'Düşmeye başla',
    pause: 'Burada dur',
    replay: 'Yeniden düş',
  },
};
