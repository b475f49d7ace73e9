/** The Arabic, Persian, Devanagari and Bengali digits, ten of each from zero to nine. */
const REGIONAL_DIGITS = '٠١٢٣٤٥٦٧٨٩' + '۰۱۲۳۴۵۶۷۸۹' + '०१२३४५६७८९' + '০১২৩৪৫৬৭৮৯';
const ARABIC_DECIMAL_SEPARATOR = '\u066b';

/** A number keypad types the numerals of the phone's region, and may offer no others. */
export function toLatinDigits(text: string): string {
  return Array.from(text.replace(ARABIC_DECIMAL_SEPARATOR, '.'), (character) => {
    const index = REGIONAL_DIGITS.indexOf(character);
    return index < 0 ? character : String(index % 10);
  }).join('');
}
