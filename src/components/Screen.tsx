import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme';

import { FormScrollView } from './FormScrollView';
import { ScreenBackground } from './ScreenBackground';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useBottomInset } from './useBottomInset';

interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** False when the children bring their own list; they then get no padding. */
  isScrollable?: boolean;
  /** A picture drawn behind the header and content. */
  backdrop?: ReactNode;
  /** Stays above the keyboard and the home bar. */
  footer?: ReactNode;
  testID?: string;
}

/** The frame of a screen: background, header, one scrolling column and an optional footer. */
export function Screen({
  children,
  isScrollable = true,
  backdrop,
  footer,
  testID,
  ...headerProps
}: ScreenProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();

  return (
    <View style={styles.fill} testID={testID}>
      <ScreenBackground />
      {backdrop}
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: top }]}>
        <ScreenHeader {...headerProps} />
        {isScrollable ? (
          <FormScrollView
            contentContainerStyle={[
              styles.content,
              { paddingBottom: spacing.xl + (footer ? 0 : bottomInset) },
            ]}
          >
            {children}
          </FormScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && (
          <View style={[styles.footer, { paddingBottom: Math.max(bottomInset, spacing.lg) }]}>
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingTop: spacing.md },
});
