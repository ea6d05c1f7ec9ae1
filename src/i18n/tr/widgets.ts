import type { widgets as english } from '../en/widgets';

export const widgets: typeof english = {
  tonight: 'Bu gece',
  openTitle: 'Göğe bak',
  openSummary: 'Bu gecenin göğü için Starthread’i aç',
  noDarknessTitle: 'Karanlık yok',
  noDarknessSummary: 'Gökyüzü bütün gece aydınlık',
  meteorChance: '15 dakikada göktaşı şansı {{percent}}',
  skyState: {
    unknown: 'Hava durumu bilinmiyor',
    clear: 'Açık',
    partlyCloudy: 'Parçalı bulutlu',
    cloudy: 'Bulutlu',
  },
};
