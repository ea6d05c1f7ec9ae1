import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { LoadingState, StateCard } from '../../components/StateCard';
import { useBottomInset } from '../../components/useBottomInset';
import { useServices } from '../../state/servicesContext';
import { spacing } from '../../theme';

import { CaptureView } from './CaptureView';
import { FailureDrawing } from './FailureDrawing';
import { ResultView } from './ResultView';
import { useCameraPermission } from './useCameraPermission';
import { useNightPhoto } from './useNightPhoto';

export function NightPhotoView(): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();
  const bottomInset = useBottomInset();
  const [permission, requestPermission] = useCameraPermission();
  const controls = useNightPhoto();
  const { state } = controls;

  function renderContent(): ReactElement {
    if (permission === 'pending') return <LoadingState />;
    if (permission === 'denied') {
      return (
        <>
          <StateCard
            drawing="camera-outline"
            overline={t('nightPhoto.denied.overline')}
            message={t('nightPhoto.denied.message')}
            action={{ label: t('common.openSettings'), onPress: () => void system.openSettings() }}
            testID="night-photo-denied"
          />
          <Button
            variant="text"
            icon="refresh"
            label={t('common.tryAgain')}
            onPress={requestPermission}
            testID="night-photo-retry"
          />
        </>
      );
    }
    if (state.status === 'failed') {
      return (
        <StateCard
          isError
          drawing={<FailureDrawing failure={state.failure} />}
          overline={t(`nightPhoto.failures.${state.failure}.overline`)}
          message={t(`nightPhoto.failures.${state.failure}.message`)}
          action={{
            label: t('common.tryAgain'),
            icon: 'refresh',
            onPress: controls.reset,
            testID: 'night-photo-retry',
          }}
          testID={`night-photo-${state.failure}`}
        />
      );
    }
    if (state.status === 'finished')
      return <ResultView photo={state.photo} onRetake={controls.reset} />;
    return <CaptureView controls={controls} />;
  }

  return (
    <Screen
      isScrollable={false}
      overline={t('nightPhoto.title')}
      dismissButton="close"
      testID="night-photo"
    >
      <View style={[styles.column, { paddingBottom: Math.max(bottomInset, spacing.md) }]}>
        {renderContent()}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, justifyContent: 'center', gap: spacing.md, paddingHorizontal: spacing.screen },
});
