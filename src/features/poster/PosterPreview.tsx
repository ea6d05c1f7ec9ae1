import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useLanguage } from '../../i18n';
import { defineStyles, radii, spacing } from '../../theme';

import { PosterArtwork } from './PosterArtwork';
import type { PosterDraft } from './posterDraft';
import { getSelectedFact, type PosterSubject } from './posterSubject';
import { STORY_HEIGHT, STORY_WIDTH } from './storyLayout';

/** The preview's height as a share of the window's. */
const HEIGHT_SHARES = { normal: 0.47, enlarged: 0.74 };

interface PosterPreviewProps {
  subject: PosterSubject;
  draft: PosterDraft;
}

/** The poster above its fields. A tap enlarges it, so that its small print can be read. */
export function PosterPreview({ subject, draft }: PosterPreviewProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const scale = Math.min(
    (height * HEIGHT_SHARES[isEnlarged ? 'enlarged' : 'normal']) / STORY_HEIGHT,
    (width - 2 * spacing.screen) / STORY_WIDTH,
  );

  return (
    <Touchable
      accessibilityLabel={t('poster.preview', {
        title: draft.title,
        fact: getSelectedFact(subject, draft).text[language],
      })}
      aria-expanded={isEnlarged}
      onPress={() => setIsEnlarged(!isEnlarged)}
      style={styles.frame}
      testID="poster-preview"
    >
      <PosterArtwork subject={subject} draft={draft} scale={scale} />
      <View style={styles.badge}>
        <Icon name={isEnlarged ? 'contract-outline' : 'expand-outline'} size={16} />
      </View>
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  frame: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.borderSubtle,
  },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: spacing.xs + 2,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.borderSubtle,
    backgroundColor: colors.surface,
  },
}));
