import { Dimensions } from 'react-native';
import type { TextStyle } from 'react-native';
import type { Formatters } from '../../../../domain/formatters';
import type { Lesson } from '../../../../domain/schedule/lessons';
import { createStyles, fonts } from '../../../theme';
import type { ToneColors } from '../../../theme/colors';
import { LESSON_APPEARANCES } from '../../lessons/lessonAppearance';
import { GRID_SIZES } from './gridLayout';

/** Below this window width, the regular size cuts off a four-letter name. */
const MIN_REGULAR_WIDTH = 385;

export const ENTRY_KINDS = ['scheduled', 'attended', 'absent', 'cancelled', 'trial'] as const;

export type EntryKind = (typeof ENTRY_KINDS)[number];

export function getEntryKind({ status, trialId }: Lesson): EntryKind {
  return status === 'scheduled' && trialId !== null ? 'trial' : status;
}

/** The no-break space fills the line letter by letter. The entry's height clips the remainder. */
export function formatEntryText(lesson: Lesson, { formatCompactTime }: Formatters): string {
  return `${formatCompactTime(lesson.startTime)}\u00a0${lesson.firstName}`;
}

function createEntryStyle({ text, fill }: ToneColors): TextStyle {
  return {
    height: GRID_SIZES.entryHeight,
    marginBottom: GRID_SIZES.entryPitch - GRID_SIZES.entryHeight,
    paddingLeft: 2,
    overflow: 'hidden',
    borderRadius: 4,
    borderColor: text,
    backgroundColor: fill,
    color: text,
    fontFamily: fonts.semiBold,
    fontSize: Dimensions.get('window').width < MIN_REGULAR_WIDTH ? 9.5 : 10,
    lineHeight: GRID_SIZES.entryHeight,
    letterSpacing: -0.45,
    includeFontPadding: false,
  };
}

const LEFT_BAR: TextStyle = {
  borderLeftWidth: 2,
  borderTopLeftRadius: 1,
  borderBottomLeftRadius: 1,
  paddingLeft: 1.5,
};

const OUTLINE: TextStyle = {
  borderWidth: 1,
  paddingLeft: 1,
  lineHeight: GRID_SIZES.entryHeight - 2,
};

/** An icon would displace the name, so each kind differs in its border or strike-through. */
export const useEntryStyles = createStyles(({ colors }) => {
  const getKindStyle = (kind: EntryKind): TextStyle =>
    createEntryStyle(colors.tones[LESSON_APPEARANCES[kind].tone]);
  return {
    scheduled: getKindStyle('scheduled'),
    attended: { ...getKindStyle('attended'), ...LEFT_BAR },
    absent: { ...getKindStyle('absent'), ...OUTLINE },
    cancelled: { ...getKindStyle('cancelled'), textDecorationLine: 'line-through' },
    trial: { ...getKindStyle('trial'), ...OUTLINE, borderStyle: 'dashed' },
    highlighted: createEntryStyle({ text: colors.onPrimary, fill: colors.primary }),
  };
});
