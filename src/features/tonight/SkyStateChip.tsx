import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { FigureValue } from '../../components/FigureValue';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { defineStyles, radii, spacing } from '../../theme';
import { createCloudFigure } from '../live';

import { getCloudIcon } from './cloudIcon';

interface SkyStateChipProps {
  cloudFraction: number | null;
  onUnknownPress: () => void;
}

export function SkyStateChip({ cloudFraction, onUnknownPress }: SkyStateChipProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  if (cloudFraction !== null) {
    return (
      <View style={styles.chip} testID="tonight-sky-state">
        <Icon name={getCloudIcon(cloudFraction)} size={16} color="textSecondary" />
        <FigureValue
          variant="caption"
          figure={createCloudFigure(cloudFraction)}
          formatPhrase={(value) => t('tonight.skyState.cloud', { value })}
        />
      </View>
    );
  }
  return (
    <Touchable
      accessibilityLabel={t('tonight.skyState.unknown')}
      accessibilityHint={t('tonight.skyState.unknownHint')}
      hitSlop={spacing.sm}
      onPress={onUnknownPress}
      style={styles.chip}
      testID="tonight-sky-state"
    >
      <Icon name={getCloudIcon(cloudFraction)} size={16} color="textSecondary" />
      <AppText variant="caption">{t('tonight.skyState.unknown')}</AppText>
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  chip: {
    minHeight: 30,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.sm + 2,
    borderRadius: radii.input,
    backgroundColor: colors.fill,
  },
}));
