import type { TextStyle } from 'react-native';

import type { ColorName } from './palettes';

/** Cinzel and Playfair Display have Turkish letters but no Greek. */
export const fontFamilies = {
  inscription: 'Cinzel_500Medium',
  display: 'PlayfairDisplay_600SemiBold',
  prose: 'PlayfairDisplay_400Regular_Italic',
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

interface TextRole {
  style: TextStyle;
  color: ColorName;
  isUpperCase?: boolean;
}

function defineFont(
  family: keyof typeof fontFamilies,
  fontSize: number,
  lineHeight: number,
  extraStyle: TextStyle = {},
): TextStyle {
  return { fontFamily: fontFamilies[family], fontSize, lineHeight, ...extraStyle };
}

const lining: TextStyle = { fontVariant: ['lining-nums'] };
const tabular: TextStyle = { fontVariant: ['tabular-nums'] };

const roles = {
  inscription: {
    style: defineFont('inscription', 20, 26, { letterSpacing: 1.5 }),
    color: 'accent',
    isUpperCase: true,
  },
  inscriptionSmall: {
    style: defineFont('inscription', 12, 16, { letterSpacing: 2 }),
    color: 'accent',
    isUpperCase: true,
  },
  figure: { style: defineFont('display', 44, 52, lining), color: 'accentHighlight' },
  title: { style: defineFont('display', 30, 38, lining), color: 'textPrimary' },
  heading: { style: defineFont('display', 26, 32, lining), color: 'textPrimary' },
  subheading: { style: defineFont('display', 20, 26, lining), color: 'textPrimary' },
  prose: { style: defineFont('prose', 16, 24, lining), color: 'accentHighlight' },
  overline: {
    style: defineFont('bold', 11, 16, { letterSpacing: 2 }),
    color: 'accent',
    isUpperCase: true,
  },
  cardTitle: { style: defineFont('semibold', 17, 22), color: 'textPrimary' },
  rowTitle: { style: defineFont('semibold', 15, 20), color: 'textPrimary' },
  body: { style: defineFont('regular', 15, 22), color: 'textBody' },
  label: { style: defineFont('medium', 13, 18), color: 'textBody' },
  caption: { style: defineFont('regular', 12, 16), color: 'textSecondary' },
  micro: { style: defineFont('medium', 11, 14), color: 'textSecondary' },
  value: { style: defineFont('semibold', 15, 20, tabular), color: 'textPrimary' },
  valueLarge: { style: defineFont('semibold', 22, 28, tabular), color: 'textPrimary' },
  counter: { style: defineFont('semibold', 44, 52, tabular), color: 'textPrimary' },
} satisfies Record<string, TextRole>;

export type TextVariant = keyof typeof roles;

export const typography: Record<TextVariant, TextRole> = roles;
