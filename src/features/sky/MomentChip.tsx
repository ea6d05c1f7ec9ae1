import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { AppText } from '../../components/AppText';
import { GlassPanel } from '../../components/GlassPanel';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useLanguage } from '../../i18n';
import { useSiteStore } from '../../state/siteStore';
import { selectObject } from '../../state/skyStore';
import { useSkyMoment } from '../../state/useSkyMoment';
import { formatDate, formatTime } from '../../text/formatDateTime';
import { defineStyles, radii, sizes, spacing } from '../../theme';

import { openPanel, useSkyViewStore } from './skyViewStore';

/** On a narrower phone the date would crowd out the town. Another date has its own notice. */
const MIN_WIDTH_FOR_DATE = 375;

/** Names the place and time of the sky, and opens the panel that changes them. */
export function MomentChip(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const { timeMs, site, isNow } = useSkyMoment();
  const lookedUpName = useSiteStore((state) => (state.site === site ? state.placeName : null));
  const placeName = lookedUpName ?? site.townName;
  const date = formatDate(timeMs, site.timeZone, language, 'dayMonth');
  const time = formatTime(timeMs, site.timeZone);
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_DATE;
  const dateAndTime = isNarrow ? time : `${date} · ${time}`;

  function togglePanel(): void {
    selectObject(null);
    openPanel(useSkyViewStore.getState().openPanel === 'time' ? null : 'time');
  }

  return (
    <Touchable
      accessibilityLabel={`${placeName}, ${dateAndTime}`}
      accessibilityHint={t('sky.time.chipHint')}
      onPress={togglePanel}
      style={styles.target}
      testID="place-chip"
    >
      <GlassPanel style={[styles.chip, !isNow && styles.travelling]}>
        <Icon name={isNow ? 'location-outline' : 'time-outline'} size={14} color="accent" />
        <AppText
          variant="label"
          color="textPrimary"
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
          style={styles.town}
        >
          {placeName}
        </AppText>
        <AppText
          variant="label"
          color={isNow ? 'textSecondary' : 'accent'}
          numberOfLines={1}
          style={styles.time}
          maxFontSizeMultiplier={1.1}
        >
          {dateAndTime}
        </AppText>
      </GlassPanel>
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  target: { maxWidth: '100%', height: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    height: sizes.roundButton,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 1,
    paddingHorizontal: spacing.md,
    borderRadius: radii.round,
  },
  travelling: { borderColor: colors.accent },
  time: { flexShrink: 0 },
  town: { flexShrink: 1 },
}));
