import type { FactTable } from './fact';

// prettier-ignore
export const SOLAR_SYSTEM_FACTS: FactTable = {
  sun: {
    light: ['Sunlight is about eight minutes old when it reaches you.', 'Güneş’in ışığı sana yaklaşık sekiz dakikada ulaşır.'],
    mass: ['The Sun holds 99.8% of all the mass in the solar system.', 'Güneş Sistemi’ndeki kütlenin %99,8’i Güneş’tedir.'],
    size: ['About 1.3 million Earths would fit inside the Sun.', 'Güneş’in içine yaklaşık 1,3 milyon Dünya sığar.'],
  },
  moon: {
    drift: ['The Moon drifts about 3.8 centimetres farther from Earth every year.', 'Ay her yıl Dünya’dan yaklaşık 3,8 santimetre uzaklaşır.'],
    face: ['The Moon turns once per orbit, so everyone who ever looked up saw this same face.', 'Ay her turunda kendi çevresinde de bir kez döner; bu yüzden bize hep aynı yüzünü gösterir.'],
    visitors: ['Twelve people walked on the Moon between 1969 and 1972. No wind disturbs their footprints.', '1969 ile 1972 arasında Ay’da on iki kişi yürüdü. Ayak izlerini silecek bir rüzgâr yok.'],
  },
  mercury: {
    day: ['On Mercury, one sunrise to the next takes two whole Mercury years.', 'Merkür’de bir gün doğumundan ötekine tam iki Merkür yılı geçer.'],
    ice: ['The planet nearest the Sun hides ice in polar craters that sunlight never reaches.', 'Güneş’e en yakın gezegen, kutuplarındaki hiç ışık almayan kraterlerde buz saklar.'],
  },
  venus: {
    spin: ['Venus takes longer to spin once than to go around the Sun.', 'Venüs’ün kendi çevresinde bir kez dönmesi, Güneş’in çevresinde bir tur atmasından uzun sürer.'],
    heat: ['Under those bright clouds, the ground is hot enough to melt lead.', 'O parlak bulutların altındaki yüzey, kurşunu eritecek kadar sıcaktır.'],
    sunrise: ['Venus spins backwards: there, the Sun rises in the west.', 'Venüs ters yönde döner: orada Güneş batıdan doğar.'],
  },
  mars: {
    rust: ['Mars is red because the iron in its dust has rusted.', 'Mars kızıldır, çünkü tozundaki demir paslanmıştır.'],
    sunset: ['On Mars the daytime sky is butterscotch and the sunsets are blue.', 'Mars’ta gündüz göğü karamel rengidir, gün batımları ise mavidir.'],
    volcano: ['Its volcano Olympus Mons stands more than twice as tall as Everest.', 'Olympus Mons yanardağı, Everest’in iki katından daha yüksektir.'],
  },
  jupiter: {
    mass: ['Jupiter is more than twice as massive as all the other planets put together.', 'Jüpiter’in kütlesi, öteki tüm gezegenlerin toplamının iki katından fazladır.'],
    day: ['The largest planet has the shortest day: it spins once in under ten hours.', 'En büyük gezegenin günü en kısadır: bir dönüşü on saatten az sürer.'],
    moons: ['Binoculars show the four moons that Galileo found here in 1610.', 'Galileo’nun 1610’da burada bulduğu dört uydu dürbünle görülebilir.'],
  },
  saturn: {
    rings: ['Saturn’s main rings are mostly ice, and in most places only about ten metres thick.', 'Satürn’ün ana halkaları büyük ölçüde buzdandır; kalınlıkları çoğu yerde yalnızca on metre kadardır.'],
    density: ['Saturn is the only planet that is less dense than water.', 'Satürn, yoğunluğu sudan düşük olan tek gezegendir.'],
    titan: ['On its moon Titan, methane falls as rain and gathers in lakes.', 'Uydusu Titan’da metan yağmur olup yağar ve göllerde birikir.'],
  },
  uranus: {
    tilt: ['Uranus rolls around the Sun on its side. Each pole gets about 42 years of daylight, then 42 of night.', 'Uranüs yan yatmış hâlde dolanır. Her kutbunda yaklaşık 42 yıl gündüz, ardından 42 yıl gece olur.'],
    discovery: ['Uranus was the first planet found with a telescope, by William Herschel in 1781.', 'Uranüs teleskopla keşfedilen ilk gezegendir; onu 1781’de William Herschel buldu.'],
  },
  neptune: {
    discovery: ['Neptune was found by mathematics: its place was calculated before it was spotted in 1846.', 'Neptün matematikle bulundu: yeri, 1846’daki keşfinden önce hesaplanmıştı.'],
    year: ['A year on Neptune lasts 165 of ours. It finished its first orbit since discovery in 2011.', 'Neptün’de bir yıl 165 Dünya yılı sürer. Keşfinden sonraki ilk turunu 2011’de tamamladı.'],
  },
};
