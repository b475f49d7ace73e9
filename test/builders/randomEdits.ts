import type { Random } from '../../dev/demo/random';
import { addDays, addMonths, getMonth, getWeekStart, WEEKDAYS } from '../../domain/dates/calendar';
import type { CalendarDate } from '../../domain/dates/calendar';
import { fromMinuteOfDay } from '../../domain/dates/time';
import { addAdjustment, deleteAdjustment } from '../../domain/edits/adjustmentCommands';
import {
  archiveStudent,
  listLastSlotPatterns,
  unarchiveStudent,
} from '../../domain/edits/archiveCommands';
import type { Edit } from '../../domain/edits/edit';
import {
  addExtraLesson,
  cancelOccurrence,
  markAttendance,
  moveOccurrence,
  restoreOccurrence,
  saveLessonNotes,
} from '../../domain/edits/lessonCommands';
import {
  deletePayment,
  recordPayment,
  refundPayment,
  updatePayment,
} from '../../domain/edits/paymentCommands';
import { updateSettings } from '../../domain/edits/settingsCommands';
import { addStudent, updateStudent } from '../../domain/edits/studentCommands';
import { addTrial, convertTrial } from '../../domain/edits/trialCommands';
import { compareStrings } from '../../domain/lists';
import { CommandError } from '../../domain/result';
import { listLessons } from '../../domain/schedule/lessons';
import { listOpenSlots } from '../../domain/schedule/slots';
import type { Studio } from '../../domain/studio/studio';
import { buildNewStudent } from './testStudio';

interface EditContext {
  studio: Studio;
  today: CalendarDate;
  random: Random;
  createId(): string;
}

/** Thrown when the studio has no record of the kind that a generator needs. */
class NoCandidateError extends Error {}

function pickCandidate<Item extends { id: string }>(
  { random }: EditContext,
  items: Iterable<Item>,
) {
  const candidates = [...items].sort((first, second) => compareStrings(first.id, second.id));
  if (candidates.length === 0) throw new NoCandidateError();
  return random.pickItem(candidates);
}

function pickStudent(context: EditContext, status?: 'active' | 'archived') {
  const students = [...context.studio.students.values()].map(({ student }) => student);
  const { id } = pickCandidate(
    context,
    students.filter((student) => !status || student.status === status),
  );
  return context.studio.students.get(id)!;
}

function pickLesson(context: EditContext) {
  const range = { from: addDays(context.today, -21), to: addDays(context.today, 21) };
  return pickCandidate(context, listLessons(context.studio, range));
}

function pickPayment(context: EditContext) {
  const records = pickStudent(context);
  return {
    records,
    payment: pickCandidate(
      context,
      records.payments.filter(({ amount }) => amount > 0),
    ),
  };
}

function drawDate({ today, random }: EditContext) {
  return addDays(today, random.drawInteger(-60, 60));
}

function drawMonth({ today, random }: EditContext) {
  return addMonths(getMonth(today), random.drawInteger(-2, 1));
}

function drawTime({ random }: EditContext) {
  return fromMinuteOfDay(random.drawInteger(32, 80) * 15);
}

function drawPattern(context: EditContext) {
  const lengthMin = context.random.pickItem([30, 45, 60]);
  return {
    weekday: context.random.pickItem(WEEKDAYS),
    startTime: drawTime(context),
    lengthMin,
    location: null,
  };
}

function drawLessonTime(context: EditContext) {
  return { date: drawDate(context), startTime: drawTime(context), lengthMin: 30 };
}

function drawStudent(context: EditContext) {
  const id = context.createId();
  const ratePerLesson = context.random.drawInteger(0, 9000);
  return buildNewStudent({
    id,
    firstName: id,
    ratePerLesson,
    slots: [drawPattern(context)],
    billFrom: drawDate(context),
  });
}

function drawPaymentDetails(context: EditContext) {
  const amount = context.random.drawInteger(1, 40_000);
  return {
    amount,
    paidOn: drawDate(context),
    method: 'cash' as const,
    billMonth: drawMonth(context),
    note: null,
  };
}

function getNoon({ today }: EditContext) {
  return { date: today, time: '12:00' as const };
}

const EDIT_GENERATORS: Record<string, (context: EditContext) => Edit> = {
  addStudent: (context) => addStudent(drawStudent(context)),
  renameStudent: (context) =>
    updateStudent(
      pickStudent(context),
      { profile: { lastName: context.createId() } },
      getNoon(context),
    ),
  changeRate(context) {
    const fromDate = context.random.drawBoolean(0.2) ? null : drawDate(context);
    const rate = { ratePerLesson: context.random.drawInteger(0, 9000), fromDate };
    return updateStudent(pickStudent(context), { rate }, getNoon(context));
  },
  changeSlot(context) {
    const records = pickStudent(context, 'active');
    const id = context.random.drawBoolean(0.3)
      ? context.createId()
      : pickCandidate(context, listOpenSlots(records)).id;
    const change = { id, pattern: drawPattern(context), fromWeek: getWeekStart(drawDate(context)) };
    return updateStudent(records, { slots: [change] }, getNoon(context));
  },
  removeSlot(context) {
    const records = pickStudent(context, 'active');
    return updateStudent(
      records,
      { removedSlotIds: [pickCandidate(context, listOpenSlots(records)).id] },
      getNoon(context),
    );
  },
  archiveStudent: (context) =>
    archiveStudent(pickStudent(context, 'active'), drawDate(context), context.today),
  unarchiveStudent(context) {
    const records = pickStudent(context, 'archived');
    return unarchiveStudent(records, listLastSlotPatterns(records), context.today);
  },
  markAttendance: (context) =>
    markAttendance(pickLesson(context), context.random.pickItem(['attended', 'absent'] as const)),
  rollOverLesson: (context) => cancelOccurrence(pickLesson(context), 'rollover'),
  waiveLesson: (context) => cancelOccurrence(pickLesson(context), 'waived'),
  restoreLesson: (context) => restoreOccurrence(pickLesson(context)),
  moveLesson: (context) =>
    moveOccurrence(context.studio, pickLesson(context), drawDate(context), drawTime(context)),
  writeNotes: (context) =>
    saveLessonNotes(pickLesson(context), {
      [context.random.pickItem(['covered', 'homework'])]: context.createId(),
    }),
  addExtraLesson: (context) =>
    addExtraLesson(
      context.createId(),
      pickStudent(context).student,
      drawLessonTime(context),
      context.random.drawInteger(0, 5000),
    ),
  addTrial: (context) =>
    addTrial(
      context.createId(),
      { name: 'Sam Ortiz', contact: null, instrument: 'Guitar' },
      drawLessonTime(context),
    ),
  convertTrial(context) {
    const { id } = pickCandidate(
      context,
      [...context.studio.trials.values()].map(({ trial }) => trial),
    );
    return convertTrial(context.studio.trials.get(id)!, drawStudent(context));
  },
  recordPayment: (context) =>
    recordPayment(context.createId(), pickStudent(context), drawPaymentDetails(context)),
  updatePayment(context) {
    const { records, payment } = pickPayment(context);
    return updatePayment(records, payment, drawPaymentDetails(context));
  },
  refundPayment(context) {
    const { records, payment } = pickPayment(context);
    const details = {
      ...drawPaymentDetails(context),
      amount: context.random.drawInteger(1, payment.amount),
    };
    return refundPayment(context.createId(), records, payment, details);
  },
  deletePayment(context) {
    const { records, payment } = pickPayment(context);
    return deletePayment(records, payment);
  },
  addAdjustment: (context) =>
    addAdjustment({
      id: context.createId(),
      studentId: pickStudent(context).student.id,
      amount: context.random.drawInteger(1, 30_000) * context.random.pickItem([1, -1]),
      billMonth: drawMonth(context),
      label: 'Recital',
      isOpeningBalance: false,
      createdOn: context.today,
    }),
  deleteAdjustment: (context) =>
    deleteAdjustment(pickCandidate(context, pickStudent(context).adjustments)),
  changeSettings: (context) =>
    updateSettings(context.studio.teacher, { studioName: context.createId() }),
};

/** Draws a non-empty edit of any kind that the domain accepts. It may exceed the free limit. */
export function drawRandomEdit(context: EditContext): Edit {
  for (;;) {
    try {
      const edit = context.random.pickItem(Object.values(EDIT_GENERATORS))(context);
      if (edit.writes.length > 0) return edit;
    } catch (error) {
      if (!(error instanceof NoCandidateError || error instanceof CommandError)) throw error;
    }
  }
}
