import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { CoverButton } from '../../components/CoverButton';
import { PictureCard } from '../../components/PictureCard';
import { useLanguage } from '../../i18n';
import { useSite } from '../../state/siteStore';
import { formatDate } from '../../text/formatDateTime';
import { spacing } from '../../theme';
import { ObjectPhoto } from '../pictures';

import { TravelledDistance } from './TravelledDistance';
import { ANDROMEDA_ID } from './messageProgress';
import { useAndromedaMessages } from './useAndromedaMessages';

export function AndromedaCard(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const { timeZone } = useSite();
  const query = useAndromedaMessages();
  const message = query.data?.[0];
  const invitation = query.status === 'ready' ? t('andromeda.invitation') : '';

  return (
    <PictureCard picture={<ObjectPhoto objectId={ANDROMEDA_ID} style={StyleSheet.absoluteFill} />}>
      <CoverButton
        accessibilityLabel={t('andromeda.title')}
        onPress={() => navigation.navigate('Andromeda')}
        testID="andromeda-card"
      />
      <View style={styles.text}>
        <AppText variant="overline">{t('andromeda.overline')}</AppText>
        <AppText variant="prose" numberOfLines={2}>
          {message ? `“${message.text}”` : invitation}
        </AppText>
      </View>

      {message && <TravelledDistance sentAtMs={message.sentAtMs} variant="valueLarge" />}
      <View style={styles.text}>
        <AppText variant="caption">
          {message
            ? t('andromeda.since', { date: formatDate(message.sentAtMs, timeZone, language) })
            : t('andromeda.symbolic')}
        </AppText>
      </View>
    </PictureCard>
  );
}

const styles = StyleSheet.create({
  text: { maxWidth: '68%', gap: spacing.xs, pointerEvents: 'none' },
});
