import type { NotificationPermission } from '../../src/services/device';

/** What the browser preview's query parameters select. docs/architecture.md lists them. */
export interface PreviewOptions {
  /** The milliseconds that the app's clock is ahead of the computer's. */
  clockOffsetMs: number;
  fontScale: number;
  permission: NotificationPermission;
  hasExactAlarmSettings: boolean;
  /** False keeps the production billing, which sells nothing. */
  hasFakeStore: boolean;
}

/** Throws an error that names the parameter if `query` holds an invalid value. */
export function readPreviewOptions(query: string): PreviewOptions {
  const parameters = new URLSearchParams(query);

  /** The first of `choices` is the default. */
  function readChoice<Choice extends string>(name: string, choices: readonly Choice[]): Choice {
    const value = parameters.get(name) ?? choices[0];
    const choice = choices.find((item) => item === value);
    if (!choice) {
      throw new Error(`Query parameter ${name}=${value} is not one of ${choices.join(', ')}.`);
    }
    return choice;
  }

  return {
    clockOffsetMs: parseClockOffset(parameters.get('now')),
    fontScale: parseFontScale(parameters.get('fontScale') ?? '1'),
    permission: readChoice('notifications', ['granted', 'denied', 'undetermined']),
    hasExactAlarmSettings: readChoice('exactAlarms', ['absent', 'present']) === 'present',
    hasFakeStore: readChoice('store', ['fake', 'unavailable']) === 'fake',
  };
}

function parseClockOffset(now: string | null): number {
  if (now === null) return 0;
  const offsetMs = Date.parse(now) - Date.now();
  if (Number.isNaN(offsetMs))
    throw new Error(`Query parameter now=${now} is not an ISO 8601 time.`);
  return offsetMs;
}

function parseFontScale(text: string): number {
  const fontScale = Number(text);
  if (!(fontScale > 0)) {
    throw new Error(`Query parameter fontScale=${text} is not a positive number.`);
  }
  return fontScale;
}
