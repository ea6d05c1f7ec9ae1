import type { people as english } from '../en/people';

export const people: typeof english = {
  section: 'Kişiler',
  add: 'Kişi ekle',
  emptyPrompt: 'Yanında kim olsun isterdin?',
  emptyDetail: 'Onu ekle, aynı anda göğe bakın.',
  nextMoment: '{{name}} ile göğe bak: {{time}}',
  laterMoment: '{{name}} ile göğe bak: {{date}}',
  liveMoment: 'Şimdi {{name}} ile göğe bak',
  sky: {
    day: 'Şu an onun göğü, gün ışığının ardında',
    twilight: 'Şu an onun göğü, alacakaranlıkta',
    night: 'Şu an onun gece göğü',
  },
  moments: 'Ortak anlarınız',
  noMoments: 'Bir saat seç; ne kadar uzakta olursanız olun, ikiniz de aynı şeye bakın.',
  editor: {
    overline: 'Kişiler',
    addTitle: 'Kişi ekle',
    editTitle: 'Kişiyi düzenle',
    name: 'Ad',
    namePlaceholder: 'Adı ya da takma adı',
    town: 'Şehri',
    townMissing: 'Şehrini seç.',
    privacy: 'Sen ona bir bağlantı gönderene kadar bunlar telefonunda kalır.',
    deleteTitle: '{{name}} silinsin mi?',
    deleteMessage:
      'Ortak anlarınız da silinir ve onun için oluşturduğun bağlantılar artık açılmaz.',
  },
};
