import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { RecordScreen } from '../../components/RecordScreen';
import { Screen } from '../../components/Screen';
import { Touchable } from '../../components/Touchable';
import { useOpenSky } from '../../components/useOpenSky';
import { useRecordDeletion } from '../../components/useRecordDeletion';
import { useLanguage } from '../../i18n';
import { useServices, useStorage } from '../../state/servicesContext';
import { lookAtObject, setTimeTravel } from '../../state/skyStore';
import { deleteNight } from '../../storage/savedNightRepository';
import type { SavedNight } from '../../storage/schema/savedNights';
import { formatDate, formatTime } from '../../text/formatDateTime';
import { spacing } from '../../theme';
import { deleteCharts, SkyChart } from '../pictures';

import { NightHighlights } from './NightHighlights';
import { NightStory } from './NightStory';
import { computeNightSky } from './nightSky';
import { useSavedNight } from './useSavedNight';

const MAX_CHART_SIZE = 440;

export function SavedNightView({ nightId }: { nightId: string }): ReactElement {
  return (
    <RecordScreen
      query={useSavedNight(nightId)}
      renderRecord={(night) => <NightDetails night={night} />}
    />
  );
}

function NightDetails({ night }: { night: SavedNight }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const services = useServices();
  const storage = useStorage();
  const openSky = useOpenSky();
  const confirmDeletion = useRecordDeletion();
  const { width, height } = useWindowDimensions();
  const { id: nightId, title, timeMs, timeZone } = night;
  const sky = useMemo(() => computeNightSky(night.timeMs, night), [night]);
  const time = formatTime(timeMs, timeZone);

  function openHistoricalSky(): void {
    setTimeTravel({ timeMs, site: night, title, isTimeUnknown: !night.isTimeKnown });
    lookAtObject((sky.planet ?? sky.star).object.id);
    openSky();
  }

  function requestDeletion(): void {
    confirmDeletion({
      title: t('nights.night.deleteTitle'),
      message: t('nights.night.deleteMessage', { title }),
      async deleteRecord() {
        await deleteNight(storage, nightId);
        deleteCharts(services, timeMs, night);
        navigation.goBack();
      },
    });
  }

  return (
    <Screen
      overline={t(
        night.occasion === 'other' ? 'nights.night.overline' : `nights.occasions.${night.occasion}`,
      )}
      actions={
        <IconButton
          icon="create-outline"
          accessibilityLabel={t('common.edit')}
          onPress={() => navigation.navigate('NightEditor', { nightId })}
          testID="night-edit"
        />
      }
      testID="saved-night"
      footer={
        <View style={styles.buttons}>
          <Button
            label={t('nights.night.makePoster')}
            icon="image-outline"
            onPress={() => navigation.navigate('PosterComposer', { nightId })}
            style={styles.button}
            testID="night-poster"
          />
          <Button
            label={t('nights.night.lookAround')}
            icon="compass-outline"
            variant="secondary"
            onPress={openHistoricalSky}
            style={styles.button}
            testID="night-look-around"
          />
        </View>
      }
    >
      <View style={styles.heading}>
        <AppText variant="heading" role="heading" isCentered>
          {title}
        </AppText>
        <AppText variant="label" color="textSecondary" isCentered testID="night-moment">
          {[
            night.townName,
            formatDate(timeMs, timeZone, language, 'full'),
            night.isTimeKnown ? time : t('nights.night.timeUnknown', { time }),
          ].join(' · ')}
        </AppText>
      </View>
      <Touchable
        accessibilityLabel={t('nights.night.chart')}
        onPress={openHistoricalSky}
        style={styles.chart}
      >
        <SkyChart
          timeMs={timeMs}
          observer={night}
          size={Math.round(Math.min(width - spacing.xl, height * 0.425, MAX_CHART_SIZE))}
          showsLabels
          showsCompass
          isPersistent
        />
      </Touchable>
      <NightStory night={night} sky={sky} />
      <NightHighlights night={night} sky={sky} />
      <Button
        label={t('nights.night.delete')}
        icon="trash-outline"
        variant="destructive"
        onPress={requestDeletion}
        style={styles.deleteButton}
        testID="night-delete"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, marginTop: -spacing.sm },
  chart: { alignSelf: 'center', marginVertical: -spacing.xs },
  deleteButton: { marginTop: spacing.lg },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
