import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { create } from 'zustand';

import { defineStyles, durations, radii, spacing } from '../theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { useBackButton } from './useBackButton';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

const useConfirmationStore = create<{
  pending: (Confirmation & { resolve: (isConfirmed: boolean) => void }) | null;
}>(() => ({ pending: null }));

/** Asks a yes-or-no question in the app's own dialog; a system alert cannot be tinted red. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  settleConfirmation(false);
  Keyboard.dismiss();
  return new Promise((resolve) =>
    useConfirmationStore.setState({ pending: { ...confirmation, resolve } }),
  );
}

function settleConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().pending?.resolve(isConfirmed);
  useConfirmationStore.setState({ pending: null });
}

/** Shows the pending confirmation over `children`. */
export function ConfirmationHost({ children }: { children?: ReactNode }): ReactElement {
  const styles = useStyles();
  const pending = useConfirmationStore((state) => state.pending);
  useBackButton(pending !== null, () => settleConfirmation(false));

  return (
    <>
      {/* TalkBack ignores `aria-modal`. View flattening would re-parent the GL view at each change. */}
      <View style={styles.content} aria-hidden={pending !== null} collapsable={false}>
        {children}
      </View>
      {pending && <ConfirmationDialog {...pending} />}
    </>
  );
}

function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
}: Confirmation): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.scrim} role="alertdialog" aria-modal aria-label={title}>
      <Animated.View entering={FadeIn.duration(durations.fadeMs)} style={styles.dialog}>
        <AppText variant="subheading" role="heading">
          {title}
        </AppText>
        <AppText>{message}</AppText>
        <View style={styles.buttons}>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={() => settleConfirmation(true)}
            testID="confirm-button"
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="text"
            onPress={() => settleConfirmation(false)}
            testID="cancel-button"
          />
        </View>
      </Animated.View>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  content: { flex: 1 },
  scrim: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    padding: spacing.xxl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    gap: spacing.sm,
    padding: spacing.xl,
    paddingBottom: spacing.sm,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.borderAccent,
    backgroundColor: colors.surfaceRaised,
  },
  buttons: { gap: spacing.xs, marginTop: spacing.md },
}));
