import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BrandMark } from '../../components/BrandMark';
import { useServices } from '../../state/servicesContext';
import { useTheme } from '../../theme';
import { keepsakeColors } from '../../theme/keepsakeColors';

import { StoryText } from './StoryText';
import { STORY_HEIGHT, STORY_WIDTH } from './storyLayout';

interface StoryFrameProps {
  scale: number;
  /** Fills the canvas behind the gold rule. */
  backdrop?: ReactNode;
  children: ReactNode;
}

/** The 9:16 canvas of a picture to share: night gradient, gold rule and one centred column. */
export function StoryFrame({ scale, backdrop, children }: StoryFrameProps): ReactElement {
  const { colors, adaptColor } = useTheme();
  const shade = adaptColor(keepsakeColors.posterShade);

  return (
    <LinearGradient
      colors={[colors.background, adaptColor(keepsakeColors.posterGlow), shade]}
      locations={[0, 0.42, 1]}
      style={{ width: STORY_WIDTH * scale, height: STORY_HEIGHT * scale, overflow: 'hidden' }}
    >
      {backdrop}
      <View
        style={{
          flex: 1,
          alignItems: 'center',
          margin: 12 * scale,
          paddingHorizontal: 16 * scale,
          paddingVertical: 10 * scale,
          borderRadius: 6 * scale,
          borderWidth: 0.67 * scale,
          borderColor: colors.borderAccent,
        }}
      >
        {children}
      </View>
    </LinearGradient>
  );
}

/** The app's name and where to get it. */
export function AppMention({ scale }: { scale: number }): ReactElement {
  const { t } = useTranslation();
  const { storeUrl } = useServices().system;

  return (
    <View style={{ alignItems: 'center' }} testID="app-mention">
      <View style={{ flexDirection: 'row', alignItems: 'center', gap: 5 * scale }}>
        <BrandMark size={15 * scale} />
        <StoryText scale={scale} variant="inscription" fontSize={10.5} tracking={0.16}>
          STARTHREAD
        </StoryText>
      </View>
      <StoryText scale={scale} variant="caption" fontSize={8}>
        {storeUrl === null
          ? t('poster.findInStore')
          : t('poster.findAt', { address: storeUrl.replace(/^https?:\/\//, '') })}
      </StoryText>
    </View>
  );
}
