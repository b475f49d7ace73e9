import { previewText, readImportFixture } from '../../../test/builders/importPreview';

const CLEAN_CSV = readImportFixture('clean.csv');

function summarizeStudents(text: string) {
  return previewText(text).students.map(({ profile, slots, ...student }) => [
    `${profile.firstName}/${profile.lastName}`,
    profile.instrument,
    `${profile.parentName}/${profile.parentEmail}/${profile.parentPhone}`,
    profile.startDate,
    student.ratePerLesson,
    slots.map(({ weekday, startTime, lengthMin }) => `${weekday} ${startTime} ${lengthMin}`),
    student.openingBalance,
    student.status,
  ]);
}

it('reads a clean file', () => {
  const okafors = 'Ngozi Okafor/ngozi@example.com/312-555-0141';
  const lefevres = 'Hélène Lefèvre/helene@example.com/+33 1 55 50 01 42';
  const menons = 'Asha Menon/null/0161 555 0143';
  expect(summarizeStudents(CLEAN_CSV)).toEqual([
    ['Ada/Okafor', 'Violin', okafors, '2023-08-22', 4200, ['1 15:30 30'], null, 'active'],
    ['Chidi/Okafor', 'Trumpet', okafors, '2025-02-03', 4200, ['1 16:00 30'], null, 'active'],
    [
      'Inès/Lefèvre',
      'Harp',
      lefevres,
      '2026-04-14',
      4850,
      ['2 17:15 45', '5 18:00 45'],
      9700,
      'active',
    ],
    ['Ravi/Menon', 'Tabla', menons, '2026-11-26', 6000, ['4 19:00 60'], -3000, 'active'],
  ]);
});

it('reads a My Music Staff contact list', () => {
  const lindqvists = 'Karin Lindqvist/karin@example.com/0412 555 017';
  const adult = '/femi@example.com/0412 555 018';
  const costas = 'Marta Costa/marta@example.com/0412 555 019';
  expect(summarizeStudents(readImportFixture('my-music-staff.csv'))).toEqual([
    ['Elsa/Lindqvist', 'Oboe', lindqvists, '2027-03-31', 3100, ['2 15:15 45'], null, 'active'],
    ['Femi/Adeyemi', 'Drums', adult, '2027-03-31', 5200, ['6 10:00 60'], null, 'active'],
    ['Rui/Costa', 'Guitar', costas, '2027-03-31', 2600, [], null, 'archived'],
  ]);
});

it.each([
  ['a hand-kept spreadsheet', readImportFixture('spreadsheet.csv')],
  ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
  ['semicolons and decimal commas', CLEAN_CSV.replaceAll(',', ';').replaceAll('.50', ',50')],
  ['quotes after spaces', CLEAN_CSV.replace(/[^,\n]+/g, '"$&"').replaceAll(',', ', ')],
  ['mixed line ends', CLEAN_CSV.replace('\n', '\r\n').replace('0\n', '0\r')],
  ['a byte-order mark', `\uFEFF${CLEAN_CSV}`],
  ['a title and a separator hint', `sep=,\nStudents\n\n${CLEAN_CSV}`],
  ['blank rows', CLEAN_CSV.replaceAll('\n', '\n,,,\n \n')],
  ['a code fence', `\`\`\`csv\n${CLEAN_CSV}\`\`\``],
  ['a header on every page', CLEAN_CSV.replace('Ravi', `${CLEAN_CSV.split('\n')[0]}\nRavi`)],
  ['decomposed accents', CLEAN_CSV.normalize('NFD')],
  ['month-first dates', CLEAN_CSV.replace(/(\d{4})-(\d\d)-(\d\d)/g, '$2/$3/$1')],
  ['exponent notation', CLEAN_CSV.replaceAll('48.50', '4.85E+01')],
])('gives the result of the clean file for %s', (_, text) => {
  const preview = previewText(text);
  expect(preview.invalidCount).toBe(0);
  expect(preview.students).toEqual(previewText(CLEAN_CSV).students);
});
