import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getHorizonCrossing } from '../../astronomy/events/localEclipse';
import type { EclipseEvent } from '../../astronomy/events/skyEvent';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FigureCaption } from '../../components/FigureCaption';
import { Icon } from '../../components/Icon';
import { useLanguage } from '../../i18n';
import { spacing } from '../../theme';

import { EclipseSequence } from './EclipseSequence';
import { EventButton } from './EventButton';
import { describeEventTitle } from './describeEvent';
import { createCoverageFigure } from './eventFigures';
import { useEventDateline } from './useEventDateline';

/** An eclipse that interrupts the timeline with a card of its own. */
export const EclipseCard = memo(function EclipseCard({
  event,
}: {
  event: EclipseEvent;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const dateline = useEventDateline(event.viewing.timeMs);
  const crossing = getHorizonCrossing(event.local);
  const isSolar = event.kind === 'solarEclipse';
  return (
    <Card isLead style={styles.card}>
      <EventButton event={event} />
      <EclipseSequence eclipse={event.local} />
      <View style={styles.passive}>
        <AppText variant="overline">{dateline}</AppText>
      </View>
      <View style={styles.titleRow}>
        <View style={styles.passive} aria-hidden>
          <AppText variant="subheading">{describeEventTitle(event, t, language)}</AppText>
        </View>
        <FigureCaption
          variant="label"
          figure={createCoverageFigure(event)}
          formatPhrase={(value) => t('events.covered', { value })}
        />
      </View>
      <View style={styles.advice}>
        <Icon
          name={isSolar ? 'glasses-outline' : 'eye-outline'}
          size={18}
          color={isSolar ? 'warning' : 'textSecondary'}
        />
        <AppText variant="caption" style={styles.adviceText}>
          {crossing && `${t(`events.contact.${crossing}`)}. `}
          {t(isSolar ? 'events.safety.short' : 'events.safety.lunar')}
        </AppText>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.screen, gap: spacing.xs, paddingTop: spacing.md },
  passive: { flexShrink: 1, pointerEvents: 'none' },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    pointerEvents: 'box-none',
  },
  advice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
    pointerEvents: 'none',
  },
  adviceText: { flex: 1 },
});
