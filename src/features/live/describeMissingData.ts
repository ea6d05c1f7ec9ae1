import type { TFunction } from 'i18next';

import type { LiveData } from '../../state/liveGuard';

/** A few words on why there is nothing to show, or undefined when there is data. */
export function describeMissingData(
  status: LiveData<unknown>['status'],
  t: TFunction,
): string | undefined {
  switch (status) {
    case 'off':
      return t('live.off.badge');
    case 'loading':
      return t('common.loading');
    case 'unavailable':
      return t('live.unavailable.overline');
    default:
      return undefined;
  }
}
