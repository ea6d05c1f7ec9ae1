import type { Method, Source } from '../../catalog/figure';

// The links lead to pages about the data. The phone knows no address that the relay fetches from.

const MET_NORWAY: Source = {
  title: 'MET Norway',
  contribution: {
    en: 'The cloud forecast, under CC BY 4.0',
    tr: 'Bulut tahmini, CC BY 4.0 lisansıyla',
  },
  url: 'https://creativecommons.org/licenses/by/4.0/',
};

const AIRCRAFT_RECEIVERS: Source = {
  title: 'adsb.lol',
  contribution: {
    en: 'What planes broadcast, received by volunteers, under the ODbL',
    tr: 'Uçakların gönüllülerce alınan yayınları, ODbL lisansıyla',
  },
  url: 'https://opendatacommons.org/licenses/odbl/1-0/',
};

const ROUTE_LIST: Source = {
  title: 'Virtual Radar Server standing data',
  contribution: { en: 'Routes, entered by volunteers', tr: 'Gönüllülerin girdiği rotalar' },
  url: 'https://github.com/vradarserver/standing-data',
};

const DSN_NOW: Source = {
  title: 'NASA/JPL DSN Now',
  contribution: { en: 'What each dish is doing', tr: 'Her antenin o anki işi' },
  url: 'https://www.nasa.gov/communicating-with-missions/dsn/',
};

const SOLAR_OBSERVATORIES: Source = {
  title: 'NASA SDO, NOAA GOES',
  contribution: {
    en: 'Pictures of the Sun from orbit',
    tr: 'Güneş’in yörüngeden çekilen görüntüleri',
  },
  url: 'https://sdo.gsfc.nasa.gov/',
};

const SPACE_WEATHER_CENTER: Source = {
  title: 'NOAA Space Weather Prediction Center',
  contribution: { en: 'The Kp index and its forecast', tr: 'Kp indisi ve tahmini' },
  url: 'https://www.spaceweather.gov/',
};

const EXOPLANET_ARCHIVE: Source = {
  title: 'NASA Exoplanet Archive',
  contribution: { en: 'Planets of other stars', tr: 'Başka yıldızların gezegenleri' },
  url: 'https://science.nasa.gov/exoplanets/',
};

export const CLOUD_METHOD: Method = {
  provenance: 'estimated',
  description: {
    en: 'A weather model’s forecast for your position, rounded to about a kilometre.',
    tr: 'Yaklaşık bir kilometreye yuvarlanmış konumun için bir hava modelinin tahmini.',
  },
  certainty: {
    en: 'A fair guide for tonight, a rough one for later days',
    tr: 'Bu gece için iyi, sonraki günler için kaba bir fikir',
  },
  caveat: {
    en: 'Local fog and thin, high cloud are easily missed.',
    tr: 'Yerel sis ve ince, yüksek bulutlar gözden kaçabilir.',
  },
  sources: [MET_NORWAY],
};

export const BROADCAST_METHOD: Method = {
  provenance: 'measured',
  description: {
    en: 'Measured on board and broadcast by the plane itself.',
    tr: 'Uçakta ölçülür ve uçağın kendisi yayınlar.',
  },
  certainty: { en: 'Within a few per cent', tr: 'Hata payı yüzde birkaç' },
  sources: [AIRCRAFT_RECEIVERS],
};

export const DEAD_RECKONING_METHOD: Method = {
  provenance: 'estimated',
  description: {
    en: 'The plane’s last broadcast position is carried forward along its course, and compared with your exact position on your phone.',
    tr: 'Uçağın son yayınladığı konum rotası boyunca ilerletilir ve telefonunda senin tam konumunla karşılaştırılır.',
  },
  certainty: {
    en: 'Within a kilometre on a straight course',
    tr: 'Düz uçuşta hata payı bir kilometre',
  },
  caveat: {
    en: 'A turn shows only with the next broadcast.',
    tr: 'Bir dönüş ancak sonraki yayınla görünür.',
  },
  sources: [AIRCRAFT_RECEIVERS],
};

export const ROUTE_METHOD: Method = {
  provenance: 'estimated',
  description: {
    en: 'The route listed for this callsign. It is shown only when the plane is near that route.',
    tr: 'Bu çağrı kodu için kayıtlı rota. Yalnızca uçak o rotanın yakınındaysa gösterilir.',
  },
  certainty: { en: 'Usually right', tr: 'Çoğunlukla doğru' },
  caveat: {
    en: 'Airlines reuse callsigns, so the list can be out of date.',
    tr: 'Hava yolları çağrı kodlarını yeniden kullanır; liste eskimiş olabilir.',
  },
  sources: [ROUTE_LIST, AIRCRAFT_RECEIVERS],
};

export const DISH_METHOD: Method = {
  provenance: 'measured',
  description: {
    en: 'Reported by the dish that is tracking the craft.',
    tr: 'Aracı izleyen antenin bildirdiği değer.',
  },
  certainty: { en: 'To about three digits', tr: 'Yaklaşık üç basamağa kadar' },
  sources: [DSN_NOW],
};

export const SIGNAL_TIME_METHOD: Method = {
  provenance: 'computed',
  description: {
    en: 'The reported distance, divided by the speed of light.',
    tr: 'Bildirilen uzaklığın ışık hızına bölümü.',
  },
  certainty: { en: 'Within half a per cent', tr: 'Hata payı %0,5' },
  sources: [DSN_NOW],
};

export const SUN_CAMERA_METHOD: Method = {
  provenance: 'measured',
  description: {
    en: 'Recorded with the picture by the camera in orbit.',
    tr: 'Yörüngedeki kamera bunu görüntüyle birlikte kaydeder.',
  },
  certainty: { en: 'To the last digit shown', tr: 'Gösterilen son basamağa kadar' },
  sources: [SOLAR_OBSERVATORIES],
};

export const KP_METHOD: Method = {
  provenance: 'measured',
  description: {
    en: 'Magnetometers around the world record how much Earth’s field swings in three hours, on a scale from 0 to 9.',
    tr: 'Dünyanın dört yanındaki manyetometreler, alanın üç saatteki oynamasını 0 ile 9 arasında bir ölçekle kaydeder.',
  },
  certainty: { en: 'Within one step of the scale', tr: 'Hata payı bir basamak' },
  sources: [SPACE_WEATHER_CENTER],
};

export const EXOPLANET_METHOD: Method = {
  provenance: 'measured',
  description: {
    en: 'A planet tugs at its star or dims it in a steady rhythm, which gives the length of its year.',
    tr: 'Gezegen, yıldızını düzenli bir ritimle çeker ya da karartır; bu ritim yılının uzunluğunu verir.',
  },
  certainty: { en: 'Usually within a few per cent', tr: 'Hata payı çoğunlukla yüzde birkaç' },
  sources: [EXOPLANET_ARCHIVE],
};

export const DEBATED_EXOPLANET_METHOD: Method = {
  ...EXOPLANET_METHOD,
  provenance: 'debated',
  certainty: { en: 'The planet may not exist', tr: 'Gezegen var olmayabilir' },
  caveat: {
    en: 'Published studies question whether the signal comes from a planet.',
    tr: 'Yayımlanan çalışmalar sinyalin bir gezegenden geldiğini sorguluyor.',
  },
};
