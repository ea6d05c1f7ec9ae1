import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { getMomentPhase } from '../../astronomy/momentCountdown';
import { HOUR_MS } from '../../astronomy/units';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Section } from '../../components/Section';
import { LoadFailedState } from '../../components/StateCard';
import { Touchable } from '../../components/Touchable';
import { useLanguage } from '../../i18n';
import { useSite } from '../../state/siteStore';
import { useCurrentTime } from '../../state/useCurrentTime';
import { usePeople } from '../../state/usePeople';
import type { Person } from '../../storage/schema/people';
import { formatDate, formatTime } from '../../text/formatDateTime';
import { defineStyles, radii, sizes, spacing } from '../../theme';
import { useUpcomingMoments } from '../moments';

import { PersonAvatar } from './PersonAvatar';

const AVATAR_SIZE = 42;

/** A moment nearer than this is named by its time, a later one by its date. */
const NEAR_MOMENT_MS = 20 * HOUR_MS;

export function PeopleSection(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const query = usePeople();
  if (query.status === 'failed') return <LoadFailedState onRetry={query.retry} />;
  const isEmpty = query.data?.length === 0;

  return (
    <Section title={t('people.section')} accessory={<NextMomentLink />}>
      <View style={styles.row}>
        {!isEmpty && (
          <FlatList
            horizontal
            data={query.data}
            renderItem={({ item }) => <PersonButton person={item} />}
            windowSize={5}
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.people}
          />
        )}
        <Touchable
          accessibilityLabel={t('people.add')}
          onPress={() => navigation.navigate('PersonEditor')}
          style={[styles.row, isEmpty && styles.fill]}
          testID="add-person"
        >
          <View style={styles.addCircle}>
            <Icon
              name="person-add-outline"
              size={18}
              color={isEmpty ? 'accent' : 'textSecondary'}
            />
          </View>
          {isEmpty && (
            <View style={styles.fill}>
              <AppText variant="prose">{t('people.emptyPrompt')}</AppText>
              <AppText variant="caption">{t('people.emptyDetail')}</AppText>
            </View>
          )}
        </Touchable>
      </View>
    </Section>
  );
}

function PersonButton({ person }: { person: Person }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const townAndTime = `${person.townName} ${formatTime(useCurrentTime(), person.timeZone)}`;
  return (
    <Touchable
      accessibilityLabel={`${person.label}, ${townAndTime}`}
      onPress={() => navigation.navigate('Person', { personId: person.id })}
      style={styles.row}
      testID="person"
    >
      <PersonAvatar label={person.label} observer={person} size={AVATAR_SIZE} />
      <View style={styles.personText}>
        <AppText variant="rowTitle" numberOfLines={1}>
          {person.label}
        </AppText>
        <AppText variant="caption" numberOfLines={1}>
          {townAndTime}
        </AppText>
      </View>
    </Touchable>
  );
}

function NextMomentLink(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const navigation = useNavigation();
  const { timeZone } = useSite();
  const nowMs = useCurrentTime();
  const moment = useUpcomingMoments().data?.find(
    ({ startsAtMs }) => getMomentPhase(startsAtMs, nowMs) !== 'done',
  );
  if (!moment) return null;

  const { startsAtMs, person } = moment;
  const upcomingKey =
    startsAtMs - nowMs < NEAR_MOMENT_MS ? 'people.nextMoment' : 'people.laterMoment';
  const label = t(startsAtMs <= nowMs ? 'people.liveMoment' : upcomingKey, {
    name: person.label,
    time: formatTime(startsAtMs, timeZone),
    date: formatDate(startsAtMs, timeZone, language, 'dayMonth'),
  });
  return (
    <Touchable
      accessibilityLabel={label}
      onPress={() => navigation.navigate('Moment', { momentId: moment.id })}
      style={styles.nextMoment}
      testID="next-moment"
    >
      <Icon name="time-outline" size={15} color="accent" />
      <AppText variant="label" color="accent" numberOfLines={1} style={styles.shrink}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
  },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  people: { gap: spacing.xl },
  personText: { maxWidth: 170 },
  addCircle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.fillStrong,
  },
  nextMoment: {
    maxWidth: '74%',
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 1,
  },
}));
