import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import { useBackButton } from '../../components/useBackButton';
import { defineStyles, spacing } from '../../theme';

/** Fits the header and four rows of controls. */
const DEFAULT_HEIGHT = 340;

interface EditorSheetProps {
  title: string;
  /** Of the screen. A tall sheet keeps a text field at its top clear of the keyboard. */
  heightPercent?: number;
  children: ReactNode;
  onClose: () => void;
}

/** A modal sheet over its parent, which must fill the screen. */
export function EditorSheet({
  title,
  heightPercent,
  children,
  onClose,
}: EditorSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  useBackButton(true, onClose);

  return (
    <View style={StyleSheet.absoluteFill} role="dialog" aria-modal aria-label={title}>
      <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.scrim} />
      <Sheet
        snapPoints={[heightPercent === undefined ? DEFAULT_HEIGHT + bottom : `${heightPercent}%`]}
        topInset={top}
        enableDynamicSizing={false}
        enablePanDownToClose
        onClose={onClose}
      >
        <View style={styles.header}>
          <AppText variant="subheading" role="heading" style={styles.title}>
            {title}
          </AppText>
          <IconButton
            icon="close"
            accessibilityLabel={t('common.close')}
            onPress={onClose}
            testID="editor-sheet-close"
          />
        </View>
        <BottomSheetScrollView keyboardShouldPersistTaps="handled" indicatorStyle="black">
          <View style={[styles.content, { paddingBottom: bottom + spacing.xl }]}>{children}</View>
        </BottomSheetScrollView>
      </Sheet>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.screen },
  title: { flex: 1 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
}));
