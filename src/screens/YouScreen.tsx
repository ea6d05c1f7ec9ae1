import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../components/IconButton';
import { Row, RowGroup } from '../components/Row';
import { Screen } from '../components/Screen';
import { AndromedaCard } from '../features/andromeda';
import { MeteorSessionsCard } from '../features/meteors';
import { RecentNights } from '../features/nights';
import { PeopleSection } from '../features/people';
import { YearInLightCard } from '../features/year-in-light';
import { spacing } from '../theme';

export function YouScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen
      dismissButton="none"
      overline={t('you.overline')}
      title={t('you.title')}
      actions={
        <>
          <IconButton
            icon="add"
            accessibilityLabel={t('nights.keepNight')}
            onPress={() => navigation.navigate('NightEditor')}
            testID="add-night"
          />
          <IconButton
            icon="settings-outline"
            accessibilityLabel={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
            testID="open-settings"
          />
        </>
      }
      testID="you-screen"
    >
      <RecentNights />
      <PeopleSection />
      <AndromedaCard />
      <View style={styles.cards}>
        <MeteorSessionsCard />
        <YearInLightCard />
      </View>
      <RowGroup>
        <Row
          icon="image-outline"
          title={t('you.posters')}
          onPress={() => navigation.navigate('Posters')}
          testID="open-posters"
        />
        <Row
          icon="paper-plane-outline"
          title={t('you.sentSkies')}
          onPress={() => navigation.navigate('SentSkies')}
          testID="open-sent-skies"
        />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({ cards: { flexDirection: 'row', gap: spacing.md } });
