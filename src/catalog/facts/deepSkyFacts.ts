import type { FactTable } from './fact';

// prettier-ignore
export const DEEP_SKY_FACTS: FactTable = {
  'dso-M1': {
    supernova: ['This is the wreck of a star that Chinese astronomers saw explode in the year 1054.', 'Çinli gökbilimcilerin 1054 yılında patlayışını gördüğü yıldızın kalıntısıdır.'],
    pulsar: ['At its heart, a neutron star the size of a city spins 30 times a second.', 'Kalbindeki kent büyüklüğünde nötron yıldızı, kendi çevresinde saniyede 30 kez döner.'],
  },
  'dso-M3': { stars: ['About half a million stars crowd into this one faint ball.', 'Bu sönük kürenin içinde yaklaşık yarım milyon yıldız toplanmıştır.'] },
  'dso-M4': { near: ['M4, right beside Antares, is one of the nearest globular clusters to Earth.', 'Antares’in hemen yanındaki M4, Dünya’ya en yakın küresel kümelerden biridir.'] },
  'dso-M6': { shape: ['In binoculars, its brightest stars trace the open wings of a butterfly.', 'Dürbünle bakınca en parlak yıldızları, kanatlarını açmış bir kelebek çizer.'] },
  'dso-M7': { ptolemy: ['Ptolemy wrote of this cluster in the second century, as a cloud behind the Scorpion’s sting.', 'Batlamyus ikinci yüzyılda bu kümeden, Akrep’in iğnesinin ardındaki bir bulut diye söz etti.'] },
  'dso-M8': { nursery: ['New stars are forming in this cloud, which a dark sky shows to the naked eye.', 'Karanlık bir gökte çıplak gözle seçilen bu bulutta yeni yıldızlar doğuyor.'] },
  'dso-M11': { name: ['It holds nearly 3,000 stars. The brightest reminded one observer of wild ducks in flight.', '3.000’e yakın yıldızı vardır. En parlakları bir gözlemciye uçan yaban ördeklerini anımsatmıştır.'] },
  'dso-M13': {
    message: ['In 1974 the Arecibo telescope beamed a message from humanity toward this cluster.', '1974’te Arecibo teleskobu bu kümeye doğru insanlığın bir mesajını gönderdi.'],
    stars: ['Several hundred thousand stars live here, in a ball about 150 light-years wide.', 'Burada, yaklaşık 150 ışık yılı çapındaki bir kürede birkaç yüz bin yıldız bulunur.'],
  },
  'dso-M15': { nebula: ['In 1928, M15 became the first globular cluster known to hold a planetary nebula.', 'Bir küresel kümenin içinde bulunan ilk gezegenimsi bulutsu, 1928’de M15’te keşfedildi.'] },
  'dso-M16': { pillars: ['The Pillars of Creation, towers of gas where stars are born, stand inside this nebula.', 'Yıldızların doğduğu gaz kuleleri olan Yaratılış Sütunları bu bulutsunun içindedir.'] },
  'dso-M17': { names: ['People have seen a swan, a horseshoe and the Greek letter omega in this glowing cloud.', 'İnsanlar bu ışıyan bulutu kuğuya, at nalına ve Yunan harfi omegaya benzetmiştir.'] },
  'dso-M20': { lobes: ['Dark lanes of dust split this nebula into the three lobes that give it its name.', 'Karanlık toz şeritleri bu bulutsuyu, ona adını veren üç parçaya böler.'] },
  'dso-M22': { first: ['Found in 1665, M22 was among the first globular clusters ever discovered.', '1665’te bulunan M22, keşfedilen ilk küresel kümelerdendir.'] },
  'dso-M27': { first: ['This shell, cast off by a dying star, was the first planetary nebula ever found, in 1764.', 'Ölen bir yıldızın attığı bu kabuk, keşfedilen ilk gezegenimsi bulutsudur; 1764’te bulundu.'] },
  'dso-M31': {
    light: ['Its light set out about 2.5 million years ago, long before our species existed.', 'Işığı yaklaşık 2,5 milyon yıl önce, türümüz ortaya çıkmadan çok önce yola çıktı.'],
    size: ['If you could see all of it, Andromeda would span about six full Moons.', 'Tamamını görebilseydin Andromeda, yan yana yaklaşık altı dolunay kadar yer kaplardı.'],
    sufi: ['The astronomer al-Sufi described it as a “little cloud” in the year 964.', 'Gökbilimci Abdurrahman es-Sufi 964 yılında ondan “küçük bulut” diye söz etti.'],
  },
  'dso-M33': { group: ['After Andromeda and the Milky Way, this is the third largest galaxy of our Local Group.', 'Andromeda ve Samanyolu’ndan sonra Yerel Grup’un üçüncü büyük gökadasıdır.'] },
  'dso-M35': { size: ['This cluster at the feet of the Twins covers about as much sky as the full Moon.', 'İkizler’in ayak ucundaki bu küme, gökte yaklaşık dolunay kadar yer kaplar.'] },
  'dso-M42': {
    nursery: ['The smudge in Orion’s sword is a nursery, where stars are being born right now.', 'Avcı’nın kılıcındaki bu leke dev bir beşiktir: içinde şu anda bile yıldızlar doğuyor.'],
    trapezium: ['A knot of hot young stars, the Trapezium, makes the whole cloud glow.', 'Bütün bulutu, Trapez denen bir avuç genç ve sıcak yıldız ışıtır.'],
  },
  'dso-M44': { galileo: ['To the ancients it was a little cloud. Galileo’s telescope turned it into dozens of stars.', 'Eskiler için küçük bir buluttu. Galileo teleskobuyla bakınca onlarca yıldız gördü.'] },
  'dso-M45': {
    sisters: ['Most eyes see six of the Seven Sisters. The cluster holds about a thousand stars.', 'Çoğu göz Ülker’de altı yıldız seçer. Oysa kümede bin kadar yıldız vardır.'],
    age: ['These stars are about 100 million years old: they were born while dinosaurs lived.', 'Bu yıldızlar yaklaşık 100 milyon yaşında: dinozorlar yaşarken doğdular.'],
  },
  'dso-M51': { spiral: ['This was the first galaxy ever seen to be a spiral, by Lord Rosse in 1845.', 'Sarmal yapısı görülen ilk gökadadır; bunu 1845’te Lord Rosse fark etti.'] },
  'dso-M57': { shell: ['The ring is gas shed by a dying star, whose tiny hot core still shines in the middle.', 'Halka, ölen bir yıldızın attığı gazdır; yıldızın küçük, sıcak çekirdeği hâlâ ortada parlar.'] },
  'dso-M64': { dust: ['A dark band of dust beside its bright core gives this galaxy its black eye.', 'Bu gökadaya adını, parlak çekirdeğinin yanındaki karanlık toz şeridi verir.'] },
  'dso-M81': { bode: ['Johann Bode found this spiral and its neighbour M82 on the last night of 1774.', 'Johann Bode bu sarmalı ve komşusu M82’yi 1774’ün son gecesinde buldu.'] },
  'dso-M82': { starburst: ['A close pass by its neighbour M81 is thought to have set off this galaxy’s storm of star birth.', 'Bu gökadadaki yıldız doğumu fırtınasını, komşusu M81’in yakın geçişinin başlattığı düşünülüyor.'] },
  'dso-M101': { size: ['Seen face-on, this spiral is about 170,000 light-years wide: larger than the Milky Way.', 'Tam karşıdan gördüğümüz bu sarmal yaklaşık 170.000 ışık yılı çapıyla Samanyolu’ndan büyüktür.'] },
  'dso-M104': { brim: ['The brim of the hat is a ring of dust, seen almost edge-on.', 'Şapkanın kenarı, neredeyse tam yandan gördüğümüz bir toz halkasıdır.'] },
  'dso-LMC': {
    satellite: ['This cloud is a whole galaxy, a small companion of the Milky Way.', 'Bu bulut başlı başına bir gökadadır; Samanyolu’nun küçük bir yoldaşıdır.'],
    supernova: ['In 1987 a star was seen to explode here: the nearest supernova observed since 1604.', '1987’de burada bir yıldızın patladığı görüldü; bu, 1604’ten beri gözlenen en yakın süpernovaydı.'],
  },
  'dso-SMC': { leavitt: ['Its pulsing stars showed Henrietta Leavitt a way to measure distances across the universe.', 'Zonklayan yıldızları, Henrietta Leavitt’e evrendeki uzaklıkları ölçmenin yolunu gösterdi.'] },
  'dso-NGC5139': { largest: ['With millions of stars, this is the largest globular cluster in our galaxy.', 'Milyonlarca yıldızıyla gökadamızın en büyük küresel kümesidir.'] },
  'dso-NGC104': { second: ['Of all the globular clusters in our sky, only Omega Centauri is brighter.', 'Gökyüzümüzdeki küresel kümeler içinde ondan parlak olan yalnızca Omega Centauri’dir.'] },
  'dso-NGC869': { pair: ['These two clusters are true neighbours, and only about 13 million years old.', 'Bu iki küme gerçekten komşudur ve yalnızca 13 milyon yıl kadar önce oluşmuştur.'] },
  'dso-NGC3372': { eruption: ['In 1843 its star Eta Carinae flared up and briefly outshone every night star but Sirius.', '1843’te içindeki Eta Carinae parladı ve bir süre Sirius dışındaki tüm yıldızları geride bıraktı.'] },
  'dso-Mel25': { nearest: ['The V of the Bull’s face is the nearest open star cluster to the Sun.', 'Boğa’nın yüzünü çizen V, Güneş’e en yakın açık yıldız kümesidir.'] },
};
