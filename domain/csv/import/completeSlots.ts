import { MAX_OPEN_SLOT_COUNT } from '../../edits/studentCommands';
import type { SlotPattern } from '../../records/slot';
import { doPatternsOverlap } from '../../schedule/overlaps';
import { isSamePattern } from '../../schedule/slots';
import type { SlotDraft } from './draft';
import type { Problem } from './RowReader';

/** Applies `defaultLengthMin`, drops repeated slots and checks the rules of the student form. */
export function completeSlots(
  drafts: readonly SlotDraft[],
  defaultLengthMin: number | null,
): { slots: SlotPattern[]; problems: Problem[] } {
  const slots: SlotPattern[] = [];
  const problems: Problem[] = [];
  for (const { rowNumber, columnIndex, ...draft } of drafts) {
    const lengthMin = draft.lengthMin ?? defaultLengthMin;
    if (lengthMin === null) continue;
    const slot = { ...draft, lengthMin };
    if (slots.some((other) => isSamePattern(other, slot))) continue;
    const message = findConflict(slots, slot);
    if (message) problems.push({ rowNumber, columnIndex, message });
    else slots.push(slot);
  }
  return { slots, problems };
}

function findConflict(slots: readonly SlotPattern[], slot: SlotPattern): string | null {
  if (slots.length >= MAX_OPEN_SLOT_COUNT) {
    return `A student can have ${MAX_OPEN_SLOT_COUNT} weekly lessons at most.`;
  }
  return slots.some((other) => doPatternsOverlap(other, slot))
    ? 'This overlaps another of the student’s lessons.'
    : null;
}
