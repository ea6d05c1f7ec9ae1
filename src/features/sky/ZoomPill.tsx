import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { GlassPanel } from '../../components/GlassPanel';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useLanguage } from '../../i18n';
import { formatSignificant } from '../../text/formatNumber';
import { radii, sizes } from '../../theme';

import type { SkyController } from './skyController';
import { useSkyViewStore } from './skyViewStore';
import { findNextZoomStop, getMaxZoom, MIN_ZOOM } from './zoomLevels';

interface ZoomPillProps {
  controller: SkyController;
  isOverCamera: boolean;
}

export function ZoomPill({ controller, isOverCamera }: ZoomPillProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const zoom = useSkyViewStore((view) => view.displayedZoom);

  const renderButton = (direction: 'in' | 'out', isAtLimit: boolean) => (
    <Touchable
      accessibilityLabel={t(`sky.zoom.${direction}`)}
      disabled={isAtLimit}
      onPress={() => controller.setZoom(findNextZoomStop(zoom, direction), 'eased')}
      style={styles.button}
      testID={`zoom-${direction}`}
    >
      <Icon name={direction === 'in' ? 'add' : 'remove'} size={16} color="textBody" />
    </Touchable>
  );

  return (
    <View style={styles.row}>
      <GlassPanel style={styles.pill} />
      {renderButton('out', zoom <= MIN_ZOOM)}
      <AppText
        variant="label"
        color="accentHighlight"
        isCentered
        style={styles.zoom}
        testID="zoom-pill"
      >
        {formatSignificant(zoom, language, 2)}×
      </AppText>
      {renderButton('in', zoom >= getMaxZoom(isOverCamera))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  pill: { position: 'absolute', top: 6, bottom: 6, left: 3, right: 3, borderRadius: radii.round },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  zoom: { minWidth: 32, marginHorizontal: -8, pointerEvents: 'none' },
});
