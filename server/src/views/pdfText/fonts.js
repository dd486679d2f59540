import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { memoize } from 'es-toolkit';
import { openSync as openFontFile } from 'fontkit';

const { resolve: resolvePackagePath } = createRequire(import.meta.url);

/** Documents share the parsed font, because parsing it takes longer than drawing a page. */
function defineAssetFont(fileNameByWeight) {
  return memoize((weight) => {
    const url = new URL(`../../../assets/fonts/${fileNameByWeight[weight]}`, import.meta.url);
    return openFontFile(fileURLToPath(url));
  });
}

/** These packages ship their files in fonts/, beside the dist/ of their entry point. */
function defineCjkFont(packageName, familyName) {
  return (weight) => {
    const fileName = `${familyName}-${weight === 'regular' ? 'Regular' : 'Medium'}.otf`;
    return join(resolvePackagePath(packageName), '../../fonts', fileName);
  };
}

function defineScriptFont(subset, pattern, { isRightToLeft = false } = {}) {
  const family = `noto-sans-${subset}`;
  return {
    pattern,
    isRightToLeft,
    getSource: (weight) =>
      resolvePackagePath(
        `@fontsource/${family}/files/${family}-${subset}-${weight === 'regular' ? 400 : 600}-normal.woff`,
      ),
  };
}

/** Inter covers Latin, Greek and Cyrillic. */
export const DEFAULT_FONT = {
  isRightToLeft: false,
  getSource: defineAssetFont({ regular: 'Inter-Regular.ttf', semiBold: 'Inter-SemiBold.ttf' }),
};

// PDFKit reads a file only when a document uses it, and embeds only the glyphs that it prints.
const SCRIPT_FONTS = [
  {
    pattern: /^\p{Script=Hangul}/u,
    isRightToLeft: false,
    getSource: defineCjkFont('@embedpdf/fonts-kr', 'NotoSansKR'),
  },
  {
    // The ranges hold CJK punctuation, kana, and full-width and half-width forms.
    pattern: /^[\p{Script=Han}\u3000-\u33ff\uff00-\uffef]/u,
    isRightToLeft: false,
    getSource: defineCjkFont('@embedpdf/fonts-sc', 'NotoSansHans'),
  },
  defineScriptFont('arabic', /^\p{Script_Extensions=Arabic}/u, { isRightToLeft: true }),
  defineScriptFont('hebrew', /^\p{Script=Hebrew}/u, { isRightToLeft: true }),
  defineScriptFont('devanagari', /^\p{Script_Extensions=Devanagari}/u),
  defineScriptFont('bengali', /^\p{Script=Bengali}/u),
  defineScriptFont('tamil', /^\p{Script=Tamil}/u),
  defineScriptFont('thai', /^\p{Script=Thai}/u),
];

export function selectFont(grapheme) {
  return SCRIPT_FONTS.find(({ pattern }) => pattern.test(grapheme)) ?? DEFAULT_FONT;
}
