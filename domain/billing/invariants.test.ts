import { createRandom } from '../../dev/demo/random';
import {
  assertAllocationsAreBounded,
  assertChargesAreConserved,
  assertLessonsAreUnique,
  assertPaymentsAreConserved,
} from '../../test/builders/billingInvariants';
import { drawRandomEdit } from '../../test/builders/randomEdits';
import { TestStudio } from '../../test/builders/testStudio';
import { listMonths } from '../dates/calendar';
import { cancelOccurrence, restoreOccurrence } from '../edits/lessonCommands';
import { sumBy } from '../lists';
import { memoizeByKey } from '../memoize';
import { listLessons } from '../schedule/lessons';
import { buildStudio } from '../studio/studioIndex';
import { getLedger } from './ledger';
import { listChargeLines, listReceiptLines } from './lines';
import { listFigureHouseholds, summarizeMonth } from './monthSummary';
import { buildStatement } from './statement';

const SEEDS = Array.from({ length: 40 }, (_, index) => index);
const MONTHS = listMonths('2026-12', '2027-08');

function drawEdit(studio, random) {
  return drawRandomEdit({
    studio: studio.getStudio(),
    today: studio.today,
    random,
    createId: () => `id${random.drawInteger(0, 1e9)}`,
  });
}

const listRandomEdits = memoizeByKey((seed) => {
  const random = createRandom(seed);
  const studio = new TestStudio().addStudent();
  return Array.from({ length: 50 }, () => {
    const edit = drawEdit(studio, random);
    studio.applyEdits(edit);
    return edit;
  });
});

/** Calls `assertProperty` on one studio per seed, each built from 50 random edits. */
function checkProperty(assertProperty) {
  for (const seed of SEEDS) {
    const random = createRandom(seed + SEEDS.length);
    const studio = new TestStudio().addStudent();
    for (const edit of listRandomEdits(seed)) studio.index.applyEdit(edit);
    try {
      assertProperty(studio, random);
    } catch (error) {
      throw new Error(`The property fails for seed ${seed}: ${error.message}`, { cause: error });
    }
  }
}

function checkStudentProperty(assertProperty) {
  checkProperty((studio) =>
    studio.getStudio().students.forEach((records) => assertProperty(records, studio.today)),
  );
}

function listFigures(studio) {
  return MONTHS.map((month) => studio.summarizeMonth(month));
}

test('totals minus unused credit equal non-cancelled fees plus adjustments', () => {
  checkStudentProperty(assertChargesAreConserved);
});

test('received over all months equals payments minus refunds', () => {
  checkStudentProperty(assertPaymentsAreConserved);
});

test('the allocated amount lies between zero and the total', () => {
  checkStudentProperty(assertAllocationsAreBounded);
});

test('no lesson is listed twice', () => {
  checkStudentProperty(assertLessonsAreUnique);
});

test('sending invoices changes no total', () => {
  checkProperty((studio) => {
    const expectedTotals = listFigures(studio).map(({ billed }) => billed);
    for (const month of MONTHS) studio.issueInvoice(month);
    expect(listFigures(studio).map(({ billed }) => billed)).toEqual(expectedTotals);
  });
});

test('cancelling and restoring a lesson restores every figure', () => {
  checkProperty((studio, random) => {
    const expectedFigures = listFigures(studio);
    const lessons = listLessons(studio.getStudio(), { from: '2027-03-01', to: '2027-04-30' });
    for (const lesson of lessons.filter(({ status }) => status === 'scheduled').slice(0, 3)) {
      studio.applyEdits(
        cancelOccurrence(lesson, random.pickItem(['rollover', 'waived'])),
        restoreOccurrence(lesson),
      );
    }
    expect(listFigures(studio)).toEqual(expectedFigures);
  });
});

test('undoing any edits restores every figure', () => {
  checkProperty((studio, random) => {
    const expectedFigures = listFigures(studio);
    const undoGroups = Array.from({ length: 10 }, () =>
      studio.applyEdits(drawEdit(studio, random)),
    );
    studio.applyEdits(...undoGroups.reverse().flat());
    expect(listFigures(studio)).toEqual(expectedFigures);
  });
});

test('the order of the records changes no figure', () => {
  checkProperty((studio) => {
    const reversedEntries = Object.entries(studio.listRecords()).map(([name, records]) => [
      name,
      [...records].reverse(),
    ]);
    const reversedStudio = buildStudio(Object.fromEntries(reversedEntries));
    expect(MONTHS.map((month) => summarizeMonth(reversedStudio, month, studio.today))).toEqual(
      listFigures(studio),
    );
  });
});

test.each(['billed', 'received', 'pending', 'rolledOver', 'expected'])(
  'the %s drill-down sums to its card',
  (figure) => {
    checkProperty((studio) => {
      for (const month of MONTHS) {
        const households = listFigureHouseholds(studio.getStudio(), month, figure, studio.today);
        expect(sumBy(households, ({ amount }) => amount)).toBe(
          studio.summarizeMonth(month)[figure],
        );
      }
    });
  },
);

test('a month’s lines sum to its billed and received amounts', () => {
  checkStudentProperty((records, today) => {
    for (const month of getLedger(records, today).months.values()) {
      expect(sumBy(listChargeLines(month), ({ amount }) => amount)).toBe(month.totalAmount);
      expect(sumBy(listReceiptLines(month), ({ amount }) => amount)).toBe(month.receivedAmount);
    }
  });
});

test('a statement’s last line equals the balance', () => {
  checkStudentProperty((records, today) => {
    const lastEntry = buildStatement(records, today).entries.at(-1);
    expect(lastEntry?.balance ?? 0).toBe(getLedger(records, today).balance);
  });
});

test('the calendar and the ledger agree on each month’s fees', () => {
  checkProperty((studio) => {
    const lessons = listLessons(studio.getStudio(), { from: '2027-04-01', to: '2027-04-30' });
    expect(sumBy(lessons, ({ fee }) => fee)).toBe(studio.summarizeMonth('2027-04').expected);
  });
});
