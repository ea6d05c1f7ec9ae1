import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getHorizonCrossing, isAboveHorizon } from '../../astronomy/events/localEclipse';
import type { EclipseEvent } from '../../astronomy/events/skyEvent';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FigureValue } from '../../components/FigureValue';
import { Icon } from '../../components/Icon';
import { RowGroup } from '../../components/Row';
import { Section } from '../../components/Section';
import { useLanguage } from '../../i18n';
import { useSite } from '../../state/siteStore';
import { describeAltitude, describeAzimuth } from '../../text/describeDirection';
import { capitalize } from '../../text/language';
import { applyOpacity, defineStyles, spacing } from '../../theme';

import { CentralPathSection } from './CentralPathSection';
import { EclipseSequence } from './EclipseSequence';
import { FigureRow } from './FigureRow';
import {
  createCentralDurationFigure,
  createContactFigure,
  createCoverageFigure,
} from './eventFigures';

export function EclipseDetails({ event }: { event: EclipseEvent }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSolar = event.kind === 'solarEclipse';
  return (
    <>
      <Card isLead style={styles.lead}>
        <EclipseSequence eclipse={event.local} />
        <FigureValue
          figure={createCoverageFigure(event)}
          variant="figure"
          style={styles.centered}
          testID="eclipse-coverage"
        />
        <AppText isCentered>{t(`events.coverage.${event.local.occulter}`)}</AppText>
      </Card>
      {isSolar && (
        <Card style={styles.warning} testID="eye-safety-warning">
          <Icon name="glasses-outline" size={24} color="warning" />
          <View style={styles.warningText}>
            <AppText variant="rowTitle">{t('events.safety.title')}</AppText>
            <AppText variant="label">{t('events.safety.long')}</AppText>
            {event.visibleKind === 'total' && (
              <AppText variant="label">{t('events.safety.totality')}</AppText>
            )}
          </View>
        </Card>
      )}
      <ContactTimes event={event} />
      {isSolar ? (
        <CentralPathSection eclipse={event} />
      ) : (
        <AppText>
          {t(
            event.visibleKind === 'penumbral'
              ? 'events.about.penumbral'
              : 'events.about.lunarEclipse',
          )}
        </AppText>
      )}
    </>
  );
}

function ContactTimes({ event }: { event: EclipseEvent }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { timeZone, townName } = useSite();
  const { contacts, bestPhase } = event.local;
  const crossing = getHorizonCrossing(event.local);
  const stages = crossing
    ? [...contacts, { ...bestPhase, name: crossing }].sort(
        (first, second) => first.timeMs - second.timeMs,
      )
    : contacts;
  const centralPhase = t(
    bestPhase.occulterRadius > 1 ? 'events.centralPhase.total' : 'events.centralPhase.annular',
  );
  const durationFigure = createCentralDurationFigure(event);

  return (
    <Section title={t('events.contactTimes', { town: townName })}>
      <RowGroup>
        {stages.map((stage) => {
          const altitudeDeg = isAboveHorizon(stage)
            ? Math.max(0, stage.altitudeDeg)
            : stage.altitudeDeg;
          const direction = `${describeAzimuth(stage.azimuthDeg, language)}, ${describeAltitude(altitudeDeg, language)}`;
          return (
            <FigureRow
              key={stage.name}
              title={t(`events.contact.${stage.name}`, { centralPhase })}
              detail={capitalize(direction, language)}
              figure={createContactFigure(stage.timeMs, timeZone)}
              testID={`contact-${stage.name}`}
            />
          );
        })}
        {durationFigure && (
          <FigureRow
            title={t('events.centralDuration', { centralPhase })}
            figure={durationFigure}
          />
        )}
      </RowGroup>
    </Section>
  );
}

const useStyles = defineStyles((colors) => ({
  lead: { paddingTop: spacing.md },
  centered: { alignSelf: 'center' },
  warning: {
    flexDirection: 'row',
    gap: spacing.md,
    borderColor: applyOpacity(colors.warning, 0.45),
    backgroundColor: applyOpacity(colors.warning, 0.08),
  },
  warningText: { flex: 1, gap: spacing.xs },
}));
