import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SwitchRow } from '../../components/Row';
import { useLanguage } from '../../i18n';
import { useSettings } from '../../state/settingsStore';
import { useSite } from '../../state/siteStore';
import type { AlertKind, AlertRule } from '../../storage/schema/alertRules';
import { formatDate, formatTime } from '../../text/formatDateTime';
import { spacing } from '../../theme';
import { AuroraReach } from '../live';

import { AlertDrawing } from './AlertDrawing';
import { needsLiveData } from './alertKinds';

interface AlertCardProps {
  kind: AlertKind;
  rule?: AlertRule;
  isPermitted: boolean;
  onChange: (isEnabled: boolean) => void;
}

export function AlertCard({ kind, rule, isPermitted, onChange }: AlertCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const site = useSite();
  const isAvailable = useSettings((settings) => settings.liveOn) || !needsLiveData(kind);
  const isOn = isAvailable && isPermitted && rule?.isEnabled === true;

  const formatInstant = (timeMs: number) =>
    `${formatDate(timeMs, site.timeZone, language, 'dayMonth')} ${formatTime(timeMs, site.timeZone)}`;
  const status = [
    rule?.lastCheckedAtMs
      ? t('alerts.lastChecked', { time: formatInstant(rule.lastCheckedAtMs) })
      : t('alerts.notChecked'),
    rule?.lastFiredAtMs && t('alerts.lastFired', { time: formatInstant(rule.lastFiredAtMs) }),
  ];

  return (
    <Card style={styles.card}>
      <AlertDrawing kind={kind} />
      <SwitchRow
        title={t(`alerts.kinds.${kind}.title`)}
        detail={t(`alerts.kinds.${kind}.detail`)}
        isOn={isOn}
        isDisabled={!isAvailable}
        onChange={onChange}
        testID={`alert-${kind}`}
      />
      {(isOn || kind === 'aurora') && (
        <View style={styles.notes}>
          {kind === 'aurora' && <AuroraReach />}
          {isOn && (
            <AppText variant="caption" color="accent" testID={`alert-${kind}-status`}>
              {status.filter(Boolean).join(' · ')}
            </AppText>
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  notes: {
    alignItems: 'flex-start',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
