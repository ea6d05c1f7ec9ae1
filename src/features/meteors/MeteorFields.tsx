import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { useLanguage } from '../../i18n';
import type { MeteorChanges, MeteorLog } from '../../storage/meteorRepository';
import type { Meteor } from '../../storage/schema/meteors';
import { formatTime } from '../../text/formatDateTime';
import { spacing } from '../../theme';

import { MagnitudeChips } from './MagnitudeChips';
import { Stepper } from './Stepper';
import { computeWatchedMs, stepMeteorTime } from './sessionTime';
import { findShower, getMemberName } from './showers';

interface MeteorFieldsProps {
  log: MeteorLog;
  meteor: Meteor;
  onChange: (changes: MeteorChanges) => void;
}

/** The kind, time and magnitude of one meteor of a finished session. */
export function MeteorFields({ log, meteor, onChange }: MeteorFieldsProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const shower = findShower(log.showerCode);
  const watchedBeforeMs = computeWatchedMs(log, meteor.timeMs);

  return (
    <>
      {shower && (
        <View style={styles.kinds} role="radiogroup" aria-label={t('meteors.meteor.kind')}>
          <Chip
            label={getMemberName(shower, language)}
            isSelected={!meteor.isSporadic}
            onPress={() => onChange({ isSporadic: false })}
            style={styles.kind}
            testID="meteor-kind-shower"
          />
          <Chip
            label={t('meteors.sporadic')}
            isSelected={meteor.isSporadic}
            onPress={() => onChange({ isSporadic: true })}
            style={styles.kind}
            testID="meteor-kind-sporadic"
          />
        </View>
      )}
      <View style={styles.time}>
        <AppText variant="label" color="textPrimary">
          {t('meteors.meteor.time')}
        </AppText>
        <Stepper
          name={t('meteors.meteor.time')}
          canDecrease={watchedBeforeMs > 0}
          canIncrease={watchedBeforeMs < computeWatchedMs(log)}
          onStep={(direction) =>
            onChange({ timeMs: stepMeteorTime(log, meteor.timeMs, direction) })
          }
          testID="meteor-time"
        >
          <AppText variant="value">{formatTime(meteor.timeMs, log.timeZone)}</AppText>
        </Stepper>
      </View>
      <MagnitudeChips
        magnitude={meteor.magnitude}
        onChange={(magnitude) => onChange({ magnitude })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  kinds: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  kind: { flexGrow: 1 },
  time: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
