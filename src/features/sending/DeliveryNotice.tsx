import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useLanguage } from '../../i18n';
import { useSite } from '../../state/siteStore';
import { useCurrentTime } from '../../state/useCurrentTime';
import type { Delivery } from '../../storage/deliveryRepository';
import { formatDate } from '../../text/formatDateTime';
import { spacing } from '../../theme';

import { getDeliveryStatus, STATUS_STYLES } from './deliveryStatus';

interface DeliveryNoticeProps {
  delivery: Delivery;
  /** Set between the state and its explanation. */
  title?: string;
}

export function DeliveryNotice({ delivery, title }: DeliveryNoticeProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { timeZone } = useSite();
  const status = getDeliveryStatus(delivery, useCurrentTime());
  const date =
    delivery.expiresAtMs === null ? '' : formatDate(delivery.expiresAtMs, timeZone, language);

  return (
    <View style={styles.notice} aria-live="polite" testID={`delivery-${status}`}>
      <AppText variant="overline" color={STATUS_STYLES[status].color}>
        {t(`sending.status.${status}.overline`)}
      </AppText>
      {title !== undefined && <AppText variant="subheading">{title}</AppText>}
      <AppText variant="label">{t(`sending.status.${status}.message`, { date })}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({ notice: { gap: spacing.xs } });
