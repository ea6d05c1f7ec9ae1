import type { pictures as english } from '../en/pictures';

export const pictures: typeof english = {
  skyChart: 'Tüm gökyüzünün haritası, kuzey yukarıda',
  skyPicture: 'Gökyüzü görseli',
  failed: 'Görsel oluşturulamadı.',
};
