import type { ReactElement, ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import type { ColorName, TextVariant } from '../../theme';

interface StoryTextProps {
  scale: number;
  variant: TextVariant;
  /** In canvas units. */
  fontSize: number;
  /** As a share of `fontSize`. */
  tracking?: number;
  color?: ColorName;
  children: ReactNode;
  testID?: string;
}

/** Centred text of a story picture. It is part of an image, so the phone's text size is ignored. */
export function StoryText({
  scale,
  fontSize,
  tracking = 0,
  ...textProps
}: StoryTextProps): ReactElement {
  const size = fontSize * scale;
  return (
    <AppText
      allowFontScaling={false}
      isCentered
      style={{
        maxWidth: '100%',
        flexShrink: 1,
        fontSize: size,
        lineHeight: size * 1.36,
        letterSpacing: size * tracking,
      }}
      {...textProps}
    />
  );
}
