import type { FactTable } from './fact';

// prettier-ignore
export const GALILEAN_MOON_FACTS: FactTable = {
  io: {
    volcanoes: ['Io has hundreds of volcanoes. No world that we know erupts more.', 'İo’da yüzlerce yanardağ var. Bildiğimiz hiçbir gök cismi bu kadar çok püskürmüyor.'],
  },
  europa: {
    ocean: ['Under its ice, Europa may hold twice as much water as all of Earth’s oceans.', 'Europa’nın buzlarının altında, Dünya okyanuslarının iki katı su olabilir.'],
  },
  ganymede: {
    size: ['Ganymede is the largest moon in the solar system, wider than the planet Mercury.', 'Ganimet, Güneş Sistemi’nin en büyük uydusudur; çapı Merkür’ünkini aşar.'],
  },
  callisto: {
    craters: ['Callisto’s ancient face is among the most heavily cratered in the solar system.', 'Kallisto’nun yaşlı yüzeyi, Güneş Sistemi’nin en çok kraterli yüzeylerinden biridir.'],
  },
};
