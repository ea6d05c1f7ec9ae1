import { useTranslation } from 'react-i18next';

import type { Source } from '../../catalog/figure';
import { showToast } from '../../components/ToastHost';
import { useServices } from '../../state/servicesContext';

/** Returns the function that opens a source's page in the browser. */
export function useSourceOpener(): (source: Source) => void {
  const { t } = useTranslation();
  const { links } = useServices();
  return ({ url }) => {
    links.openUrl(url).catch(() => showToast('error', t('provenance.linkFailed')));
  };
}
