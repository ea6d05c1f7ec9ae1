import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { StyleSheet } from 'react-native';

import { convertToRed } from './color';
import { defaultPalette, nightPalette, type Palette } from './palettes';

interface Theme {
  colors: Palette;
  isNightVision: boolean;
  /** Passes an illustration's `#RRGGBB` colour through, or turns it red in night vision. */
  adaptColor: (hexColor: string) => string;
}

const defaultTheme: Theme = {
  colors: defaultPalette,
  isNightVision: false,
  adaptColor: (hexColor) => hexColor,
};

const nightTheme: Theme = { colors: nightPalette, isNightVision: true, adaptColor: convertToRed };

const ThemeContext = createContext(defaultTheme);

interface ThemeProviderProps {
  isNightVision: boolean;
  children: ReactNode;
}

export function ThemeProvider({ isNightVision, children }: ThemeProviderProps): ReactElement {
  return <ThemeContext value={isNightVision ? nightTheme : defaultTheme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds a style sheet for each palette, and returns the hook that selects the current one. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Palette) => Styles,
): () => Styles {
  const defaultStyles = StyleSheet.create(createStyles(defaultPalette));
  const nightStyles = StyleSheet.create(createStyles(nightPalette));
  return function useStyles() {
    return useTheme().isNightVision ? nightStyles : defaultStyles;
  };
}
