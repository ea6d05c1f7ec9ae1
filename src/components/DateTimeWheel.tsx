import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LocalDateTime } from '../astronomy/timeZones';
import { useLanguage } from '../i18n';
import { formatDate, padTwoDigits } from '../text/formatDateTime';
import { defineStyles, radii, spacing } from '../theme';

import { WHEEL_HEIGHT, WHEEL_ROW_HEIGHT, WheelColumn } from './WheelColumn';

type Field = Exclude<keyof LocalDateTime, 'second'>;

interface DateTimeWheelProps {
  value: LocalDateTime;
  onChange: (value: LocalDateTime) => void;
  minimumYear: number;
  maximumYear: number;
  isTimeHidden?: boolean;
  isYearInvalid?: boolean;
}

/** Picks a wall-clock date and time. The system's picker cannot be tinted for night vision. */
export function DateTimeWheel({
  value,
  onChange,
  minimumYear,
  maximumYear,
  isTimeHidden,
  isYearInvalid,
}: DateTimeWheelProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();

  const bindField = (field: Field) => ({
    label: t(`common.dateTime.${field}`),
    value: value[field],
    testID: `wheel-${field}`,
    onChange(fieldValue: number) {
      const changed = { ...value, [field]: fieldValue };
      onChange({ ...changed, day: Math.min(changed.day, countDaysInMonth(changed)) });
    },
  });
  const formatMonth = (month: number) =>
    formatDate(Date.UTC(2000, month - 1), 'UTC', language, 'month');

  return (
    <View style={styles.wheel}>
      <View style={styles.selection} />
      <WheelColumn
        {...bindField('day')}
        minimum={1}
        maximum={countDaysInMonth(value)}
        formatValue={String}
        flex={1}
      />
      <WheelColumn
        {...bindField('month')}
        minimum={1}
        maximum={12}
        formatValue={formatMonth}
        flex={2.3}
      />
      <WheelColumn
        {...bindField('year')}
        minimum={minimumYear}
        maximum={maximumYear}
        formatValue={String}
        isInvalid={isYearInvalid}
        flex={1.5}
      />
      {!isTimeHidden && (
        <>
          <WheelColumn
            {...bindField('hour')}
            minimum={0}
            maximum={23}
            formatValue={padTwoDigits}
            flex={1}
          />
          <WheelColumn
            {...bindField('minute')}
            minimum={0}
            maximum={59}
            formatValue={padTwoDigits}
            flex={1}
          />
        </>
      )}
    </View>
  );
}

function countDaysInMonth({ year, month }: LocalDateTime): number {
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

const useStyles = defineStyles((colors) => ({
  wheel: { flexDirection: 'row', paddingHorizontal: spacing.sm },
  selection: {
    position: 'absolute',
    top: (WHEEL_HEIGHT - WHEEL_ROW_HEIGHT) / 2 - 2,
    left: spacing.sm,
    right: spacing.sm,
    height: WHEEL_ROW_HEIGHT + 4,
    borderRadius: radii.input,
    backgroundColor: colors.glassEdge,
  },
}));
