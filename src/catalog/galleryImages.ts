import type { LocalizedText } from '../text/language';

export const TELESCOPES = ['hubble', 'mpgEso', 'vlt', 'alma'] as const;

export type Telescope = (typeof TELESCOPES)[number];

interface ImageDescription {
  telescope: Telescope;
  /** The catalogue object that the image shows, or else the one that contains its subject. */
  objectId: string;
  title: LocalizedText;
  caption: LocalizedText;
  author: string;
  license: string;
}

const HUBBLE = { telescope: 'hubble', license: 'Public domain' } as const;
const MPG_ESO = { telescope: 'mpgEso', author: 'ESO', license: 'CC BY 4.0' } as const;
const VLT = { ...MPG_ESO, telescope: 'vlt' } as const;

const createTitle = (en: string, tr = en): LocalizedText => ({ en, tr });

/** In the order of the gallery. */
const DESCRIPTIONS = {
  orion: {
    ...HUBBLE,
    objectId: 'dso-M42',
    title: createTitle('Orion Nebula', 'Avcı Bulutsusu'),
    caption: {
      en: 'Thousands of stars are being born in this cavern of gas. The heaviest of them, in the bright heart, hollow it out and make it glow.',
      tr: 'Bu gaz mağarasında binlerce yıldız doğuyor. Parlak merkezdeki en ağır yıldızlar bulutu hem oyuyor hem ışıtıyor.',
    },
    author: 'NASA, ESA, M. Robberto (STScI/ESA) and the HST Orion Treasury Project Team',
  },
  helix: {
    ...HUBBLE,
    objectId: 'dso-NGC7293',
    title: createTitle('Helix Nebula', 'Helis Bulutsusu'),
    caption: {
      en: 'A star like the Sun has shed its outer layers, and its bare core lights them up. Hubble’s view is joined with one from a telescope on the ground.',
      tr: 'Güneş benzeri bir yıldız dış katmanlarını atmış; çıplak çekirdeği onları aydınlatıyor. Hubble’ın görüntüsü, yerdeki bir teleskobunkiyle birleştirildi.',
    },
    author:
      'NASA, NOAO, ESA, the Hubble Helix Nebula Team, M. Meixner (STScI) and T. A. Rector (NRAO)',
  },
  whirlpool: {
    ...HUBBLE,
    objectId: 'dso-M51',
    title: createTitle('Whirlpool Galaxy', 'Girdap Gökadası'),
    caption: {
      en: 'A small yellow galaxy is passing behind the tip of one arm and tugging at the spiral. Each pink knot is a cloud where stars are forming.',
      tr: 'Küçük, sarı bir gökada kollardan birinin ardından geçerken sarmalı çekiştiriyor. Her pembe düğüm, yıldızların oluştuğu bir bulut.',
    },
    author: 'NASA, ESA, S. Beckwith (STScI) and the Hubble Heritage Team (STScI/AURA)',
  },
  sombrero: {
    ...HUBBLE,
    objectId: 'dso-M104',
    title: createTitle('Sombrero Galaxy', 'Sombrero Gökadası'),
    caption: {
      en: 'We see this galaxy almost edge-on. A ring of dust makes the brim of the hat, and the glow of old stars makes its crown.',
      tr: 'Bu gökadayı neredeyse tam yandan görüyoruz. Şapkanın kenarı bir toz halkası, tepesi ise yaşlı yıldızların ışıltısı.',
    },
    author: 'NASA and the Hubble Heritage Team (STScI/AURA)',
  },
  ngc346: {
    ...HUBBLE,
    objectId: 'dso-SMC',
    title: createTitle('NGC 346'),
    caption: {
      en: 'A nursery of stars in another galaxy, the Small Magellanic Cloud. Some of them are so young that they have yet to start burning hydrogen.',
      tr: 'Başka bir gökadada, Küçük Macellan Bulutu’nda bir yıldız beşiği. Bazı yıldızları o kadar genç ki henüz hidrojen yakmaya başlamadı.',
    },
    author: 'NASA, ESA and A. Nota (STScI/ESA)',
  },
  ngc3370: {
    ...HUBBLE,
    objectId: 'dso-NGC3370',
    title: createTitle('NGC 3370'),
    caption: {
      en: 'In 1994 a star was seen to explode in this spiral. Hubble measured the distance, which helped to show how fast the universe expands.',
      tr: '1994’te bu sarmalda bir yıldızın patladığı görüldü. Hubble’ın ölçtüğü uzaklığı, evrenin genişleme hızını bulmaya yardım etti.',
    },
    author: 'NASA, the Hubble Heritage Team and A. Riess (STScI)',
  },
  jupiter: {
    ...HUBBLE,
    objectId: 'jupiter',
    title: createTitle('Jupiter', 'Jüpiter'),
    caption: {
      en: 'Winds blowing in opposite directions comb the clouds into stripes. The oval among them is the Great Red Spot, a storm wider than Earth.',
      tr: 'Zıt yönlerde esen rüzgârlar bulutları şeritlere ayırıyor. Aralarındaki oval, Dünya’dan geniş bir fırtına olan Büyük Kırmızı Leke.',
    },
    author: 'The Hubble Heritage Team (STScI/AURA/NASA) and Amy Simon (Cornell U.)',
  },
  deepField: {
    ...HUBBLE,
    objectId: 'hubble-deep-field',
    title: createTitle('eXtreme Deep Field', 'Aşırı Derin Alan'),
    caption: {
      en: 'Ten years of pictures of one speck of sky, added together. Nearly every dot is a whole galaxy, and some are seen in the universe’s infancy.',
      tr: 'Gökyüzünün minicik bir parçasının on yıllık görüntüleri üst üste eklendi. Hemen her nokta koca bir gökada; bazıları evrenin bebekliğinden.',
    },
    author:
      'NASA, ESA, G. Illingworth, D. Magee, P. Oesch (UCSC), R. Bouwens (Leiden) and the HUDF09 Team',
  },
  ngc3293: {
    ...MPG_ESO,
    objectId: 'dso-NGC3293',
    title: createTitle('NGC 3293'),
    caption: {
      en: 'Hot blue stars, born together, in front of glowing hydrogen. One has aged faster than its siblings and is already a red supergiant.',
      tr: 'Işıyan hidrojenin önünde, birlikte doğmuş sıcak mavi yıldızlar. Biri kardeşlerinden hızlı yaşlanmış ve şimdiden kırmızı üstdev olmuş.',
    },
    author: 'ESO/G. Beccari',
  },
  ngc3603: {
    ...MPG_ESO,
    objectId: 'dso-NGC3603',
    title: createTitle('NGC 3603'),
    caption: {
      en: 'Two nurseries of stars that only look like neighbours. NGC 3603, on the left, lies far behind the loops of NGC 3576 on the right.',
      tr: 'Yalnızca komşu gibi görünen iki yıldız beşiği. Soldaki NGC 3603, sağdaki NGC 3576’nın ilmeklerinin çok gerisinde.',
    },
    author: 'ESO/G. Beccari',
  },
  pencil: {
    ...MPG_ESO,
    objectId: 'dso-NGC2736',
    title: createTitle('Pencil Nebula', 'Kalem Bulutsusu'),
    caption: {
      en: 'Part of the blast wave of a star that exploded in Vela thousands of years ago. It glows where it ploughs into the gas between the stars.',
      tr: 'Binlerce yıl önce Yelken takımyıldızında patlayan bir yıldızın şok dalgasından bir parça. Yıldızlar arasındaki gaza çarptığı yerde ışıyor.',
    },
  },
  ngc300: {
    ...MPG_ESO,
    objectId: 'dso-NGC300',
    title: createTitle('NGC 300'),
    caption: {
      en: 'One of the nearest spirals beyond our own group of galaxies. It is close enough for telescopes to pick out its brightest stars one by one.',
      tr: 'Kendi gökada grubumuzun ötesindeki en yakın sarmallardan biri. O kadar yakın ki teleskoplar en parlak yıldızlarını tek tek seçebiliyor.',
    },
  },
  ngc3532: {
    ...MPG_ESO,
    objectId: 'dso-NGC3532',
    title: createTitle('Wishing Well Cluster', 'Dilek Kuyusu Kümesi'),
    caption: {
      en: 'Its stars lie scattered like coins at the bottom of a well. In 1990 this cluster was the first thing that Hubble ever looked at.',
      tr: 'Yıldızları, bir kuyunun dibindeki bozuk paralar gibi saçılmış. 1990’da Hubble’ın baktığı ilk hedef bu kümeydi.',
    },
    author: 'ESO/G. Beccari',
  },
  ngc6752: {
    ...MPG_ESO,
    objectId: 'dso-NGC6752',
    title: createTitle('NGC 6752'),
    caption: {
      en: 'A ball of stars more than twice as old as the Sun. The bright blue star is not one of them: it lies much nearer to us.',
      tr: 'Güneş’in iki katından daha yaşlı bir yıldız küresi. Parlak mavi yıldız kümeye ait değil; bize çok daha yakın.',
    },
  },
  ngc4945: {
    ...MPG_ESO,
    objectId: 'dso-NGC4945',
    title: createTitle('NGC 4945'),
    caption: {
      en: 'A spiral much like the Milky Way, seen from the side. Behind its dust, a giant black hole is swallowing gas.',
      tr: 'Samanyolu’na çok benzeyen bir sarmalın yandan görünüşü. Tozunun ardında dev bir kara delik gaz yutuyor.',
    },
  },
  ngc3621: {
    ...MPG_ESO,
    objectId: 'dso-NGC3621',
    title: createTitle('NGC 3621'),
    caption: {
      en: 'This galaxy is all disc, with no bulge in the middle. That suggests it has never collided with another large galaxy.',
      tr: 'Bu gökada yalnızca bir diskten oluşuyor; ortasında şişkinlik yok. Bu, başka bir büyük gökadayla hiç çarpışmadığını düşündürüyor.',
    },
    author: 'ESO and Joe DePasquale',
  },
  ngc1313: {
    ...VLT,
    objectId: 'dso-NGC1313',
    title: createTitle('NGC 1313'),
    caption: {
      en: 'A lopsided galaxy, blue with newborn stars. Such turmoil usually follows a collision, yet it has no large neighbour.',
      tr: 'Yeni doğmuş yıldızlarla masmavi, çarpık bir gökada. Böyle bir kargaşa genellikle çarpışmadan doğar; oysa yakınında büyük bir gökada yok.',
    },
  },
  ngc908: {
    ...VLT,
    objectId: 'dso-NGC908',
    title: createTitle('NGC 908'),
    caption: {
      en: 'Stars are forming here at a furious rate. One arm peels away from the disc, perhaps after a brush with another galaxy.',
      tr: 'Burada yıldızlar baş döndürücü bir hızla oluşuyor. Kollarından biri, belki başka bir gökadanın yakın geçişi yüzünden, diskten ayrılıyor.',
    },
  },
  ngc6769: {
    ...VLT,
    objectId: 'dso-NGC6769',
    title: createTitle('NGC 6769–71'),
    caption: {
      en: 'Three galaxies caught in each other’s gravity. The upper two have pulled out stars and gas into a faint veil that they now share.',
      tr: 'Birbirinin çekimine kapılmış üç gökada. Üstteki ikisi, birbirinden kopardığı yıldız ve gazla ortak, soluk bir örtüye bürünmüş.',
    },
  },
  ngc253: {
    telescope: 'alma',
    objectId: 'dso-NGC253',
    title: createTitle('Sculptor Galaxy', 'Heykeltıraş Gökadası'),
    caption: {
      en: 'The heart of a galaxy in radio waves, which no eye can see. Red stands for thin, cold gas, and yellow for the dense clouds where stars form.',
      tr: 'Bir gökadanın kalbi, gözün göremediği radyo dalgalarında. Kırmızı seyrek ve soğuk gazı, sarı ise yıldızların oluştuğu yoğun bulutları gösteriyor.',
    },
    author: 'B. Saxton (NRAO/AUI/NSF); ALMA (NRAO/ESO/NAOJ); A. Leroy',
    license: 'CC BY 3.0',
  },
} satisfies Record<string, ImageDescription>;

export type GalleryImageId = keyof typeof DESCRIPTIONS;

export interface GalleryImage extends ImageDescription {
  id: GalleryImageId;
}

export function getGalleryImage(id: GalleryImageId): GalleryImage {
  return { id, ...DESCRIPTIONS[id] };
}

export const GALLERY_IMAGES = (Object.keys(DESCRIPTIONS) as GalleryImageId[]).map(getGalleryImage);
