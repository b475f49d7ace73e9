import { readFileSync } from 'node:fs';
import { create } from 'fontkit';
import type { Font } from 'fontkit';
import { transliterate } from 'transliteration';
import { memoizeByKey } from '../../../../domain/memoize';

export type FontWeight = '400Regular' | '600SemiBold';

/** A part of a text that one font covers. */
export interface TextRun {
  text: string;
  font: Font;
}

const FONT_FAMILIES = {
  latin: { packageName: 'inter', filePrefix: 'Inter' },
  zh: { packageName: 'noto-sans-sc', filePrefix: 'NotoSansSC' },
  ja: { packageName: 'noto-sans-jp', filePrefix: 'NotoSansJP' },
  ko: { packageName: 'noto-sans-kr', filePrefix: 'NotoSansKR' },
};

type FontFamily = keyof typeof FONT_FAMILIES;

/** The currency signs that no font has. */
const CURRENCY_SIGN_NAMES = {
  '৳': 'Tk',
  '֏': 'AMD',
  '៛': 'KHR',
  '؋': 'AFN',
  '﷼': 'Rial',
  '⃀': 'KGS',
};

const KANA_PATTERN = /[\p{Script=Hiragana}\p{Script=Katakana}]/u;
const HANGUL_PATTERN = /\p{Script=Hangul}/u;
const ALPHANUMERIC_PATTERN = /[\p{L}\p{N}]/u;
const INVISIBLE_PATTERN = /[\p{Cc}\p{Default_Ignorable_Code_Point}]/gu;

/** A CJK font is up to 10 MB, so a file is opened only when a character needs it. */
const openFont = memoizeByKey(
  (modulePath: string) => create(readFileSync(require.resolve(modulePath))) as Font,
);

/** Splits `text` by the first font that has each character, and substitutes the other characters. */
export function splitIntoRuns(text: string, weight: FontWeight, locale: string): TextRun[] {
  const visibleText = normalizeCharacters(text);
  const families = listFontFamilies(visibleText, locale);
  const runs: TextRun[] = [];
  for (const character of visibleText) {
    const family = findFontFamily(character, families, weight);
    const font = getFont(family ?? 'latin', weight);
    const drawnText = family ? character : getAsciiSubstitute(character);
    const lastRun = runs.at(-1);
    if (lastRun?.font === font) lastRun.text += drawnText;
    else runs.push({ text: drawnText, font });
  }
  return runs;
}

/** Returns whether the fonts have every character of `text`. */
export function isTextCovered(text: string): boolean {
  const families = listFontFamilies(text, '');
  return [...normalizeCharacters(text)].every((character) =>
    findFontFamily(character, families, '400Regular'),
  );
}

/**
 * Transliterates a character that no font has, so that no box is drawn. Without a transliteration,
 * a letter or digit becomes "?", which keeps the loss visible, and a symbol is omitted.
 */
function getAsciiSubstitute(character: string): string {
  const substitute = transliterate(character.normalize('NFKC'), {
    unknown: '',
    replace: CURRENCY_SIGN_NAMES,
  });
  return substitute || (ALPHANUMERIC_PATTERN.test(character) ? '?' : '');
}

function normalizeCharacters(text: string): string {
  return text.normalize('NFC').replaceAll('\t', ' ').replace(INVISIBLE_PATTERN, '');
}

/** The CJK fonts draw shared Han characters differently, so the text's language goes first. */
function listFontFamilies(text: string, locale: string): FontFamily[] {
  if (HANGUL_PATTERN.test(text)) return ['latin', 'ko', 'zh', 'ja'];
  if (KANA_PATTERN.test(text) || locale.startsWith('ja')) return ['latin', 'ja', 'zh', 'ko'];
  return ['latin', 'zh', 'ja', 'ko'];
}

function findFontFamily(
  character: string,
  families: readonly FontFamily[],
  weight: FontWeight,
): FontFamily | undefined {
  const codePoint = character.codePointAt(0) ?? 0;
  return families.find((family) => getFont(family, weight).hasGlyphForCodePoint(codePoint));
}

function getFont(family: FontFamily, weight: FontWeight): Font {
  const { packageName, filePrefix } = FONT_FAMILIES[family];
  return openFont(`@expo-google-fonts/${packageName}/${weight}/${filePrefix}_${weight}.ttf`);
}
