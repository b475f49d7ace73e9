import type { TimeOfDay } from '../../domain/dates/time';
import type { Amount } from '../../domain/money/amount';
import type { Random } from './random';

export interface RosterEntry {
  firstName: string;
  lastName: string;
  instrument: string;
  parentFirstName: string;
  /** The lesson's weekday as days after today's weekday, so that today always has lessons. */
  dayOffset: number;
  startTime: TimeOfDay;
  lengthMin: number;
}

export const RATES_BY_LENGTH: Record<number, Amount> = { 30: 4000, 45: 5500, 60: 7000 };

const NAMED_ROWS: [string, string, string, string, number, TimeOfDay, number][] = [
  ['Mia', 'Chen', 'Piano', 'Wei', 0, '16:00', 30],
  ['Leo', 'Chen', 'Piano', 'Wei', 0, '16:30', 30],
  ['Noah', 'Patel', 'Violin', 'Priya', 0, '15:00', 45],
  ['Ben', 'Walsh', 'Piano', 'Niamh', 6, '17:00', 30],
  ['Iris', 'Novak', 'Flute', 'Petra', 1, '16:00', 45],
  ['Ava', 'Kim', 'Voice', 'Jisoo', 0, '17:00', 30],
  ['Omar', 'Haddad', 'Oud', 'Rana', 1, '17:00', 60],
  ['Sofia', 'Rossi', 'Violin', 'Marco', 2, '15:30', 45],
  ['Kai', 'Tanaka', 'Guitar', 'Yumi', 2, '16:30', 30],
  ['Lily', 'Moore', 'Piano', 'Sarah', 2, '17:15', 30],
  ['Theo', 'Brandt', 'Voice', 'Anke', 3, '16:00', 60],
  ['Ana', 'Silva', 'Cello', 'Beatriz', 4, '09:00', 45],
  ['Max', 'Silva', 'Guitar', 'Beatriz', 4, '09:45', 30],
  ['Eli', 'Foster', 'Drums', 'Dana', 6, '15:30', 30],
  ['Zoë', 'Müller', 'Cello', 'Jürgen', 6, '16:15', 45],
];

const NAMED_ENTRIES: readonly RosterEntry[] = NAMED_ROWS.map(
  ([firstName, lastName, instrument, parentFirstName, dayOffset, startTime, lengthMin]) => ({
    firstName,
    lastName,
    instrument,
    parentFirstName,
    dayOffset,
    startTime,
    lengthMin,
  }),
);

const FIRST_NAMES = [
  'Ada',
  'Amir',
  'Clara',
  'Diego',
  'Elena',
  'Finn',
  'Grace',
  'Hugo',
  'Inès',
  'Jonah',
  'Lucia',
  'Mateo',
  'Nora',
  'Oscar',
  'Ruby',
  'Sana',
  'Tom',
];
const LAST_NAMES = [
  'Adeyemi',
  'Berg',
  'Costa',
  'Dubois',
  'Evans',
  'García',
  'Ito',
  'Kowalski',
  'Larsen',
  'Nguyen',
  'Okafor',
  'Singh',
  'Weiss',
];
const START_TIMES: TimeOfDay[] = [
  '08:00',
  '10:30',
  '11:30',
  '12:30',
  '13:30',
  '18:00',
  '19:00',
  '20:00',
];

/** Lists the named demo students first, then generated students with distinct names. */
export function createRoster(studentCount: number, random: Random): RosterEntry[] {
  return Array.from(
    { length: studentCount },
    (_, index) =>
      NAMED_ENTRIES[index] ?? {
        ...random.pickItem(NAMED_ENTRIES),
        firstName: FIRST_NAMES[index % FIRST_NAMES.length] ?? '',
        lastName: LAST_NAMES[index % LAST_NAMES.length] ?? '',
        dayOffset: index % 7,
        startTime: START_TIMES[Math.floor(index / 7) % START_TIMES.length] ?? '08:00',
      },
  );
}

export const COVERED_NOTES = [
  'Left-hand leaps in the Minuet; sight-reading.',
  'Scales in thirds. Worked on the slow movement, shaping the long phrases.',
  'Rhythm drills with dotted notes. Much steadier than last week.',
  'Played the recital piece from memory, start to finish.',
  'Posture and breathing. Started the new étude.',
  'Dynamics in the second section; ear training on intervals.',
];

export const HOMEWORK_NOTES = [
  'Minuet in G, bars 1–16 slowly. D major scale, two octaves.',
  'Sonatina, first page with the metronome at 80.',
  'Ten minutes of scales daily. Record the étude once and listen back.',
  'Memorise the ending. Clap the rhythms on page 24.',
  'Recital piece three times a day, once without stopping.',
  'New piece, first two lines. Mark every breath or shift in pencil.',
];
