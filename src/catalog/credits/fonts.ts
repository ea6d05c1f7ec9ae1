import type { Credit } from './credit';

function createFontCredit(name: string, author: string, license: string, url: string): Credit {
  return { kind: 'font', subject: { en: name, tr: name }, author, license, url };
}

const OPEN_FONT_LICENSE = 'SIL Open Font License 1.1';

export const FONT_CREDITS: readonly Credit[] = [
  createFontCredit(
    'Cinzel',
    'The Cinzel Project Authors (Natanael Gama)',
    OPEN_FONT_LICENSE,
    'https://github.com/NDISCOVER/Cinzel',
  ),
  createFontCredit(
    'Inter',
    'The Inter Project Authors (Rasmus Andersson)',
    OPEN_FONT_LICENSE,
    'https://github.com/rsms/inter',
  ),
  createFontCredit(
    'Playfair Display',
    'The Playfair Display Project Authors (Claus Eggers Sørensen)',
    OPEN_FONT_LICENSE,
    'https://github.com/clauseggers/Playfair-Display',
  ),
  createFontCredit('Ionicons', 'Ionic', 'MIT', 'https://ionic.io/ionicons'),
];
