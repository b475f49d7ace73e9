import { detectTextFormats, previewText } from '../../../test/builders/importPreview';
import { resolveFormats } from './formats';

const defaults = { rate: 4000, lengthMin: 30, instrument: 'Piano' };

function buildColumn(title: string, ...cells: string[]) {
  return [`Name\t${title}`, ...cells.map((cell, index) => `Student ${index}\t${cell}`)].join('\n');
}

describe('date order', () => {
  const ambiguousText = buildColumn('Start date', '03/04/2025', '05/06/2025');

  it('follows a day above 12 elsewhere in the column', () => {
    const text = buildColumn('Start date', '03/04/2025', '12/25/2025');
    expect(previewText(text, { defaults }).students[0]?.profile.startDate).toBe('2025-03-04');
  });

  it('stays open while every date reads both ways', () => {
    expect(resolveFormats(detectTextFormats(ambiguousText), {})).toBeNull();
  });

  it('stays open when the column contradicts itself', () => {
    const text = buildColumn('Start date', '13/04/2025', '04/13/2025', '03/04/2025');
    expect(detectTextFormats(text).ambiguousDate?.text).toBe('03/04/2025');
  });

  it('applies one answer to every row', () => {
    const { students } = previewText(ambiguousText, {
      defaults,
      answers: { dateOrder: 'dayFirst' },
    });
    expect(students.map(({ profile }) => profile.startDate)).toEqual(['2025-04-03', '2025-06-05']);
  });
});

describe('thousands separator', () => {
  it.each([
    ['1,200', '37.50', 120_000],
    ['1.200', '37,50', 120_000],
    ['37.500', '40.25', 3750],
  ])('reads %s beside %s', (cell, otherCell, rate) => {
    const { students } = previewText(buildColumn('Rate', cell, otherCell), { defaults });
    expect(students[0]?.ratePerLesson).toBe(rate);
  });

  it('stays open when no other amount decides it', () => {
    expect(detectTextFormats(buildColumn('Rate', '¥3,000', '¥900')).ambiguousNumber).toBe('3,000');
  });
});

describe('times without am or pm', () => {
  function listTimes(text: string) {
    return previewText(text, { defaults }).students.map(({ slots }) => slots[0]?.startTime);
  }

  it('reads hours from 1 to 7 as the afternoon, and reports it', () => {
    const text = buildColumn('Lesson', 'Tue 1:00', 'Tue 7:30', 'Sat 9:00', 'Sat 12:00');
    expect(listTimes(text)).toEqual(['13:00', '19:30', '09:00', '12:00']);
    expect(detectTextFormats(text).assumesAfternoon).toBe(true);
  });

  it('reads 7:30 as the morning among 24-hour times', () => {
    expect(listTimes(buildColumn('Lesson', 'Tue 7:30', 'Tue 16:00'))).toEqual(['07:30', '16:00']);
  });

  it.each(['Tue 5pm', 'Tue 17:00'])('names 4:00 as a problem beside %s', (otherCell) => {
    expect(
      previewText(buildColumn('Lesson', 'Tue 4:00', otherCell), { defaults }).problems,
    ).toEqual(['Row 2, Lesson: This could be morning or afternoon. Add am or pm.']);
  });
});
