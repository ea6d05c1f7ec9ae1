import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getMomentPhase } from '../../astronomy/momentCountdown';
import { getSkyObject } from '../../catalog/objects';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { RecordScreen } from '../../components/RecordScreen';
import { Screen } from '../../components/Screen';
import { useOpenSky } from '../../components/useOpenSky';
import { useRecordDeletion } from '../../components/useRecordDeletion';
import { useStorage } from '../../state/servicesContext';
import { useSite } from '../../state/siteStore';
import { setTimeTravel, startGuidance } from '../../state/skyStore';
import { useCurrentTime } from '../../state/useCurrentTime';
import { deleteDelivery } from '../../storage/deliveryRepository';
import { isAwaitingShare, type SharedMomentWithPerson } from '../../storage/sharedMomentRepository';
import { applyOpacity, spacing, useTheme } from '../../theme';
import { DeliveryNotice, useDeliveryActions } from '../sending';

import { Countdown } from './Countdown';
import { MomentScene } from './MomentScene';
import { ParticipantsCard } from './ParticipantsCard';
import { ReminderNote } from './ReminderNote';
import { useMoment } from './momentQueries';
import { getMomentTowns } from './momentTowns';
import { isReminded } from './reminders';

/** On a shorter screen the scene would push the countdown out of sight. */
const MIN_HEIGHT_FOR_SCENE_FIRST = 720;

const LINK_ACTIONS = {
  draft: 'send',
  pending: 'tryNow',
  failed: 'retry',
  sent: 'share',
  expired: 'share',
} as const;

export function MomentView({ momentId }: { momentId: string }): ReactElement {
  return (
    <RecordScreen
      query={useMoment(momentId)}
      renderRecord={(moment) => <StoredMoment moment={moment} />}
    />
  );
}

function StoredMoment({ moment }: { moment: SharedMomentWithPerson }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const storage = useStorage();
  const site = useSite();
  const confirmDeletion = useRecordDeletion();
  const { sendWithdrawals } = useDeliveryActions();

  const { startsAtMs, person } = moment;
  const object = getSkyObject(moment.objectId ?? '');
  const phase = getMomentPhase(startsAtMs, useCurrentTime());
  const towns = useMemo(() => getMomentTowns(moment, site, phase), [moment, site, phase]);
  const isShortScreen = useWindowDimensions().height < MIN_HEIGHT_FOR_SCENE_FIRST;
  const countdown = <Countdown startsAtMs={startsAtMs} name={person.label} />;

  function askToDelete(): void {
    confirmDeletion({
      title: t('moments.delete.title'),
      message: t(
        moment.isReceived ? 'moments.delete.receivedMessage' : 'moments.delete.sentMessage',
        { name: person.label },
      ),
      async deleteRecord() {
        await deleteDelivery(storage, { kind: 'moment', id: moment.id });
        navigation.goBack();
        await sendWithdrawals();
      },
    });
  }

  return (
    <Screen
      overline={t('moments.overline')}
      actions={
        <IconButton
          icon="trash-outline"
          accessibilityLabel={t('moments.delete.label')}
          onPress={askToDelete}
          testID="moment-delete"
        />
      }
      footer={
        phase === 'done' ? (
          <Button
            label={t('moments.planAnother')}
            onPress={() => navigation.navigate('MomentEditor', { personId: person.id })}
          />
        ) : (
          <>
            {isAwaitingShare(moment) && (
              <Card style={styles.notice}>
                <DeliveryNotice delivery={moment} />
              </Card>
            )}
            <MomentActions moment={moment} />
          </>
        )
      }
      testID="moment-screen"
    >
      {isShortScreen && countdown}
      <View style={styles.hero}>
        <MomentScene towns={towns} object={object} timeMs={startsAtMs} />
        <LinearGradient
          colors={[colors.surface, applyOpacity(colors.surface, 0)]}
          style={styles.countdown}
        >
          {!isShortScreen && countdown}
        </LinearGradient>
      </View>
      <ParticipantsCard
        towns={towns}
        personLabel={person.label}
        object={object}
        timeMs={startsAtMs}
      />
      {phase === 'scheduled' && isReminded(moment) && <ReminderNote />}
    </Screen>
  );
}

function MomentActions({ moment }: { moment: SharedMomentWithPerson }): ReactElement {
  const { t } = useTranslation();
  const openSky = useOpenSky();
  const { sendRecord, shareLink } = useDeliveryActions();
  const [isBusy, setIsBusy] = useState(false);
  const reference = { kind: 'moment', id: moment.id } as const;
  const object = getSkyObject(moment.objectId ?? '');

  function guideToObject(objectId: string): void {
    setTimeTravel(null);
    startGuidance(objectId);
    openSky();
  }

  async function sendAndShare(): Promise<void> {
    setIsBusy(true);
    await sendRecord(reference);
    await shareLink(reference);
    setIsBusy(false);
  }

  return (
    <View style={styles.buttons}>
      {object && (
        <Button
          label={t('moments.guide')}
          icon="navigate-outline"
          onPress={() => guideToObject(object.id)}
          style={styles.button}
          testID="moment-guide"
        />
      )}
      <Button
        label={t(`sending.actions.${LINK_ACTIONS[moment.deliveryState]}`)}
        icon={moment.link ? 'link-outline' : 'refresh'}
        variant={object ? 'secondary' : 'primary'}
        isBusy={isBusy}
        onPress={() => void sendAndShare()}
        style={styles.button}
        testID="moment-share"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { marginHorizontal: -spacing.screen, marginTop: -spacing.sm, marginBottom: -spacing.md },
  countdown: { minHeight: spacing.lg, paddingHorizontal: spacing.screen },
  notice: { paddingVertical: spacing.sm + 2 },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
