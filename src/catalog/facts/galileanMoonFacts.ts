import type { FactTable } from './fact';

// prettier-ignore
export const GALILEAN_MOON_FACTS: FactTable = {
  io: {
    volcanoes: ['With hundreds of volcanoes, Io is the most volcanic world in the solar system.', 'Yüzlerce yanardağıyla İo, Güneş Sistemi’nin volkanik bakımdan en etkin gök cismidir.'],
  },
  europa: {
    ocean: ['Under its ice, Europa may hold twice as much water as all of Earth’s oceans.', 'Europa’nın buzlarının altında, Dünya okyanuslarının iki katı su olabilir.'],
  },
  ganymede: {
    size: ['Ganymede is the largest moon in the solar system, wider than the planet Mercury.', 'Ganymede, Güneş Sistemi’nin en büyük uydusudur; çapı Merkür’ünkini aşar.'],
  },
  callisto: {
    craters: ['Callisto’s ancient face is among the most heavily cratered in the solar system.', 'Kallisto’nun yaşlı yüzeyi, Güneş Sistemi’nde en çok krater barındıranlardan biridir.'],
  },
};
