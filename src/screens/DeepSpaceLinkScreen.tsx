import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/Screen';
import { DeepSpaceLinks } from '../features/live';

export function DeepSpaceLinkScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      overline={t('live.deepSpace.overline')}
      title={t('live.deepSpace.title')}
      testID="deep-space-screen"
    >
      <DeepSpaceLinks />
    </Screen>
  );
}
