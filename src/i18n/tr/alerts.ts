import type { alerts as english } from '../en/alerts';

export const alerts: typeof english = {
  overline: 'Hiçbirini kaçırma',
  title: 'Uyarılar',
  kinds: {
    meteor: { title: 'Göktaşı yağmurları', detail: 'İzlemeye değer her zirvenin akşamında' },
    iss: { title: 'Uzay istasyonu geçişleri', detail: 'Göğünden geçmesine az kala' },
    aurora: { title: 'Kutup ışıkları', detail: 'Gece bir manyetik fırtına sana ulaşırsa' },
    nova: {
      title: 'Alev Yıldızı',
      detail: 'Gözlemciler T Coronae Borealis’in patladığını görünce',
    },
  },
  lastChecked: 'Son kontrol {{time}}',
  notChecked: 'Henüz kontrol edilmedi',
  lastFired: 'son uyarı {{time}}',
  footnote:
    'Yağmurlar ve geçişler önceden planlanır. Kutup ışıkları ile nova, uygulamayı açtığında ve telefonun izin verdikçe arka planda kontrol edilir.',
  denied: {
    overline: 'Bildirimler kapalı',
    message: 'Bu uyarıları almak için Starthread bildirimlerine izin ver.',
  },
  pass: {
    title: 'Uzay istasyonu geçişi: {{time}}',
    body: '{{direction}}. Yanıp sönmeden ilerleyen parlak bir yıldız ara.',
  },
  shower: {
    title: '{{name}} bu gece zirvede',
    body: 'En iyi saat {{time}} civarı. Karanlık bir yer bul, gözlerine zaman tanı.',
  },
  aurora: {
    title: 'Şu an kutup ışıkları görülebilir',
    north: 'Karanlık bir yer bul ve kuzeye bak.',
    south: 'Karanlık bir yer bul ve güneye bak.',
  },
  nova: {
    title: 'Alev Yıldızı patladı',
    body: 'T Coronae Borealis birkaç gece çıplak gözle görülebilir. Yerini bulmak için dokun.',
  },
};
