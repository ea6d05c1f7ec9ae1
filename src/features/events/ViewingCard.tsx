import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { SkyEvent } from '../../astronomy/events/skyEvent';
import { createPositionFigure } from '../../astronomy/figures/positionFigures';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FigureValue } from '../../components/FigureValue';
import { useLanguage } from '../../i18n';
import { useSite } from '../../state/siteStore';
import { describeWhereToLook } from '../../text/describeDirection';
import { formatTime } from '../../text/formatDateTime';
import { spacing } from '../../theme';

import { EventPicture } from './EventPicture';

/** An event's picture, with when and where to look. */
export function ViewingCard({ event }: { event: SkyEvent }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { viewing } = event;
  const time = formatTime(viewing.timeMs, useSite().timeZone);
  return (
    <Card isLead style={styles.card}>
      <EventPicture event={event} size={event.kind === 'shower' ? 96 : 168} />
      <AppText variant="subheading" isCentered style={styles.title}>
        {describeWhereToLook(viewing, language)}
      </AppText>
      <FigureValue
        variant="label"
        figure={createPositionFigure(viewing.objectId, viewing)}
        formatPhrase={(value) => t('events.viewing', { time, value })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xl },
  title: { marginTop: spacing.md },
});
