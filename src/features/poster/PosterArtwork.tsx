import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProvenanceMark } from '../../components/ProvenanceMark';
import { useLanguage } from '../../i18n';
import { formatDate } from '../../text/formatDateTime';
import { applyOpacity, useTheme } from '../../theme';
import { keepsakeColors } from '../../theme/keepsakeColors';
import { SkyChart, SkyPicture } from '../pictures';

import { AppMention, StoryFrame } from './StoryFrame';
import { StoryText } from './StoryText';
import type { PosterDraft } from './posterDraft';
import { getSelectedFact, type PosterSubject } from './posterSubject';
import {
  layOutFact,
  selectTitleSize,
  STORY_HEIGHT,
  STORY_PIXEL_SIZE,
  STORY_WIDTH,
  type StoryProps,
} from './storyLayout';

const CHART_SIZE = 322;
const OBJECT_CENTER_Y = 240;

interface PosterArtworkProps extends StoryProps {
  subject: PosterSubject;
  draft: PosterDraft;
}

export function PosterArtwork({
  subject,
  draft,
  scale,
  onReady,
  onError,
}: PosterArtworkProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { colors, adaptColor } = useTheme();
  const { town, timeMs, timeZone, view } = subject;
  const fact = getSelectedFact(subject, draft);
  const factLayout = layOutFact(fact.text[language]);
  const title = draft.title.trim();
  const userName = draft.userName.trim();
  const shade = adaptColor(keepsakeColors.posterShade);
  const pictureProps = {
    timeMs,
    observer: town,
    pixelRatio: STORY_PIXEL_SIZE.width / STORY_WIDTH,
    onReady,
    onError,
  };
  const rule = (
    <View
      style={{ width: 48 * scale, height: 0.67 * scale, backgroundColor: colors.borderAccent }}
    />
  );

  const backdrop = view && (
    <View style={StyleSheet.absoluteFill}>
      <ScaledPicture width={STORY_WIDTH} height={STORY_HEIGHT} scale={scale}>
        <SkyPicture
          {...pictureProps}
          view={{ ...view, zoom: 1 }}
          objectId={subject.objectId ?? undefined}
          width={STORY_WIDTH}
          height={STORY_HEIGHT}
          centerY={OBJECT_CENTER_Y}
        />
      </ScaledPicture>
      <LinearGradient
        colors={[applyOpacity(shade, 0), applyOpacity(shade, 0.82), applyOpacity(shade, 0.96)]}
        locations={[0.5, 0.72, 1]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );

  return (
    <StoryFrame scale={scale} backdrop={backdrop}>
      {!view && (
        <View style={{ marginTop: 12 * scale }}>
          <ScaledPicture width={CHART_SIZE} height={CHART_SIZE} scale={scale}>
            <SkyChart {...pictureProps} size={CHART_SIZE} showsCompass />
          </ScaledPicture>
        </View>
      )}
      <View
        style={[styles.caption, { justifyContent: view ? 'flex-end' : 'center', gap: 6 * scale }]}
      >
        <StoryText
          scale={scale}
          variant="inscription"
          fontSize={selectTitleSize(title)}
          tracking={0.08}
          color={view ? 'accent' : 'accentHighlight'}
        >
          {title}
        </StoryText>
        <StoryText
          scale={scale}
          variant="overline"
          fontSize={9.5}
          tracking={0.18}
          color={view ? 'textBody' : 'accent'}
        >
          {`${town.name} · ${formatDate(timeMs, timeZone, language, 'long')}`}
        </StoryText>
        <View style={[styles.divider, { gap: 6 * scale, height: 12 * scale }]}>
          {rule}
          {fact.provenance && <ProvenanceMark provenance={fact.provenance} size={12 * scale} />}
          {fact.provenance && rule}
        </View>
        <View style={{ width: factLayout.width * scale }}>
          <StoryText scale={scale} variant="prose" fontSize={factLayout.fontSize}>
            {fact.text[language]}
          </StoryText>
        </View>
        {userName !== '' && (
          <StoryText
            scale={scale}
            variant="prose"
            fontSize={12}
            color="accent"
            testID="poster-user-name"
          >
            {t('poster.from', { name: userName })}
          </StoryText>
        )}
      </View>
      <View style={{ alignItems: 'center', gap: 4 * scale, marginTop: (view ? 16 : 4) * scale }}>
        {draft.showAppMention && <AppMention scale={scale} />}
        <StoryText scale={scale} variant="caption" fontSize={6} color="textCaption">
          {[
            fact.source.title,
            !subject.isTimeKnown && t('poster.timeUnknown'),
            t('poster.imageCredit'),
          ]
            .filter(Boolean)
            .join(' · ')}
        </StoryText>
      </View>
    </StoryFrame>
  );
}

interface ScaledPictureProps {
  width: number;
  height: number;
  scale: number;
  children: ReactNode;
}

/** Lays a picture out in canvas units, so that the preview and the export share one rendering. */
function ScaledPicture({ width, height, scale, children }: ScaledPictureProps): ReactElement {
  return (
    <View style={{ width: width * scale, height: height * scale }}>
      <View
        style={{
          position: 'absolute',
          width,
          height,
          transformOrigin: 'top left',
          transform: [{ scale }],
        }}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flex: 1, alignSelf: 'stretch', alignItems: 'center' },
  divider: { flexDirection: 'row', alignItems: 'center' },
});
