// Builds the fonts of the shared web pages: the app's typefaces, reduced to Latin script, as WOFF2.
import { copyFile, mkdir, readFile, writeFile } from 'node:fs/promises';

import subsetFont from 'subset-font';

import { resolveOutputFile } from './sourcePackages';

const FONT_FILES = {
  cinzel: ['500Medium/Cinzel_500Medium'],
  inter: ['400Regular/Inter_400Regular', '600SemiBold/Inter_600SemiBold'],
  'playfair-display': [
    '600SemiBold/PlayfairDisplay_600SemiBold',
    '400Regular_Italic/PlayfairDisplay_400Regular_Italic',
  ],
};

/** Latin through Extended-B, Greek for star designations, Vietnamese, punctuation and the minus sign. */
const CODE_POINT_RANGES = [
  [0x20, 0x24f],
  [0x3b1, 0x3c9],
  [0x1e00, 0x1eff],
  [0x2010, 0x2033],
  [0x2212, 0x2212],
] as const;

async function buildPageFonts(): Promise<void> {
  const characters = CODE_POINT_RANGES.map(([first, last]) =>
    String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, index) => first + index)),
  ).join('');
  await mkdir(resolveOutputFile('pages/fonts'), { recursive: true });

  for (const [family, files] of Object.entries(FONT_FILES)) {
    const resolveFontFile = (file: string) =>
      require.resolve(`@expo-google-fonts/${family}/${file}`);
    await copyFile(
      resolveFontFile('LICENSE_FONT'),
      resolveOutputFile(`pages/fonts/${family}-license.txt`),
    );
    for (const file of files) {
      const font = await subsetFont(await readFile(resolveFontFile(`${file}.ttf`)), characters, {
        targetFormat: 'woff2',
      });
      await writeFile(resolveOutputFile(`pages/fonts/${file.split('/')[1]}.woff2`), font);
    }
  }
}

void buildPageFonts();
