import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getMomentPhase } from '../../astronomy/momentCountdown';
import { MINUTE_MS } from '../../astronomy/units';
import { getSkyObject } from '../../catalog/objects';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { RecordScreen } from '../../components/RecordScreen';
import { Row, RowGroup } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { LoadFailedState } from '../../components/StateCard';
import { useLanguage } from '../../i18n';
import { useSite } from '../../state/siteStore';
import { useCurrentTime } from '../../state/useCurrentTime';
import { usePerson } from '../../state/usePeople';
import type { Person } from '../../storage/schema/people';
import { isAwaitingShare } from '../../storage/sharedMomentRepository';
import { formatDate, formatTime } from '../../text/formatDateTime';
import { spacing } from '../../theme';
import { useMomentsWithPerson } from '../moments';
import { SkyChart } from '../pictures';

import { getSkyPhase } from './skyPhase';

/** Leaves room for the town's time and the first moment below the chart. */
const CHART_SIZE_PER_WINDOW_HEIGHT = 0.38;
const CHART_STEP_MS = 10 * MINUTE_MS;

export function PersonView({ personId }: { personId: string }): ReactElement {
  return (
    <RecordScreen
      query={usePerson(personId)}
      renderRecord={(person) => <StoredPerson person={person} />}
    />
  );
}

function StoredPerson({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nowMs = useCurrentTime();
  const chartTimeMs = useCurrentTime(CHART_STEP_MS);
  const { width, height } = useWindowDimensions();
  const chartSize = Math.round(
    Math.min(width - 2 * spacing.screen, height * CHART_SIZE_PER_WINDOW_HEIGHT),
  );
  const personId = person.id;

  return (
    <Screen
      overline={t('people.section')}
      title={person.label}
      actions={
        <IconButton
          icon="create-outline"
          accessibilityLabel={t('common.edit')}
          onPress={() => navigation.navigate('PersonEditor', { personId })}
          testID="person-edit"
        />
      }
      footer={
        <Button
          label={t('moments.plan')}
          icon="time-outline"
          onPress={() => navigation.navigate('MomentEditor', { personId })}
          testID="plan-moment"
        />
      }
      testID="person-screen"
    >
      <View style={styles.sky}>
        <SkyChart timeMs={chartTimeMs} observer={person} size={chartSize} />
        <AppText variant="heading" isCentered>
          {person.townName} · {formatTime(nowMs, person.timeZone)}
        </AppText>
        <AppText variant="label" color="textSecondary" isCentered>
          {t(`people.sky.${getSkyPhase(nowMs, person)}`)}
        </AppText>
      </View>
      <MomentList personId={personId} />
    </Screen>
  );
}

function MomentList({ personId }: { personId: string }): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const { timeZone } = useSite();
  const nowMs = useCurrentTime();
  const query = useMomentsWithPerson(personId);
  if (query.status === 'loading') return null;
  if (query.status === 'failed') return <LoadFailedState onRetry={query.retry} />;
  if (query.data.length === 0)
    return (
      <AppText variant="prose" isCentered>
        {t('people.noMoments')}
      </AppText>
    );

  return (
    <Section title={t('people.moments')}>
      <RowGroup>
        {[...query.data].reverse().map((moment) => {
          const { id, startsAtMs, objectId } = moment;
          const phase = getMomentPhase(startsAtMs, nowMs);
          return (
            <Row
              key={id}
              icon={phase === 'done' ? 'checkmark-circle-outline' : 'time-outline'}
              title={getSkyObject(objectId ?? '')?.name[language] ?? t('moments.noObject')}
              detail={`${formatDate(startsAtMs, timeZone, language)} · ${formatTime(startsAtMs, timeZone)}`}
              value={t(
                phase !== 'done' && isAwaitingShare(moment)
                  ? 'moments.notShared'
                  : `moments.phases.${phase}`,
              )}
              onPress={() => navigation.navigate('Moment', { momentId: id })}
              testID="person-moment"
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  sky: { alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.sm },
});
