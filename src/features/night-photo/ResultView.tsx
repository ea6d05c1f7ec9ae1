import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { requestConfirmation } from '../../components/ConfirmationHost';
import { showToast } from '../../components/ToastHost';
import { useServices } from '../../state/servicesContext';
import { spacing } from '../../theme';

import { Comparison } from './Comparison';
import { FittedBox } from './FittedBox';
import type { NightPhoto } from './stacking/takeNightPhoto';

export function ResultView({
  photo,
  onRetake,
}: {
  photo: NightPhoto;
  onRetake: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { photoLibrary, shareSheet, system } = useServices();
  const navigation = useNavigation();
  const [saveStatus, setSaveStatus] = useState<'unsaved' | 'saving' | 'saved'>('unsaved');
  const isSaved = saveStatus === 'saved';

  // The share sheet does not report whether a share was completed, so only a save keeps the photo.
  async function confirmDiscard(discardPhoto: () => void): Promise<void> {
    const canDiscard =
      isSaved ||
      (await requestConfirmation({
        title: t('nightPhoto.discard.title'),
        message: t('nightPhoto.discard.message'),
        confirmLabel: t('nightPhoto.discard.confirm'),
        isDestructive: true,
      }));
    if (canDiscard) discardPhoto();
  }
  usePreventRemove(
    !isSaved,
    ({ data }) => void confirmDiscard(() => navigation.dispatch(data.action)),
  );

  async function offerSettings(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('nightPhoto.photosDenied.title'),
      message: t('nightPhoto.photosDenied.message'),
      confirmLabel: t('common.openSettings'),
    });
    if (isConfirmed) await system.openSettings();
  }

  async function savePhoto(): Promise<void> {
    setSaveStatus('saving');
    const outcome = await photoLibrary.saveImage(photo.stackedUri).catch(() => 'failed');
    setSaveStatus(outcome === 'saved' ? 'saved' : 'unsaved');
    if (outcome === 'saved') showToast('success', t('nightPhoto.result.savedMessage'));
    else if (outcome === 'denied') await offerSettings();
    else showToast('error', t('common.saveFailed'));
  }

  function sharePhoto(): void {
    shareSheet
      .shareFile(photo.stackedUri, 'image/jpeg')
      .catch(() => showToast('error', t('nightPhoto.result.shareFailed')));
  }

  return (
    <>
      <FittedBox
        aspectRatio={photo.width / photo.height}
        renderContent={(width) => <Comparison photo={photo} width={width} />}
      />
      <View style={styles.summary} testID="night-photo-result">
        <AppText variant="heading" isCentered role="heading">
          {t('nightPhoto.result.title', { count: photo.stackedCount })}
        </AppText>
        <AppText variant="label" color="textSecondary" isCentered>
          {photo.droppedCount > 0 && `${t('nightPhoto.dropped', { count: photo.droppedCount })} · `}
          {t('nightPhoto.result.noLocation')}
        </AppText>
      </View>
      <View>
        <View style={styles.buttons}>
          <Button
            icon={isSaved ? 'checkmark' : 'download-outline'}
            label={t(isSaved ? 'nightPhoto.result.saved' : 'common.save')}
            isBusy={saveStatus === 'saving'}
            isDisabled={isSaved}
            onPress={() => void savePhoto()}
            style={styles.button}
            testID="night-photo-save"
          />
          <Button
            variant="secondary"
            icon="share-outline"
            label={t('common.share')}
            onPress={sharePhoto}
            style={styles.button}
            testID="night-photo-share"
          />
        </View>
        <Button
          variant="text"
          label={t('nightPhoto.result.retake')}
          onPress={() => void confirmDiscard(onRetake)}
          testID="night-photo-retake"
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  buttons: { flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.xs },
  button: { flex: 1 },
});
