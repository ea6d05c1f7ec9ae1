import { Children, type ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { useLanguage } from '../i18n';
import { replaceColorEmoji } from '../text/colorEmoji';
import { toUpperCase } from '../text/language';
import { type ColorName, type TextVariant, typography, useTheme } from '../theme';

export const MAX_FONT_SCALE = 1.6;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color,
  isCentered,
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors, isNightVision } = useTheme();
  const language = useLanguage();
  const role = typography[variant];

  function adaptText(text: string): string {
    // `textTransform` follows the phone's locale rather than the app's language.
    const casedText = role.isUpperCase ? toUpperCase(text, language) : text;
    return isNightVision ? replaceColorEmoji(casedText) : casedText;
  }

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        role.style,
        { color: colors[color ?? role.color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    >
      {Children.map(children, (child) => (typeof child === 'string' ? adaptText(child) : child))}
    </Text>
  );
}
