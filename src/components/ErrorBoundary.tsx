import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSkyStore } from '../state/skyStore';
import { spacing } from '../theme';

import { ScreenBackground } from './ScreenBackground';
import { StateCard } from './StateCard';

/** Replaces a tree that threw while rendering with a screen that can mount it again. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  private retry = (): void => {
    // A selection or moment that caused the error would cause it again.
    useSkyStore.setState(useSkyStore.getInitialState());
    this.setState({ hasError: false });
  };

  override render(): ReactNode {
    return this.state.hasError ? <CrashNotice onRetry={this.retry} /> : this.props.children;
  }
}

interface CrashNoticeProps {
  message?: string;
  onRetry: () => void;
}

export function CrashNotice({ message, onRetry }: CrashNoticeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.screen} testID="crash-notice">
      <ScreenBackground />
      <StateCard
        isError
        drawing="cloudy-night-outline"
        overline={t('common.crash.overline')}
        message={message ?? t('common.crash.message')}
        action={{ label: t('common.tryAgain'), icon: 'refresh', onPress: onRetry }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', padding: spacing.screen },
});
