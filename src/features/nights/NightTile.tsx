import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { useLanguage } from '../../i18n';
import type { SavedNight } from '../../storage/schema/savedNights';
import { formatDate } from '../../text/formatDateTime';
import { spacing } from '../../theme';
import { SkyChart } from '../pictures';

interface NightTileProps {
  night: SavedNight;
  chartSize: number;
  /** Sets the title in the display face and names the town. */
  isProminent?: boolean;
}

export function NightTile({ night, chartSize, isProminent }: NightTileProps): ReactElement {
  const navigation = useNavigation();
  const date = formatDate(night.timeMs, night.timeZone, useLanguage());

  return (
    <Touchable
      accessibilityLabel={`${night.title}, ${night.townName}, ${date}`}
      onPress={() => navigation.navigate('SavedNight', { nightId: night.id })}
      style={styles.tile}
      testID="night-tile"
    >
      <SkyChart timeMs={night.timeMs} observer={night} size={chartSize} isPersistent />
      <AppText
        variant={isProminent ? 'subheading' : 'label'}
        color="textPrimary"
        numberOfLines={2}
        isCentered
        style={styles.title}
      >
        {night.title}
      </AppText>
      <AppText variant="caption" isCentered>
        {isProminent ? `${night.townName} · ${date}` : date}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center' },
  title: { alignSelf: 'stretch', marginTop: spacing.xs },
});
