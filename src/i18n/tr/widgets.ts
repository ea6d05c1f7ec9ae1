import type { widgets as english } from '../en/widgets';

export const widgets: typeof english = {
  tonight: 'Bu gece',
  openTitle: 'Göğe bak',
  openSummary: 'Bu gecenin göğü için uygulamayı aç',
  noDarknessTitle: 'Karanlık yok',
  noDarknessSummary: 'Gökyüzü bütün gece aydınlık',
  noNightTitle: 'Bir gece sakla',
  noNightCaption: 'Göğü burada görünür',
  meteorChance: '15 dk’da göktaşı: {{percent}}',
  skyState: {
    unknown: 'Hava bilinmiyor',
    clear: 'Açık',
    partlyCloudy: 'Parçalı bulutlu',
    cloudy: 'Bulutlu',
  },
};
