export type PaperSize = 'A4' | 'Letter';

/** The page margin in points. */
export const PAGE_MARGIN = 40;

/** Printed documents and emails keep the light palette in dark mode. */
export const PAPER_COLORS = {
  paper: '#FFFFFF',
  /** Surrounds the paper on a screen. */
  backdrop: '#F8F9FA',
  darkBackdrop: '#202124',
  text: '#202124',
  secondaryText: '#5F6368',
  divider: '#E8EAED',
  accent: '#1967D2',
  accentFill: '#E8F0FE',
  success: '#137333',
  successFill: '#E6F4EA',
} as const;

/** The regions whose paper size is US Letter in CLDR. */
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/** Returns the region subtag of the BCP 47 tag `locale`, if it has one. */
export function getRegion(locale: string): string | undefined {
  return /-([A-Z]{2})(?:-|$)/.exec(locale)?.[1];
}

export function getPaperSize(locale: string): PaperSize {
  return LETTER_REGIONS.includes(getRegion(locale) ?? '') ? 'Letter' : 'A4';
}
