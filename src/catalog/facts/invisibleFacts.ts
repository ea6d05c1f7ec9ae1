import type { FactTable } from './fact';

// prettier-ignore
export const MISSION_FACTS: FactTable = {
  'voyager-1': {
    farthest: ['Launched in 1977, Voyager 1 is the most distant object that people have ever made.', '1977’de fırlatılan Voyager 1, insan yapımı en uzak nesnedir.'],
    record: ['It carries a golden record with greetings in 55 languages, Turkish among them.', 'Taşıdığı altın plakta, Türkçenin de aralarında olduğu 55 dilde selam kayıtlıdır.'],
    portrait: ['In 1990 it looked back and photographed Earth as a pale blue dot.', '1990’da arkasına dönüp Dünya’yı soluk mavi bir nokta olarak fotoğrafladı.'],
  },
  'voyager-2': {
    tour: ['Voyager 2 is the only spacecraft to have visited Uranus and Neptune.', 'Voyager 2, Uranüs ile Neptün’ü ziyaret etmiş tek uzay aracıdır.'],
    launch: ['Despite its name, it left Earth 16 days before Voyager 1.', 'Adındaki 2’ye karşın Voyager 1’den 16 gün önce fırlatıldı.'],
  },
  'new-horizons': {
    pluto: ['In 2015 New Horizons flew past Pluto and found a vast, bright heart of ice.', 'New Horizons 2015’te Plüton’un yanından geçti ve yüzeyinde buzdan dev bir kalp buldu.'],
    ashes: ['It carries some of the ashes of Clyde Tombaugh, who discovered Pluto.', 'Plüton’u keşfeden Clyde Tombaugh’nun küllerinden bir parça taşıyor.'],
  },
  'hubble-deep-field': {
    galaxies: ['In this speck of seemingly empty sky, Hubble found about 10,000 galaxies.', 'Hubble, boş görünen bu küçücük gök parçasında yaklaşık 10.000 gökada buldu.'],
    exposure: ['The picture took 800 exposures, which add up to more than eleven days.', 'Bu fotoğraf için toplamı on bir günü aşan 800 poz çekildi.'],
  },
  'satellite-25544': {
    crew: ['People have lived aboard the space station since November 2000.', 'Uzay istasyonunda Kasım 2000’den beri insanlar yaşıyor.'],
    sunrises: ['It circles Earth in about 90 minutes, so its crew sees 16 sunrises a day.', 'Dünya’yı yaklaşık 90 dakikada dolanır; mürettebatı günde 16 gün doğumu görür.'],
  },
  'satellite-20580': {
    service: ['Hubble was launched in 1990, and astronauts flew up five times to repair and improve it.', 'Hubble 1990’da fırlatıldı; astronotlar onu onarmak ve yenilemek için beş kez yanına gitti.'],
  },
};

// prettier-ignore
export const BLACK_HOLE_FACTS: FactTable = {
  'sagittarius-a-star': {
    mass: ['The black hole at the heart of our galaxy has the mass of about four million Suns.', 'Gökadamızın kalbindeki kara deliğin kütlesi, Güneş’inkinin yaklaşık dört milyon katıdır.'],
    picture: ['Its first picture, shown in 2022, took radio telescopes linked across the whole Earth.', '2022’de yayımlanan ilk görüntüsü için Dünya’nın dört bir yanındaki radyo teleskopları birleştirildi.'],
  },
  'dso-M87': {
    picture: ['The first black hole ever pictured lies here. It has the mass of 6.5 billion Suns.', 'Görüntülenen ilk kara delik buradadır. Kütlesi Güneş’inkinin 6,5 milyar katıdır.'],
  },
};

// prettier-ignore
export const VARIABLE_STAR_FACTS: FactTable = {
  'hip-78322': {
    eruptions: ['In 1866 and again in 1946, this faint star flared up bright enough to see with the naked eye.', 'Bu sönük yıldız 1866’da ve 1946’da çıplak gözle görülecek kadar parladı.'],
    pair: ['Here a white dwarf gathers gas from a red giant until the stolen layer explodes.', 'Burada bir beyaz cüce, kırmızı dev eşinden gaz çeker; üzerinde biriken katman sonunda patlar.'],
  },
  'hip-14576': {
    eclipse: ['Every 2.87 days Algol dims for a few hours, as a companion star passes in front of it.', 'Algol 2,87 günde bir, önünden eş yıldızı geçerken birkaç saatliğine sönükleşir.'],
  },
  'hip-10826': {
    pulse: ['Mira, “the wonderful”, brightens into view and fades away again about every eleven months.', 'Adı “harika” demek olan Mira, yaklaşık on bir ayda bir parlayıp görünür olur, sonra yine söner.'],
  },
};
