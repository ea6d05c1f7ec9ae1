import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { BrandMark } from '../../components/BrandMark';
import { Row, RowGroup, SwitchRow } from '../../components/Row';
import { Section } from '../../components/Section';
import { useServices } from '../../state/servicesContext';
import { updateSettings, useSettings } from '../../state/settingsStore';
import { useSite } from '../../state/siteStore';
import { spacing } from '../../theme';
import { LiveSettingsRow } from '../live';

import { ChoiceRow } from './ChoiceRow';
import { SkyDarknessPicker } from './SkyDarknessPicker';

export function SettingsGroups(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { system } = useServices();
  const settings = useSettings();
  const { townName } = useSite();

  return (
    <>
      <Section title={t('settings.sections.sky')}>
        <RowGroup>
          <Row
            icon="location-outline"
            title={t('settings.place')}
            value={townName}
            onPress={() => navigation.navigate('TownPicker')}
            testID="settings-place"
          />
          <SkyDarknessPicker />
        </RowGroup>
      </Section>

      <Section title={t('settings.sections.live')}>
        <RowGroup>
          <LiveSettingsRow />
          <Row
            icon="notifications-outline"
            title={t('settings.alerts')}
            onPress={() => navigation.navigate('Alerts')}
            testID="settings-alerts"
          />
        </RowGroup>
      </Section>

      <Section title={t('settings.sections.outside')}>
        <RowGroup>
          <SwitchRow
            icon="eye-outline"
            title={t('settings.nightVision.title')}
            detail={t('settings.nightVision.detail')}
            isOn={settings.nightVision}
            onChange={(nightVision) => updateSettings({ nightVision })}
            testID="settings-night-vision"
          />
          <SwitchRow
            icon="musical-notes-outline"
            title={t('settings.sounds.title')}
            detail={t('settings.sounds.detail')}
            isOn={settings.sounds}
            onChange={(sounds) => updateSettings({ sounds })}
            testID="settings-sounds"
          />
          <SwitchRow
            icon="volume-medium-outline"
            title={t('settings.speak.title')}
            detail={t('settings.speak.detail')}
            isOn={settings.speak}
            onChange={(speak) => updateSettings({ speak })}
            testID="settings-speak"
          />
        </RowGroup>
      </Section>

      <Section title={t('settings.sections.locale')}>
        <RowGroup>
          <ChoiceRow
            icon="language-outline"
            title={t('settings.language.title')}
            options={[
              { value: null, label: t('settings.language.automatic') },
              { value: 'en', label: 'English' },
              { value: 'tr', label: 'Türkçe' },
            ]}
            selectedValue={settings.language}
            onSelect={(language) => updateSettings({ language })}
            testID="language"
          />
          <ChoiceRow
            icon="resize-outline"
            title={t('settings.units.title')}
            options={[
              { value: 'metric', label: t('settings.units.metric') },
              { value: 'imperial', label: t('settings.units.imperial') },
            ]}
            selectedValue={settings.units}
            onSelect={(units) => updateSettings({ units })}
            testID="units"
          />
        </RowGroup>
      </Section>

      <Section title={t('settings.sections.app')}>
        <RowGroup>
          <Row
            icon="archive-outline"
            title={t('settings.backup.title')}
            onPress={() => navigation.navigate('Backup')}
            testID="settings-backup"
          />
          <Row
            icon="ribbon-outline"
            title={t('settings.credits.title')}
            onPress={() => navigation.navigate('Credits')}
            testID="settings-credits"
          />
        </RowGroup>
      </Section>

      <View style={styles.about}>
        <BrandMark size={40} />
        <AppText variant="caption" isCentered>
          {t('settings.about', { version: system.appVersion })}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  about: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.md },
});
