import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { StateCard } from '../../components/StateCard';
import { showToast } from '../../components/ToastHost';
import { useDiscardConfirmation } from '../../components/useDiscardConfirmation';
import { useRecordDeletion } from '../../components/useRecordDeletion';
import { useServices, useStorage } from '../../state/servicesContext';
import { deletePoster } from '../../storage/posterRepository';
import type { Poster } from '../../storage/schema/posters';

import { PosterActions } from './PosterActions';
import { PosterFields } from './PosterFields';
import { PosterPreview } from './PosterPreview';
import { areDraftsEqual, isDraftValid, type PosterDraft, toDraft } from './posterDraft';
import { createPosterSubject, type PosterMoment, type PosterSubject } from './posterSubject';
import { usePosterExport } from './usePosterExport';

interface PosterComposerProps {
  moment: PosterMoment;
  defaultTitle: string;
  /** The stored poster that is being edited. */
  poster?: Poster;
}

export function PosterComposer({ moment, ...formProps }: PosterComposerProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const [subject] = useState(() => createPosterSubject(moment, clock.getTimeMs()));
  if (subject) return <PosterForm subject={subject} {...formProps} />;

  return (
    <Screen dismissButton="close">
      <StateCard
        isError
        drawing="location-outline"
        overline={t('poster.overline')}
        message={t('poster.problems.unknownTown')}
      />
    </Screen>
  );
}

type PosterFormProps = Omit<PosterComposerProps, 'moment'> & { subject: PosterSubject };

function PosterForm({ subject, defaultTitle, poster }: PosterFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { files } = useServices();
  const storage = useStorage();
  const confirmDeletion = useRecordDeletion();

  const [initialDraft] = useState<PosterDraft>(
    poster
      ? toDraft(poster)
      : { title: defaultTitle, factId: subject.facts[0].id, userName: '', showAppMention: true },
  );
  const [draft, setDraft] = useState(initialDraft);
  const { captureStage, storedPoster, runningAction, problem, runAction } = usePosterExport(
    subject,
    draft,
    poster,
  );
  const allowLeaving = useDiscardConfirmation(
    !areDraftsEqual(draft, storedPoster ? toDraft(storedPoster) : initialDraft),
  );

  function requestDeletion(deletedPoster: Poster): void {
    confirmDeletion({
      title: t('poster.deletion.title'),
      message: t('poster.deletion.message'),
      async deleteRecord() {
        const outcome = await deletePoster(storage, files.documents, deletedPoster);
        if (outcome === 'referenced') return showToast('info', t('poster.deletion.referenced'));
        allowLeaving();
        navigation.goBack();
      },
    });
  }

  return (
    <View style={styles.fill}>
      {captureStage}
      <Screen
        dismissButton="close"
        overline={t('poster.overline')}
        actions={
          storedPoster && (
            <IconButton
              icon="trash-outline"
              accessibilityLabel={t('common.delete')}
              isDisabled={runningAction !== null}
              onPress={() => requestDeletion(storedPoster)}
              testID="poster-delete"
            />
          )
        }
        footer={
          <PosterActions
            isDisabled={!isDraftValid(draft)}
            runningAction={runningAction}
            problem={problem}
            onRun={(action) => void runAction(action)}
          />
        }
        testID="poster-composer"
      >
        <PosterPreview subject={subject} draft={draft} />
        {subject.isObjectBelowHorizon && (
          <AppText variant="caption" isCentered>
            {t('poster.belowHorizon')}
          </AppText>
        )}
        <PosterFields
          subject={subject}
          draft={draft}
          onChange={(patch) => setDraft((current) => ({ ...current, ...patch }))}
        />
        <AppText variant="caption" isCentered>
          {t('poster.privacy')}
        </AppText>
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
