import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import type { LiveData } from '../../state/liveGuard';
import { spacing } from '../../theme';

import { useDayFormatter } from './useDayFormatter';

/** The credit and "as of" time of live data, marked when stale. Nothing while there is no data. */
export function LiveNote({ live }: { live: LiveData<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  const { formatPastTime } = useDayFormatter();
  if (live.status !== 'fresh' && live.status !== 'stale') return null;

  const isStale = live.status === 'stale';
  const asOf = t('live.asOf', { time: formatPastTime(live.observedAtMs) });
  return (
    <View style={styles.note} testID={isStale ? 'live-stale-note' : 'live-note'}>
      {isStale && <Icon name="time-outline" size={14} color="warning" />}
      <AppText variant="caption" color={isStale ? 'warning' : 'textCaption'} style={styles.text}>
        {live.credit} · {asOf}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, flexShrink: 1 },
  text: { flexShrink: 1 },
});
