import type { provenance as english } from '../en/provenance';

export const provenance: typeof english = {
  title: 'Nereden biliyoruz',
  certainty: 'Kesinlik',
  method: 'Yöntem',
  source_one: 'Kaynak',
  source_other: 'Kaynaklar',
  linkFailed: 'Sayfa açılamadı.',
  meaning: {
    measured: 'Ölçülmüş: bir aletle kaydedildi.',
    computed: 'Hesaplanmış: iyi sınanmış yasalardan çıkarıldı.',
    estimated: 'Tahmini: basit bir modelden gelen makul bir değer.',
    debated: 'Tartışmalı: gökbilimciler henüz uzlaşmadı.',
  },
};
