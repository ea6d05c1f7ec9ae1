import type { LocalizedText } from '../text/language';

/** A labelled feature of the 360° photograph, at its J2000 position. */
export interface Landmark {
  name: LocalizedText;
  caption: LocalizedText;
  rightAscensionDeg: number;
  declinationDeg: number;
  /** Of the ring that marks it. */
  radiusDeg: number;
}

/** One lap of the galaxy from its centre, in order of galactic longitude. */
export const LANDMARKS: readonly Landmark[] = [
  {
    name: { en: 'Centre of the galaxy', tr: 'Gökadanın merkezi' },
    caption: {
      en: 'The whole Milky Way circles this point. Dust hides the giant black hole that lies there.',
      tr: 'Samanyolu’ndaki her şey bu noktanın çevresinde döner. Oradaki dev kara deliği toz gizler.',
    },
    rightAscensionDeg: 266.42,
    declinationDeg: -29.01,
    radiusDeg: 3,
  },
  {
    name: { en: 'Great Rift', tr: 'Büyük Yarık' },
    caption: {
      en: 'This is no gap in the stars. Nearby clouds of dust block the light behind them.',
      tr: 'Burası yıldızsız bir boşluk değil. Yakındaki toz bulutları, arkalarındaki ışığı kesiyor.',
    },
    rightAscensionDeg: 278,
    declinationDeg: -2,
    radiusDeg: 5,
  },
  {
    name: { en: 'Cygnus Star Cloud', tr: 'Kuğu Yıldız Bulutu' },
    caption: {
      en: 'Here you look along our own spiral arm, so its stars pile up into a glow.',
      tr: 'Burada kendi sarmal kolumuz boyunca bakıyorsun; yıldızlar üst üste binip ışıyor.',
    },
    rightAscensionDeg: 299,
    declinationDeg: 35.5,
    radiusDeg: 5,
  },
  {
    name: { en: 'Andromeda Galaxy', tr: 'Andromeda Gökadası' },
    caption: {
      en: 'Another great spiral, far outside ours. From there, the Milky Way looks much like this.',
      tr: 'Bizimkinin çok dışında bir başka büyük sarmal. Oradan Samanyolu da buna benzer görünür.',
    },
    rightAscensionDeg: 10.68,
    declinationDeg: 41.27,
    radiusDeg: 2.6,
  },
  {
    name: { en: 'Pleiades', tr: 'Ülker' },
    caption: {
      en: 'Young stars, born together. You now face away from the centre, toward the galaxy’s rim.',
      tr: 'Birlikte doğmuş genç yıldızlar. Şimdi merkez arkanda; gökadanın kenarına bakıyorsun.',
    },
    rightAscensionDeg: 56.75,
    declinationDeg: 24.12,
    radiusDeg: 2,
  },
  {
    name: { en: 'Orion Nebula', tr: 'Avcı Bulutsusu' },
    caption: {
      en: 'The nearest place where heavy stars are being born, just beside Orion’s Belt.',
      tr: 'Ağır yıldızların doğduğu en yakın yer; Avcı’nın Kemeri’nin hemen yanında.',
    },
    rightAscensionDeg: 83.82,
    declinationDeg: -5.39,
    radiusDeg: 1.8,
  },
  {
    name: { en: 'Sirius', tr: 'Sirius' },
    caption: {
      en: 'The brightest star of our night, mostly because it is one of the nearest.',
      tr: 'Gecemizin en parlak yıldızı; bunu en çok yakınlığına borçlu.',
    },
    rightAscensionDeg: 101.29,
    declinationDeg: -16.72,
    radiusDeg: 1.6,
  },
  {
    name: { en: 'Large Magellanic Cloud', tr: 'Büyük Macellan Bulutu' },
    caption: {
      en: 'The largest of the small galaxies that travel with the Milky Way.',
      tr: 'Samanyolu’na eşlik eden küçük gökadaların en büyüğü.',
    },
    rightAscensionDeg: 80.89,
    declinationDeg: -69.76,
    radiusDeg: 5,
  },
  {
    name: { en: 'Carina Nebula', tr: 'Karina Bulutsusu' },
    caption: {
      en: 'A vast cloud of glowing gas, home to some of the galaxy’s heaviest stars.',
      tr: 'Gökadanın en ağır yıldızlarından bazılarını barındıran uçsuz bucaksız bir gaz bulutu.',
    },
    rightAscensionDeg: 161.27,
    declinationDeg: -59.87,
    radiusDeg: 2,
  },
  {
    name: { en: 'Coalsack', tr: 'Kömür Çuvalı' },
    caption: {
      en: 'A dark cloud by the Southern Cross. Many Aboriginal peoples see the head of an emu in it.',
      tr: 'Güneyhaçı’nın yanında karanlık bir bulut. Birçok Aborjin halkı onda bir emu başı görür.',
    },
    rightAscensionDeg: 192.5,
    declinationDeg: -62.5,
    radiusDeg: 3.4,
  },
  {
    name: { en: 'Small Magellanic Cloud', tr: 'Küçük Macellan Bulutu' },
    caption: {
      en: 'A dwarf galaxy, pulled out of shape by its larger neighbour.',
      tr: 'Büyük komşusunun çekimiyle biçimi bozulmuş bir cüce gökada.',
    },
    rightAscensionDeg: 13.19,
    declinationDeg: -72.83,
    radiusDeg: 2.8,
  },
  {
    name: { en: 'Alpha Centauri', tr: 'Alfa Centauri' },
    caption: {
      en: 'The nearest star system to the Sun. On the scale of this picture, it is next door.',
      tr: 'Güneş’e en yakın yıldız sistemi. Bu fotoğrafın ölçeğinde kapı komşumuz.',
    },
    rightAscensionDeg: 219.9,
    declinationDeg: -60.83,
    radiusDeg: 1.6,
  },
  {
    name: { en: 'Rho Ophiuchi clouds', tr: 'Rho Ophiuchi bulutları' },
    caption: {
      en: 'Dust lit blue by young stars and amber by Antares, with dark streams trailing away.',
      tr: 'Genç yıldızların maviye, Antares’in kehribara boyadığı toz ve ondan uzanan kara şeritler.',
    },
    rightAscensionDeg: 246.8,
    declinationDeg: -24.9,
    radiusDeg: 3.4,
  },
];
