import { PAPER_COLORS as COLORS } from '../../../../domain/paper';
import type { TextStyle } from './typesetter';

const body: TextStyle = { size: 10, weight: '400Regular', color: COLORS.text };
const secondary: TextStyle = { ...body, color: COLORS.secondaryText };

/** The sizes match the printed HTML layout in `domain/invoices/html.ts`. */
export const TEXT_STYLES = {
  body,
  secondary,
  heading: { ...body, size: 18, weight: '600SemiBold' },
  label: { ...secondary, size: 8, weight: '600SemiBold', letterSpacing: 0.4 },
  fact: { ...body, size: 11 },
  total: { ...body, size: 11, weight: '600SemiBold' },
  footer: { ...secondary, size: 8 },
} satisfies Record<string, TextStyle>;
