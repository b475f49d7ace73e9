import { createStyles, radii } from '../../../theme';

const OVERLAY = { position: 'absolute', pointerEvents: 'none' } as const;

/** The styles of the views that lie over the grid. Each takes its frame from `GridLayout`. */
export const useOverlayStyles = createStyles(({ colors }) => ({
  overlay: OVERLAY,
  pressedDay: { ...OVERLAY, backgroundColor: colors.primary },
  sourceCover: { ...OVERLAY, opacity: 0.7, backgroundColor: colors.card },
  dayOutline: {
    ...OVERLAY,
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: radii.field,
  },
  dayTint: { flex: 1, opacity: 0.12, backgroundColor: colors.primary },
}));
