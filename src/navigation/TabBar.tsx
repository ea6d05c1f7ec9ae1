import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { type ReactElement, use } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { AppText } from '../components/AppText';
import { GlassPanel } from '../components/GlassPanel';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { useSkyStore } from '../state/skyStore';
import { applyOpacity, defineStyles, sizes } from '../theme';

const TABS = [
  { route: 'Sky', key: 'sky', icon: 'moon-outline', activeIcon: 'sparkles-outline' },
  { route: 'Explore', key: 'explore', icon: 'compass-outline', activeIcon: 'compass-outline' },
  { route: 'You', key: 'you', icon: 'person-outline', activeIcon: 'person-outline' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const activeRoute = state.routes[state.index]?.name;
  const isObjectSheetOpen = useSkyStore((sky) => sky.selectedObjectId !== null);
  if (activeRoute === 'Sky' && isObjectSheetOpen) return null;

  return (
    <GlassPanel
      style={[styles.bar, { paddingBottom: insets.bottom }]}
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
    >
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ route, key, icon, activeIcon }) => {
          const isActive = route === activeRoute;
          const color = isActive ? 'accentHighlight' : 'textCaption';
          const label = t(`common.tabs.${key}`);
          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={isActive}
              accessibilityLabel={label}
              onPress={() => navigation.navigate(route)}
              style={styles.tab}
              testID={`tab-${key}`}
            >
              <Icon name={isActive ? activeIcon : icon} size={22} color={color} />
              <AppText variant="micro" color={color} maxFontSizeMultiplier={1.3}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </GlassPanel>
  );
}

const useStyles = defineStyles((colors) => ({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderRadius: 0,
    borderWidth: 0,
    borderTopWidth: 1,
    // Text scrolls under the bar, and only iOS blurs it.
    backgroundColor: Platform.OS === 'ios' ? undefined : applyOpacity(colors.background, 0.85),
    borderColor: applyOpacity(colors.accent, 0.18),
  },
  tabs: { flexDirection: 'row', height: sizes.tabBar },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
}));
