import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { spacing } from '../../theme';

import { CameraButton } from './CameraButton';
import { MomentChip } from './MomentChip';
import { openPanel } from './skyViewStore';

export function TopBar(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <IconButton
        icon="search-outline"
        accessibilityLabel={t('sky.menu.search')}
        onPress={() => navigation.navigate('Search')}
        testID="search-button"
      />
      <View style={styles.center}>
        <MomentChip />
      </View>
      <CameraButton />
      <IconButton
        icon="ellipsis-horizontal"
        accessibilityLabel={t('sky.menu.open')}
        onPress={() => openPanel('menu')}
        testID="sky-menu"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 2, pointerEvents: 'box-none' },
  center: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    pointerEvents: 'box-none',
  },
});
