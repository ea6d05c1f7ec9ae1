import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/ToastHost';
import { useLanguage } from '../../i18n';
import { getFileUri } from '../../services/files';
import { useServices, useStorage } from '../../state/servicesContext';
import { savePoster } from '../../storage/posterRepository';
import type { Poster } from '../../storage/schema/posters';

import { PosterArtwork } from './PosterArtwork';
import { areDraftsEqual, type PosterDraft, toDraft } from './posterDraft';
import type { PosterSubject } from './posterSubject';
import { useStoryCapture } from './useStoryCapture';

export type PosterAction = 'save' | 'share' | 'send';

const ZENITH = { azimuthDeg: 0, altitudeDeg: 90 };

interface PosterExport {
  captureStage: ReactElement | null;
  /** The latest stored version of this poster. */
  storedPoster: Poster | undefined;
  runningAction: PosterAction | null;
  problem: 'denied' | 'failed' | null;
  runAction: (action: PosterAction) => Promise<void>;
}

/** Each action first stores the poster. An edit replaces the stored version unless that was sent. */
export function usePosterExport(
  subject: PosterSubject,
  draft: PosterDraft,
  initialPoster?: Poster,
): PosterExport {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const { clock, files, photoLibrary, shareSheet, system } = useServices();
  const storage = useStorage();
  const { captureStage, captureStory } = useStoryCapture();
  const [storedPoster, setStoredPoster] = useState(initialPoster);
  const [runningAction, setRunningAction] = useState<PosterAction | null>(null);
  const [problem, setProblem] = useState<PosterExport['problem']>(null);

  async function storePoster(): Promise<Poster> {
    const isCurrent =
      storedPoster?.language === language && areDraftsEqual(toDraft(storedPoster), draft);
    if (isCurrent && (await files.documents.findUri(storedPoster.imagePath))) return storedPoster;

    const imageUri = await captureStory((storyProps) => (
      <PosterArtwork subject={subject} draft={draft} {...storyProps} />
    ));
    const { objectId, savedNightId, timeMs, isTimeKnown, timeZone, town, view } = subject;
    const fields = {
      ...draft,
      ...(view ?? ZENITH),
      id: system.createUuid(),
      title: draft.title.trim(),
      userName: draft.userName.trim() || null,
      objectId,
      savedNightId,
      language,
      timeMs,
      isTimeKnown,
      timeZone,
      townId: town.id,
      townName: town.name,
      createdAtMs: clock.getTimeMs(),
    };
    const poster = await savePoster(storage, files.documents, fields, imageUri, storedPoster);
    setStoredPoster(poster);
    return poster;
  }

  async function deliverPoster(action: PosterAction, poster: Poster): Promise<void> {
    if (action === 'send') return navigation.navigate('SendSky', { posterId: poster.id });
    const uri = await getFileUri(files.documents, poster.imagePath);
    if (action === 'share') return shareSheet.shareFile(uri, 'image/jpeg');
    if ((await photoLibrary.saveImage(uri)) === 'denied') return setProblem('denied');
    showToast('success', t('poster.saved'));
  }

  async function runAction(action: PosterAction): Promise<void> {
    setRunningAction(action);
    setProblem(null);
    try {
      await deliverPoster(action, await storePoster());
    } catch {
      setProblem('failed');
    } finally {
      setRunningAction(null);
    }
  }

  return { captureStage, storedPoster, runningAction, problem, runAction };
}
