import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { requestConfirmation } from '../../components/ConfirmationHost';
import { Icon } from '../../components/Icon';
import { showToast } from '../../components/ToastHost';
import { useStorage } from '../../state/servicesContext';
import { useCurrentTime } from '../../state/useCurrentTime';
import { deleteDelivery, getDeliveryState } from '../../storage/deliveryRepository';
import type { SharedSkyWithPoster } from '../../storage/sharedSkyRepository';
import { sizes, spacing, useTheme } from '../../theme';

import { DeliveryNotice } from './DeliveryNotice';
import { PosterThumbnail } from './PosterThumbnail';
import { type DeliveryStatus, getDeliveryStatus, STATUS_STYLES } from './deliveryStatus';
import { useDeliveryActions } from './useDeliveryActions';

const MESSAGE_LINE_COUNT = 3;

const MAIN_ACTIONS: Partial<
  Record<DeliveryStatus, 'continue' | 'tryNow' | 'retry' | 'share' | 'sendAgain'>
> = {
  draft: 'continue',
  unreachable: 'tryNow',
  refused: 'retry',
  ready: 'share',
  sent: 'share',
  expired: 'sendAgain',
};

const DELETION = {
  label: 'common.delete',
  title: 'sending.removal.deleteTitle',
  message: 'sending.removal.deleteMessage',
} as const;

/** The wording of removing a sky, by its delivery state. */
const REMOVALS = {
  draft: DELETION,
  failed: DELETION,
  expired: DELETION,
  pending: { ...DELETION, label: 'sending.actions.cancel', title: 'sending.removal.cancelTitle' },
  sent: {
    label: 'sending.actions.withdraw',
    title: 'sending.removal.withdrawTitle',
    message: 'sending.removal.withdrawMessage',
  },
} as const;

export function SentSkyCard({ sky }: { sky: SharedSkyWithPoster }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const storage = useStorage();
  const { sendRecord, shareLink, sendWithdrawals, flushQueue } = useDeliveryActions();
  const nowMs = useCurrentTime();
  const [isBusy, setIsBusy] = useState(false);

  const reference = { kind: 'sky', id: sky.id } as const;
  const status = getDeliveryStatus(sky, nowMs);
  const state = getDeliveryState(sky, nowMs);
  const { icon, color } = STATUS_STYLES[status];
  const mainAction = MAIN_ACTIONS[status];
  const removal = REMOVALS[state];

  async function runMainAction(): Promise<void> {
    if (mainAction === 'continue' || mainAction === 'sendAgain')
      return navigation.navigate('SendSky', { posterId: sky.posterId, draftId: sky.id });
    setIsBusy(true);
    await (mainAction === 'share' ? shareLink(reference) : sendRecord(reference));
    setIsBusy(false);
  }

  async function removeSky(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(removal.title),
      message: t(removal.message),
      confirmLabel: t(removal.label),
      cancelLabel: t('sending.removal.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteDelivery(storage, reference);
    if (state === 'sent') await sendWithdrawals();
    else flushQueue();
  }

  return (
    <Card isLead={status === 'ready'} style={styles.card} testID="sent-sky">
      <View style={styles.summary}>
        <View style={styles.picture}>
          <PosterThumbnail poster={sky.poster} width={54} />
          <Svg width={30} height={24} aria-hidden>
            <Path d="M2 17q7 6 14-1" stroke={colors[color]} strokeWidth={1.2} fill="none" />
            <Path
              d="M16 16q6-6 13-5"
              stroke={colors[color]}
              strokeWidth={1.2}
              strokeLinecap="round"
              strokeDasharray={state === 'sent' ? undefined : '0.1 4'}
              fill="none"
            />
          </Svg>
          <Icon name={icon} size={22} color={color} />
        </View>
        <View style={styles.text}>
          <DeliveryNotice
            delivery={sky}
            title={t('sending.list.recipient', { name: sky.recipientLabel })}
          />
        </View>
      </View>
      {sky.message !== '' && (
        <AppText variant="prose" numberOfLines={MESSAGE_LINE_COUNT}>
          “{sky.message}”
        </AppText>
      )}
      <View style={styles.actions}>
        {mainAction && (
          <Button
            label={t(`sending.actions.${mainAction}`)}
            variant="secondary"
            isBusy={isBusy}
            onPress={() => void runMainAction()}
            style={styles.action}
            testID={`sky-${mainAction}`}
          />
        )}
        <Button
          label={t(removal.label)}
          variant="text"
          onPress={() => void removeSky().catch(() => showToast('error', t('you.deleteFailed')))}
          style={styles.action}
          testID="sky-remove"
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md + 2 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  picture: { flexDirection: 'row', alignItems: 'center', gap: 1 },
  text: { flex: 1 },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1, minHeight: sizes.touchTarget },
});
