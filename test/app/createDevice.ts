import type { LocalDateTime } from '../../domain/dates/time';
import { toTimestamp } from '../../domain/dates/timeZone';
import type { Services } from '../../src/services/services';
import type { TestStudio } from '../builders/testStudio';
import { createFakeDeviceServices } from '../fakes/deviceServices';
import type { FakeDeviceOptions } from '../fakes/deviceServices';

export interface AppOptions {
  /** The teacher's records. The default is an empty free studio. */
  studio?: TestStudio;
  /** The clock's start in the studio's time zone. The default is `DEFAULT_NOW`. */
  now?: LocalDateTime;
  device?: FakeDeviceOptions;
  /** Replaces single services, such as `billing`. */
  services?: Partial<Services>;
}

/** A Tuesday in a month with five Tuesdays, shortly before the default student's lesson. */
const DEFAULT_NOW: LocalDateTime = { date: '2027-03-16', time: '15:52' };

export function createDevice(studio: TestStudio, { now = DEFAULT_NOW, device }: AppOptions) {
  const timestamp = device?.timestamp ?? toTimestamp(now, studio.getStudio().teacher.timeZone);
  return createFakeDeviceServices({ ...device, timestamp });
}
