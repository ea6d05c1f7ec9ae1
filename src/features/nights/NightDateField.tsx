import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAXIMUM_YEAR, MINIMUM_YEAR } from '../../astronomy/supportedYears';
import type { Occurrence } from '../../astronomy/timeZones';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { DateTimeWheel } from '../../components/DateTimeWheel';
import { ScrollIntoView } from '../../components/FormScrollView';
import { InlineError } from '../../components/InlineError';
import { SwitchRow } from '../../components/Row';
import { Section } from '../../components/Section';
import { formatTime, padTwoDigits } from '../../text/formatDateTime';
import { applyOpacity, defineStyles, spacing } from '../../theme';

import type { NightDraft, NightValidation } from './nightDraft';

/** The wheel turns past the limits, so that an earlier date gets an explanation, not a dead stop. */
const WHEEL_MARGIN_YEARS = 100;
const OCCURRENCES: readonly Occurrence[] = ['first', 'second'];

interface NightDateFieldProps {
  draft: NightDraft;
  validation: NightValidation;
  onChange: (patch: Partial<NightDraft>) => void;
}

export function NightDateField({ draft, validation, onChange }: NightDateFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { localTime, isTimeKnown, town } = draft;
  const { dateProblem, resolvedTime } = validation;
  const isYearInvalid = dateProblem === 'tooEarly' || dateProblem === 'tooLate';
  const time = `${padTwoDigits(localTime.hour)}:${padTwoDigits(localTime.minute)}`;

  return (
    <Section title={t('nights.editor.dateAndTime')}>
      <Card style={[styles.card, isYearInvalid && styles.invalidCard]}>
        <DateTimeWheel
          value={localTime}
          onChange={(value) => onChange({ localTime: value, occurrence: null })}
          minimumYear={MINIMUM_YEAR - WHEEL_MARGIN_YEARS}
          maximumYear={MAXIMUM_YEAR + WHEEL_MARGIN_YEARS}
          isTimeHidden={!isTimeKnown}
          isYearInvalid={isYearInvalid}
        />
        {isYearInvalid && (
          <ScrollIntoView>
            <View style={[styles.notice, styles.errorNotice]} testID="night-date-error">
              <InlineError
                message={t(`nights.editor.${dateProblem}`, {
                  year: localTime.year,
                  minimum: MINIMUM_YEAR,
                  maximum: MAXIMUM_YEAR,
                })}
              />
            </View>
          </ScrollIntoView>
        )}
        {isTimeKnown && resolvedTime?.kind === 'gap' && (
          <ScrollIntoView>
            <View style={styles.notice} aria-live="polite">
              <AppText variant="label" color="accentHighlight">
                {t('nights.editor.gap', {
                  town: town.name,
                  time,
                  shownTime: formatTime(resolvedTime.timeMs, town.timeZone),
                })}
              </AppText>
            </View>
          </ScrollIntoView>
        )}
        {isTimeKnown && resolvedTime?.kind === 'overlap' && (
          <ScrollIntoView isEnabled={dateProblem === 'ambiguous'}>
            <View style={styles.notice} aria-live="polite">
              <AppText variant="label" color="accentHighlight">
                {t('nights.editor.overlap', { town: town.name, time })}
              </AppText>
              <View role="radiogroup" style={styles.occurrences}>
                {OCCURRENCES.map((occurrence) => (
                  <Chip
                    key={occurrence}
                    label={t(`nights.editor.occurrences.${occurrence}`, { time })}
                    isSelected={draft.occurrence === occurrence}
                    onPress={() => onChange({ occurrence })}
                    style={styles.occurrence}
                    testID={`night-occurrence-${occurrence}`}
                  />
                ))}
              </View>
            </View>
          </ScrollIntoView>
        )}
        <SwitchRow
          title={t('nights.editor.timeUnknown')}
          detail={isTimeKnown ? undefined : t('nights.editor.timeUnknownDetail')}
          isOn={!isTimeKnown}
          onChange={(isTimeUnknown) => onChange({ isTimeKnown: !isTimeUnknown })}
          testID="night-time-unknown"
        />
      </Card>
    </Section>
  );
}

const useStyles = defineStyles((colors) => ({
  card: { padding: 0 },
  invalidCard: { borderColor: applyOpacity(colors.error, 0.45) },
  notice: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.accentFill,
  },
  errorNotice: { backgroundColor: applyOpacity(colors.error, 0.1) },
  occurrences: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  occurrence: { flexGrow: 1 },
}));
