import { buildRosterCsv, readValidTable } from '../../../test/builders/importPreview';
import { MAX_BYTE_COUNT } from './limits';
import { readFile } from './readFile';
import { readTable } from './readTable';
import { promoteFirstRow } from './table';

function createRefusal(pattern: RegExp) {
  return { isValid: false, message: expect.stringMatching(pattern) };
}

function createFile(bytes: Uint8Array) {
  return { byteCount: bytes.length, readBytes: async () => bytes };
}

describe('readTable', () => {
  it('numbers rows as a spreadsheet does', () => {
    const { rows } = readValidTable('My list\n\nName,School\n"Ada","Two\nlines"\n\nSam,Elm');
    expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([4, 6]);
  });

  it('keeps the first row as data when there is no header', () => {
    const table = readValidTable('Ada\tActive\t30 min\tSchool\nSam\tActive\t45 min\tHome');
    expect(table).toMatchObject({ hasHeader: false, rows: [{ rowNumber: 1 }, { rowNumber: 2 }] });
  });

  it('takes unknown titles from the first row on request', () => {
    const table = promoteFirstRow(readValidTable('Vorname;Gebühr\nAda;40'));
    expect(table).toMatchObject({ titles: ['Vorname', 'Gebühr'], rows: [{ rowNumber: 2 }] });
  });

  it('keeps the comma in a single column of names', () => {
    expect(readValidTable('Name\nOkafor, Ada\nReyes, Sam').rows[0]?.cells).toEqual(['Okafor, Ada']);
  });

  it('keeps the columns below a lone heading', () => {
    const { titles } = readValidTable('Students\nAda,Violin,40\nSam,Harp,35');
    expect(titles).toEqual(['Students', 'Column 2', 'Column 3']);
  });

  it.each(['Total,75', 'Total owed,75', 'Monthly total,75', 'Total (2 students),75', 'TUESDAY,'])(
    'skips the row “%s”',
    (row) => {
      expect(readValidTable(`Name,Owes\nAda,40\n${row}\nSam,35`).rows).toHaveLength(2);
    },
  );

  it.each(['Sum Yee,40,', 'Wednesday,40,', 'Ada,40,total beginner'])(
    'keeps the row “%s”',
    (row) => {
      expect(readValidTable(`Name,Owes,Notes\n${row}`).rows).toHaveLength(1);
    },
  );

  it('keeps the quotes of a pasted cell that starts with one', () => {
    const { rows } = readValidTable('Name\tNotes\n"Bobby" Reyes\t"Für Elise", then "Minuet"');
    expect(rows[0]?.cells).toEqual(['"Bobby" Reyes', '"Für Elise", then "Minuet"']);
  });

  it('unescapes the quotes of a pasted cell with several lines', () => {
    const { rows } = readValidTable('Name\tNotes\nAda\t"Scales\n""Minuet"" next"');
    expect(rows[0]?.cells).toEqual(['Ada', 'Scales "Minuet" next']);
  });

  it('accepts 2,000 rows', () => {
    expect(readValidTable(buildRosterCsv(2000)).rows).toHaveLength(2000);
  });

  it.each([
    ['2,001 rows', buildRosterCsv(2001), /2,000 rows/],
    ['more than 2 MB', 'a'.repeat(MAX_BYTE_COUNT + 1), /2 MB/],
    ['too many columns', `Name\n${'a\t'.repeat(500)}`, /200 columns/],
    ['an empty file', '', /no students/],
    ['a header alone', 'Name,Rate\n', /no students/],
    ['an unclosed quote', 'Name,Rate\nAda,40\n"Sam,35\nRui,20', /^Row 3 has a stray quotation/],
  ])('refuses %s', (_, text, pattern) => {
    expect(readTable(text)).toEqual(createRefusal(pattern));
  });
});

describe('readFile', () => {
  it.each([
    ['Windows-1252', Buffer.from('Name\nInès', 'latin1')],
    ['UTF-16', Buffer.from('\uFEFFName\nAda', 'utf16le')],
  ])('refuses %s and says how to save the file', async (_, bytes) => {
    expect(await readFile(createFile(bytes))).toEqual(createRefusal(/Save As, then “CSV UTF-8”/));
  });

  it('refuses a large file without loading it', async () => {
    const readBytes = jest.fn();
    const result = await readFile({ byteCount: MAX_BYTE_COUNT + 1, readBytes });
    expect(result).toEqual(createRefusal(/2 MB/));
    expect(readBytes).not.toHaveBeenCalled();
  });
});
