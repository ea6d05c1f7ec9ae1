import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createPositionFigure } from '../../astronomy/figures/positionFigures';
import { computeObjectPosition } from '../../astronomy/objectPosition';
import type { SkyObject } from '../../catalog/skyObject';
import type { Town } from '../../catalog/towns';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DividedColumns } from '../../components/DividedColumns';
import { FigureValue } from '../../components/FigureValue';
import { useLanguage } from '../../i18n';
import { isWestOf } from '../../rendering/momentScene';
import { describeAltitude, describeAzimuth } from '../../text/describeDirection';
import { formatDate, formatTime } from '../../text/formatDateTime';
import { capitalize } from '../../text/language';
import { spacing } from '../../theme';

interface ParticipantsCardProps {
  /** The user's own town, then the other person's. */
  towns: [Town, Town];
  personLabel: string;
  object: SkyObject | undefined;
  timeMs: number;
}

/** Each person's local time and view of the object, west to east. */
export function ParticipantsCard({
  towns,
  personLabel,
  ...sight
}: ParticipantsCardProps): ReactElement {
  const { t } = useTranslation();
  const columns = [
    <Participant key="own" name={t('moments.you')} town={towns[0]} {...sight} />,
    <Participant key="other" name={personLabel} town={towns[1]} {...sight} />,
  ];
  return (
    <Card style={styles.card} testID="moment-participants">
      <DividedColumns>{isWestOf(...towns) ? columns : columns.reverse()}</DividedColumns>
    </Card>
  );
}

interface ParticipantProps extends Pick<ParticipantsCardProps, 'object' | 'timeMs'> {
  name: string;
  town: Town;
}

function Participant({ name, town, object, timeMs }: ParticipantProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const position = object && computeObjectPosition(object, timeMs, town);
  return (
    <>
      <View style={styles.title}>
        {[`${name} ·`, town.name].map((text) => (
          <AppText
            key={text}
            variant="overline"
            color="textCaption"
            numberOfLines={1}
            style={styles.titlePart}
          >
            {text}
          </AppText>
        ))}
      </View>
      <AppText variant="heading">{formatTime(timeMs, town.timeZone)}</AppText>
      <AppText variant="caption" isCentered>
        {formatDate(timeMs, town.timeZone, language, 'weekdayDayMonth')}
      </AppText>
      {position && (
        <AppText variant="caption" color="textPrimary" isCentered>
          {capitalize(describeAzimuth(position.azimuthDeg, language), language)},{' '}
          {describeAltitude(position.altitudeDeg, language)}
        </AppText>
      )}
      {object && position?.isUp && (
        <FigureValue
          isCentered
          variant="caption"
          figure={createPositionFigure(object.id, position)}
          formatPhrase={(altitude) =>
            t('moments.angles', { azimuth: Math.round(position.azimuthDeg) % 360, altitude })
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
  title: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xs + 1,
  },
  titlePart: { maxWidth: '100%' },
});
