import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row, RowGroup, SwitchRow } from '../../components/Row';
import { updateSettings, useSettings } from '../../state/settingsStore';
import { spacing } from '../../theme';
import { LiveLayerRows } from '../live';

import { OverlayPanel } from './OverlayPanel';
import type { SkyController } from './skyController';
import { closePanel, useSkyViewStore } from './skyViewStore';

export function SkyMenu({ controller }: { controller: SkyController }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { nightVision, sounds, speak, invisibleLayer } = useSettings();
  const isHeadingAligned = useSkyViewStore((view) => view.isHeadingAligned);

  function openScreen(route: 'Search' | 'NightPhoto'): void {
    closePanel();
    navigation.navigate(route);
  }

  function resetAlignment(): void {
    controller.pointing.startGlide();
    controller.tracker.resetHeading();
    controller.requestFrame();
    useSkyViewStore.setState({ isHeadingAligned: false, openPanel: null });
  }

  return (
    <OverlayPanel>
      <View style={styles.groups}>
        <RowGroup>
          <Row
            icon="search-outline"
            title={t('sky.menu.search')}
            onPress={() => openScreen('Search')}
            testID="menu-search"
          />
          <SwitchRow
            icon="eye-outline"
            title={t('sky.menu.nightVision')}
            detail={t('sky.menu.nightVisionDetail')}
            isOn={nightVision}
            onChange={(isOn) => updateSettings({ nightVision: isOn })}
            testID="night-vision-toggle"
          />
          <SwitchRow
            icon="musical-notes-outline"
            title={t('sky.menu.sounds')}
            detail={t('sky.menu.soundsDetail')}
            isOn={sounds}
            onChange={(isOn) => updateSettings({ sounds: isOn })}
            testID="sounds-toggle"
          />
          <SwitchRow
            icon="volume-medium-outline"
            title={t('sky.menu.speak')}
            detail={t('sky.menu.speakDetail')}
            isOn={speak}
            onChange={(isOn) => updateSettings({ speak: isOn })}
            testID="speak-toggle"
          />
          <Row
            icon="aperture-outline"
            title={t('sky.menu.nightPhoto')}
            onPress={() => openScreen('NightPhoto')}
            testID="menu-night-photo"
          />
          <SwitchRow
            icon="telescope-outline"
            title={t('sky.menu.invisibleLayer')}
            detail={t('sky.menu.invisibleLayerDetail')}
            isOn={invisibleLayer}
            onChange={(isOn) => updateSettings({ invisibleLayer: isOn })}
            testID="invisible-layer-toggle"
          />
          {isHeadingAligned && (
            <Row
              icon="compass-outline"
              title={t('sky.align.reset')}
              onPress={resetAlignment}
              testID="reset-alignment"
            />
          )}
        </RowGroup>
        <LiveLayerRows />
      </View>
    </OverlayPanel>
  );
}

const styles = StyleSheet.create({ groups: { gap: spacing.sm } });
