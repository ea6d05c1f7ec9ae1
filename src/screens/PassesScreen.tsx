import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../components/IconButton';
import { Screen } from '../components/Screen';
import { StationPasses } from '../features/live';

export function PassesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      overline={t('live.passes.overline')}
      title={t('live.passes.title')}
      actions={
        <IconButton
          icon="notifications-outline"
          accessibilityLabel={t('live.passes.remind')}
          onPress={() => navigation.navigate('Alerts')}
        />
      }
      testID="passes-screen"
    >
      <StationPasses />
    </Screen>
  );
}
