import type { Clock } from '../device';

export const systemClock: Clock = { getTimestamp: () => Date.now() };
