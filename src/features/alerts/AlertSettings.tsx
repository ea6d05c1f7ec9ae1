import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { LoadFailedState, LoadingState, StateCard } from '../../components/StateCard';
import { showToast } from '../../components/ToastHost';
import type { NotificationPermission } from '../../services/notifications';
import { useServices, useStorage } from '../../state/servicesContext';
import { useSettings } from '../../state/settingsStore';
import { useIsAppActive } from '../../state/useIsAppActive';
import { updateAlertRule } from '../../storage/alertRepository';
import { type AlertKind } from '../../storage/schema/alertRules';
import { LiveOffCard } from '../live';

import { AlertCard } from './AlertCard';
import { createAlertChannel } from './alertKinds';
import { useAlertRules } from './useAlertRules';

export function AlertSettings(): ReactElement {
  const { t } = useTranslation();
  const { notifications, system } = useServices();
  const storage = useStorage();
  const rules = useAlertRules();
  const liveOn = useSettings((settings) => settings.liveOn);
  const isAppActive = useIsAppActive();
  const [permission, setPermission] = useState<NotificationPermission | null>(null);

  // The permission can change in the system settings while the app is in the background.
  useEffect(() => {
    if (isAppActive) notifications.getPermission().then(setPermission, console.error);
  }, [notifications, isAppActive]);

  async function switchAlert(kind: AlertKind, isEnabled: boolean): Promise<void> {
    try {
      if (isEnabled) {
        const answer = await notifications.requestPermission(createAlertChannel(kind));
        setPermission(answer);
        if (answer !== 'granted') return;
      }
      await updateAlertRule(storage, kind, { isEnabled });
    } catch {
      showToast('error', t('common.saveFailed'));
    }
  }

  if (rules.status === 'loading') return <LoadingState />;
  if (rules.status === 'failed') return <LoadFailedState onRetry={rules.retry} />;

  const renderCard = (kind: AlertKind) => (
    <AlertCard
      kind={kind}
      rule={rules.data.find((rule) => rule.kind === kind)}
      isPermitted={permission === 'granted'}
      onChange={(isEnabled) => void switchAlert(kind, isEnabled)}
    />
  );

  return (
    <>
      {permission === 'denied' && (
        <StateCard
          drawing="notifications-off-outline"
          overline={t('alerts.denied.overline')}
          message={t('alerts.denied.message')}
          action={{
            label: t('common.openSettings'),
            icon: 'settings-outline',
            onPress: () => void system.openSettings(),
          }}
          testID="alerts-denied"
        />
      )}
      {renderCard('meteor')}
      {!liveOn && <LiveOffCard subject="alerts" isCompact />}
      {renderCard('iss')}
      {renderCard('aurora')}
      {renderCard('nova')}
      <AppText variant="caption" isCentered>
        {t('alerts.footnote')}
      </AppText>
    </>
  );
}
