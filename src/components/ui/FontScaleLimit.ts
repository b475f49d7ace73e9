import { createContext } from 'react';

export const MAX_FONT_SCALE = 2;

/** Headers, footers and toasts do not scroll, so their text grows less than the content's. */
export const BAR_FONT_SCALE = 1.4;

/** The highest font scale of each `Text` below the provider. */
export const FontScaleLimit = createContext(MAX_FONT_SCALE);
