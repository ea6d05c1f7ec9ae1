import type { FactTable } from './fact';

// prettier-ignore
export const STAR_FACTS: FactTable = {
  'hip-32349': {
    brightest: ['Sirius is the brightest star of the night, about twice as bright as the runner-up.', 'Sirius gecenin en parlak yıldızıdır; en yakın rakibinden yaklaşık iki kat parlaktır.'],
    companion: ['Its companion is a white dwarf: the mass of the Sun in a ball the size of Earth.', 'Eşi bir beyaz cücedir: Dünya büyüklüğünde bir küreye sığmış bir Güneş kütlesi.'],
  },
  'hip-30438': {
    rank: ['Canopus is the second brightest star of the night, yet most of Europe never sees it rise.', 'Canopus gecenin ikinci en parlak yıldızıdır, ama Avrupa’nın çoğunda hiç doğmaz.'],
    navigation: ['Spacecraft have long used Canopus to keep their bearings between the planets.', 'Uzay araçları gezegenler arasında yönlerini bulmak için uzun zamandır Canopus’tan yararlanır.'],
  },
  'hip-69673': {
    fair: ['In 1933 its light, caught by telescopes, switched on the lamps of the Chicago World’s Fair.', '1933’te teleskoplarla toplanan ışığı, Chicago Dünya Fuarı’nın lambalarını yaktı.'],
    name: ['Arcturus means “guardian of the bear”: it follows the Great Bear around the pole.', 'Arcturus “ayının bekçisi” demektir: kutbun çevresinde Büyük Ayı’yı izler.'],
  },
  'hip-71683': {
    nearest: ['This is Alpha Centauri, the nearest star system to the Sun.', 'Güneş’e en yakın yıldız sistemi olan Alfa Centauri’ye bakıyorsun.'],
    twin: ['It is almost a twin of the Sun. From there, we would be a bright star in Cassiopeia.', 'Neredeyse Güneş’in ikizidir. Oradan bakınca Güneş, Kraliçe takımyıldızında parlak bir yıldızdır.'],
  },
  'hip-91262': {
    pole: ['In about 12,000 years, Earth’s wobbling axis will point near Vega, and make it our pole star.', 'Dünya’nın yalpalayan ekseni yaklaşık 12.000 yıl sonra Vega’nın yakınını gösterecek; kutup yıldızımız o olacak.'],
    photograph: ['In 1850 Vega became the first star of the night sky to be photographed.', 'Vega, 1850’de gece göğünün fotoğrafı çekilen ilk yıldızı oldu.'],
  },
  'hip-24608': {
    pair: ['Capella is two yellow giants that circle each other every 104 days.', 'Capella, birbirinin çevresinde 104 günde dolanan iki sarı devdir.'],
    name: ['Its name is Latin for “little she-goat”.', 'Adı Latincede “küçük dişi keçi” demektir.'],
  },
  'hip-24436': {
    power: ['Rigel pours out tens of thousands of times more light than the Sun.', 'Rigel, Güneş’ten on binlerce kat fazla ışık saçar.'],
    name: ['Its name comes from the Arabic for “foot”: it marks the foot of Orion.', 'Adı Arapça “ayak” sözcüğünden gelir: Avcı’nın ayağını gösterir.'],
  },
  'hip-37279': {
    name: ['Procyon means “before the dog”: in northern lands it rises just ahead of the Dog Star, Sirius.', 'Procyon “köpekten önce” demektir: kuzey enlemlerinde Köpek Yıldızı Sirius’tan hemen önce doğar.'],
    companion: ['A white dwarf, the core of a dead star, circles it about every 41 years.', 'Ölü bir yıldızın çekirdeği olan beyaz cüce eşi, çevresindeki turunu yaklaşık 41 yılda tamamlar.'],
  },
  'hip-7588': {
    shape: ['Achernar spins so fast that it is at least a third wider at the equator than from pole to pole.', 'Achernar öyle hızlı döner ki ekvator çapı, kutup çapından en az üçte bir büyüktür.'],
  },
  'hip-27989': {
    size: ['Put in the Sun’s place, Betelgeuse would swallow the orbit of Mars.', 'Betelgeuse Güneş’in yerinde olsaydı Mars’ın yörüngesini yutardı.'],
    supernova: ['Betelgeuse is expected to end as a supernova, bright enough to see in daylight.', 'Betelgeuse’ün bir gün, gündüz bile görülecek bir süpernova olarak patlaması bekleniyor.'],
  },
  'hip-68702': { pointer: ['With Alpha Centauri, Hadar points the way to the Southern Cross.', 'Hadar, Alfa Centauri ile birlikte Güneyhaçı’nın yolunu gösterir.'] },
  'hip-97649': {
    spin: ['Altair spins once in ten hours or less. The Sun needs nearly a month.', 'Altair bir dönüşünü en çok on saatte tamamlar. Güneş’inki bir aya yakın sürer.'],
    triangle: ['With Vega and Deneb, Altair makes the Summer Triangle.', 'Altair, Vega ve Deneb ile birlikte Yaz Üçgeni’ni oluşturur.'],
  },
  'hip-60718': { foot: ['Acrux, the foot of the Southern Cross, is the southernmost star of the first magnitude.', 'Güneyhaçı’nın ayağı Acrux, birinci kadirden yıldızların en güneyde olanıdır.'] },
  'hip-21421': {
    name: ['Aldebaran means “the follower”: it trails the Pleiades across the sky.', 'Aldebaran “ardından gelen” demektir: gökyüzü boyunca Ülker’in peşinden gider.'],
    hyades: ['It seems to sit in the Hyades cluster, but it is less than half as far away.', 'Hyades kümesinin içinde gibi görünür, oysa uzaklığı kümeninkinin yarısından azdır.'],
  },
  'hip-65474': {
    pair: ['Spica is two hot stars that whirl around each other every four days.', 'Spica, birbirinin çevresinde dört günde dolanan iki sıcak yıldızdır.'],
    name: ['Its name is Latin for the ear of wheat that the Maiden holds.', 'Adı Latincede “buğday başağı” demektir.'],
  },
  'hip-80763': {
    name: ['Antares means “rival of Mars”, for its red colour.', 'Antares “Mars’ın rakibi” demektir; bu adı kızıl rengine borçludur.'],
    size: ['In the Sun’s place, Antares would reach beyond the orbit of Mars.', 'Antares Güneş’in yerinde olsaydı Mars’ın yörüngesinin ötesine uzanırdı.'],
  },
  'hip-37826': { giant: ['Pollux is the nearest giant star to the Sun.', 'Pollux, Güneş’e en yakın dev yıldızdır.'] },
  'hip-113368': { ring: ['A vast ring of icy dust surrounds Fomalhaut.', 'Fomalhaut’un çevresinde buzlu tozdan dev bir halka vardır.'] },
  'hip-62434': { cross: ['Mimosa, the second brightest star of the Southern Cross, is over four times as hot as the Sun.', 'Güneyhaçı’nın ikinci en parlak yıldızı Mimosa’nın yüzey sıcaklığı, Güneş’inkinin dört katını aşar.'] },
  'hip-102098': {
    far: ['Deneb is well over a thousand light-years away, and still among the twenty brightest stars.', 'Deneb bin ışık yılından çok daha uzaktadır, yine de en parlak yirmi yıldızdan biridir.'],
    name: ['Its name comes from the Arabic for “tail”: it marks the tail of the Swan.', 'Adı Arapça “kuyruk” sözcüğünden gelir: Kuğu’nun kuyruğunu gösterir.'],
  },
  'hip-71681': { pair: ['Toliman and its brighter partner in Alpha Centauri circle each other every 80 years.', 'Toliman ile Alfa Centauri’deki parlak eşi, birbirinin çevresinde 80 yılda dolanır.'] },
  'hip-49669': { name: ['Regulus, “the little king”, lies so near the Moon’s path that the Moon sometimes covers it.', '“Küçük kral” Regulus, Ay’ın yoluna öyle yakındır ki Ay zaman zaman onu örter.'] },
  'hip-33579': { ultraviolet: ['In extreme ultraviolet light, Adhara is the brightest star of the night sky.', 'Aşırı morötesi ışıkta gece göğünün en parlak yıldızı Adhara’dır.'] },
  'hip-36850': { six: ['Castor looks like one star, but it is six: three pairs bound together.', 'Castor tek yıldız gibi görünür, oysa birbirine bağlı üç çiftten, yani altı yıldızdan oluşur.'] },
  'hip-61084': { red: ['Gacrux is the one red star among the four that draw the Southern Cross.', 'Güneyhaçı’nı çizen dört yıldızdan yalnızca Gacrux kırmızıdır.'] },
  'hip-85927': { sting: ['Shaula marks the sting at the tip of the Scorpion’s tail.', 'Shaula, Akrep’in kuyruğunun ucundaki iğneyi gösterir.'] },
  'hip-25336': { name: ['Bellatrix, on Orion’s shoulder, is Latin for “woman warrior”.', 'Avcı’nın omzundaki Bellatrix’in adı Latincede “kadın savaşçı” demektir.'] },
  'hip-25428': { anticenter: ['Look at Elnath and you face almost straight away from the centre of our galaxy.', 'Elnath’a baktığında gökadamızın merkezi neredeyse tam arkanda kalır.'] },
  'hip-45238': { ship: ['Miaplacidus is the second brightest star in the keel of Argo, the ship of the Argonauts.', 'Miaplacidus, Argonotların gemisi Argo’nun omurgasındaki ikinci en parlak yıldızdır.'] },
  'hip-26311': { belt: ['Alnilam is the middle star of Orion’s Belt. Its Arabic name means “string of pearls”.', 'Alnilam, Avcı’nın Kemeri’nin ortadaki yıldızıdır. Arapça adı “inci dizisi” demektir.'] },
  'hip-109268': { name: ['Alnair, the brightest star of the Crane, is Arabic for “the bright one”.', 'Turna’nın en parlak yıldızı Alnair’in adı Arapçada “parlak olan” demektir.'] },
  'hip-26727': { horsehead: ['The Horsehead Nebula lies right beside Alnitak, the eastern star of Orion’s Belt.', 'Atbaşı Bulutsusu, Avcı’nın Kemeri’nin doğudaki yıldızı Alnitak’ın hemen yanındadır.'] },
  'hip-39953': { wolfRayet: ['It holds the sky’s brightest Wolf-Rayet star, a hot star that is blowing its own layers away.', 'Gökyüzünün en parlak Wolf-Rayet yıldızı buradadır: kendi katmanlarını uzaya savuran sıcak bir yıldız.'] },
  'hip-62956': { dipper: ['Alioth, in the handle of the Big Dipper, is the brightest star of the Great Bear.', 'Büyük Kepçe’nin sapındaki Alioth, Büyük Ayı’nın en parlak yıldızıdır.'] },
  'hip-15863': { cluster: ['Mirfak leads a whole cluster of young stars. Binoculars show them scattered around it.', 'Mirfak genç bir yıldız kümesinin en parlak üyesidir. Ötekiler dürbünle çevresinde görülür.'] },
  'hip-90185': { name: ['Its name joins Arabic and Latin, and means the southern part of the Archer’s bow.', 'Adı Arapça ile Latinceyi birleştirir ve “yayın güney kısmı” anlamına gelir.'] },
  'hip-54061': { pointer: ['A line from Merak through Dubhe leads to the Pole Star.', 'Merak’tan Dubhe’ye çizilen çizgi uzatılınca Kutup Yıldızı’na varır.'] },
  'hip-34444': { name: ['Wezen means “weight” in Arabic. Fittingly, it is a supergiant many times the Sun’s mass.', 'Wezen Arapçada “ağırlık” demektir. Gerçekten de Güneş’ten kat kat ağır bir üstdevdir.'] },
  'hip-67301': { handle: ['Alkaid ends the Big Dipper’s handle, but it does not travel with the five middle stars.', 'Alkaid, Büyük Kepçe’nin sapının ucundadır, ama ortadaki beş yıldızla birlikte yol almaz.'] },
  'hip-41037': { name: ['Avior got its name only in the 1930s, for an almanac made for air navigators.', 'Avior adını ancak 1930’larda, havacılar için hazırlanan bir seyir almanağıyla aldı.'] },
  'hip-86228': { tail: ['Sargas sits in the curve of the Scorpion’s tail. Its name goes back to ancient Mesopotamia.', 'Sargas, Akrep’in kuyruğunun kıvrımındadır. Adı eski Mezopotamya’ya uzanır.'] },
  'hip-28360': { pair: ['Menkalinan is two near-identical stars that eclipse each other slightly every two days.', 'Menkalinan, iki günde bir birbirini hafifçe örten, neredeyse özdeş iki yıldızdır.'] },
  'hip-82273': { name: ['Atria’s name is a contraction of its label, Alpha Trianguli Australis.', 'Atria adı, yıldızın katalog adı Alpha Trianguli Australis’in kısaltmasıdır.'] },
  'hip-31681': { foot: ['Alhena marks the foot of Pollux, and is the third brightest star of the Twins.', 'Alhena, Pollux’un ayağını gösterir ve İkizler’in üçüncü en parlak yıldızıdır.'] },
  'hip-42913': { cross: ['Alsephina is part of the False Cross, which is often mistaken for the Southern Cross.', 'Alsephina, sık sık Güneyhaçı ile karıştırılan Yalancı Haç’ın bir parçasıdır.'] },
  'hip-100751': { name: ['Peacock is one of the few bright stars with an English name, coined for air navigators.', 'Peacock, adı İngilizce olan birkaç parlak yıldızdan biridir; bu ad havacılar için konmuştur.'] },
  'hip-11767': {
    pole: ['The whole sky seems to turn around Polaris, because Earth’s axis points almost straight at it.', 'Dünya’nın ekseni neredeyse tam onu gösterdiği için bütün gök Kutup Yıldızı’nın çevresinde döner gibidir.'],
    latitude: ['Its height above the horizon is your latitude north, to within about a degree.', 'Ufuktan yüksekliği, yaklaşık bir derece farkla bulunduğun kuzey enlemini verir.'],
  },
  'hip-30324': { name: ['Arab stargazers gave the name Mirzam to a star that leads a brighter one: here, Sirius.', 'Araplar, parlak bir yıldızın önünden giden yıldıza Mirzam derdi. Bu yıldız da Sirius’un önünden gider.'] },
  'hip-46390': { name: ['Alphard means “the solitary one”: no other bright star lies near it.', 'Alphard “yalnız olan” demektir: yakınında başka parlak yıldız yoktur.'] },
  'hip-9884': { equinox: ['Over two thousand years ago, northern spring began as the Sun passed Hamal.', 'İki bin yılı aşkın süre önce kuzeyde bahar, Güneş Hamal’ın hizasından geçerken başlardı.'] },
  'hip-65378': { alcor: ['Sharp eyes can see a second star, Alcor, right beside Mizar.', 'Keskin gözler Mizar’ın hemen yanında ikinci bir yıldızı, Alcor’u seçebilir.'] },
};
