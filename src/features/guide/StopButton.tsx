import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { stopGuidance } from '../../state/skyStore';
import { sizes } from '../../theme';

export function StopButton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      accessibilityLabel={t('guide.stop')}
      onPress={stopGuidance}
      style={styles.button}
      testID="guide-stop"
    >
      <Icon name="close" color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginLeft: -6,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
