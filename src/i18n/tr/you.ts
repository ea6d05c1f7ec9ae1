import type { you as english } from '../en/you';

export const you: typeof english = {
  overline: 'Sen',
  title: 'Gecelerin',
  posters: 'Posterler',
  sentSkies: 'Gönderilen gökyüzleri',
  openSky: 'Gökyüzünü aç',
  deleteFailed: 'Silinemedi. Yeniden dene.',
  missing: { overline: 'Artık burada değil', message: 'Bu hatıra silinmiş.' },
};
