import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { defineStyles, radii, spacing } from '../theme';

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

export function ConfirmationHost(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const pending = useConfirmationStore((state) => state.pending);
  useBackButton(pending !== null, () => settleConfirmation(false));
  if (!pending) return null;

  return (
    <View style={styles.scrim} role="alertdialog" aria-modal aria-label={pending.title}>
      <View style={styles.dialog}>
        <AppText variant="subheading" role="heading">
          {pending.title}
        </AppText>
        <AppText>{pending.message}</AppText>
        <View style={styles.buttons}>
          <Button
            label={pending.confirmLabel}
            variant={pending.isDestructive ? 'destructive' : 'primary'}
            onPress={() => settleConfirmation(true)}
            testID="confirm-button"
          />
          <Button
            label={pending.cancelLabel ?? t('common.cancel')}
            variant="text"
            onPress={() => settleConfirmation(false)}
            testID="cancel-button"
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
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
