import type { guide as english } from '../en/guide';

export const guide: typeof english = {
  turn: {
    left: 'Sola dön',
    right: 'Sağa dön',
    up: 'Yukarı kaldır',
    down: 'Aşağı indir',
    around: 'Arkanı dön',
    steady: 'Sabit tut',
  },
  turnToward: '{{turn}}: {{name}}',
  turnToward_steady: '{{turn}}: {{name}}',
  belowHorizon: '{{name}} ufkun altında',
  risesAt: 'Doğuş saati {{value}}',
  doesNotRise: 'Bugün burada doğmuyor',
  outOfSight: 'İplik şu anki yerini gösteriyor',
  sunWarning: 'Güneş ona çok yakın. Güneş’e asla bakma, hele mercekle hiç.',
  stop: 'Yönlendirmeyi bitir',
  found: 'Buldun',
  photons: 'fotonu şu bir saniyede gözüne ulaştı',
  details: 'Daha fazlasını anlat',
  speech: {
    on: 'Gökyüzü seslendiriliyor',
    describe: 'Anlat',
    describeAction: 'Gökyüzünü anlat',
    noVoice: 'Bu telefonda Türkçe ses yok. Telefonun ayarlarından ekleyebilirsin.',
    facing: 'Yönün {{azimuth}}; {{altitude}}, {{constellation}} takımyıldızına bakıyorsun.',
    daylight: 'Gün ışığı şimdilik yıldızları gizliyor.',
    ahead: 'Karşında: {{names}}.',
    elsewhere: 'Gökte ayrıca: {{places}}.',
    place: '{{name}} {{azimuth}} yönünde, {{altitude}}',
  },
};
