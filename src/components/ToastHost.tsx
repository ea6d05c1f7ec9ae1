import type { ReactElement, ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { radii, spacing, useTheme } from '../theme';

import { AppText } from './AppText';
import { GlassPanel } from './GlassPanel';
import { Icon, type IconName } from './Icon';

type ToastKind = 'success' | 'error' | 'info';

const ICONS: Record<ToastKind, IconName> = {
  success: 'checkmark-circle-outline',
  error: 'alert-circle-outline',
  info: 'information-circle-outline',
};

export function showToast(kind: ToastKind, message: string): void {
  Toast.show({ type: kind, text1: message, visibilityTime: kind === 'error' ? 6000 : 4000 });
  AccessibilityInfo.announceForAccessibility(message);
}

function createToastRenderer(kind: ToastKind) {
  return function renderToast({ text1 }: ToastConfigParams<unknown>): ReactElement {
    return (
      <ToastCard>
        <Icon name={ICONS[kind]} color={kind} />
        <AppText variant="label" color="textPrimary" style={styles.message}>
          {text1}
        </AppText>
      </ToastCard>
    );
  };
}

const toastRenderers = {
  success: createToastRenderer('success'),
  error: createToastRenderer('error'),
  info: createToastRenderer('info'),
};

/** Opaque, since it appears over other text. */
function ToastCard({ children }: { children: ReactNode }): ReactElement {
  const backgroundColor = useTheme().colors.surfaceRaised;
  return (
    <GlassPanel style={[styles.toast, { backgroundColor }]} testID="toast">
      {children}
    </GlassPanel>
  );
}

export function ToastHost(): ReactElement {
  return <Toast config={toastRenderers} topOffset={useSafeAreaInsets().top + spacing.sm} />;
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.screen,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
  },
  message: { flexShrink: 1 },
});
