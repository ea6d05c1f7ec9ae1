import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getLocalParts, type LocalDateTime, type Occurrence } from '../../astronomy/timeZones';
import type { Town } from '../../catalog/towns';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { DateTimeWheel } from '../../components/DateTimeWheel';
import { ScrollIntoView } from '../../components/FormScrollView';
import { InlineError } from '../../components/InlineError';
import { Section } from '../../components/Section';
import { useCurrentTime } from '../../state/useCurrentTime';
import { spacing } from '../../theme';

import type { MomentTime } from './momentTime';

export interface TimeChoice {
  local: LocalDateTime;
  occurrence: Occurrence | null;
}

interface MomentTimeFieldProps {
  town: Town;
  choice: TimeChoice;
  time: MomentTime;
  onChange: (choice: TimeChoice) => void;
}

export function MomentTimeField({
  town,
  choice,
  time,
  onChange,
}: MomentTimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { year } = getLocalParts(useCurrentTime(), town.timeZone);
  return (
    <Section title={t('moments.editor.time', { town: town.name })}>
      <Card style={styles.wheel}>
        <DateTimeWheel
          value={choice.local}
          onChange={(local) => onChange({ local, occurrence: null })}
          minimumYear={year}
          maximumYear={year + 1}
        />
      </Card>
      {(time.problem || time.isRepeatedReading) && (
        <ScrollIntoView>
          <View style={styles.notices}>
            {time.problem && (
              <InlineError
                message={t(`moments.editor.timeProblems.${time.problem}`, { town: town.name })}
              />
            )}
            {time.isRepeatedReading && (
              <View role="radiogroup" style={styles.occurrences}>
                {(['first', 'second'] as const).map((occurrence) => (
                  <Chip
                    key={occurrence}
                    label={t(`moments.editor.occurrences.${occurrence}`)}
                    isSelected={choice.occurrence === occurrence}
                    onPress={() => onChange({ ...choice, occurrence })}
                  />
                ))}
              </View>
            )}
          </View>
        </ScrollIntoView>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  wheel: { padding: 0 },
  notices: { gap: spacing.sm },
  occurrences: { flexDirection: 'row', gap: spacing.sm },
});
