import type { andromeda as english } from '../en/andromeda';

export const andromeda: typeof english = {
  overline: 'Andromeda’ya doğru',
  title: 'Işıktan bir mesaj',
  invitation: 'Başka bir gökadaya ne söylerdin?',
  symbolic: 'Işık hızında simgesel bir yolculuk',
  since: '{{date}} günü başlayan simgesel yolculuk',
  private: 'Mesajın bu telefondan hiç çıkmaz.',
  explanation:
    'Birkaç kelime yaz, sonra sözlerinin ışık hızıyla ne kadar yol alacağını izle. Yolculuk simgeseldir: mesajın bu telefondan hiç çıkmaz.',
  write: 'Mesaj yaz',
  field: 'Mesajın',
  placeholder: 'Buradaydık.',
  tooLong: 'En çok {{limit}} karakter yazabilirsin.',
  send: 'Uğurla',
  milestones: 'Kilometre taşları',
  passedAfter: '{{duration}} sürdü',
  reachedIn: '{{duration}} sonra',
  days: '{{amount}} gün',
  years: '{{amount}} yıl',
  guide: 'Andromeda’yı gökte bul',
  otherMessages: 'Diğer mesajların',
  deleteTitle: 'Bu mesaj silinsin mi?',
  deleteMessage: 'Sözleri de aldığı yol da silinecek.',
};
