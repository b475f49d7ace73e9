import assert from 'node:assert/strict';
import { createRandom } from '../../dev/demo/random';
import type { Random } from '../../dev/demo/random';
import { buildStudio } from '../../domain/studio/studioIndex';
import { drawRandomEdit } from '../builders/randomEdits';
import { TestStudio } from '../builders/testStudio';
import type { SimulationEnvironment } from './environment';
import { FaultSource } from './faults';
import { assertEqualStudios, checkHistory, serializeStudio } from './historyChecks';
import { SimulatedPhone } from './simulatedPhone';

const STEP_COUNT = 40;
/** Outlasts the longest retry delay. Only rounds in which no edit leaves a queue count. */
const MAX_STALLED_ROUND_COUNT = 400;
const TODAY = '2027-03-31';

/** Four students on the free plan, so that additions on both phones soon meet the limit. */
export function buildInitialRecords() {
  const studio = new TestStudio();
  for (const id of ['ana', 'ben', 'mia', 'noah']) studio.addStudent({ id, firstName: id });
  return studio.listRecords();
}

/** Runs two phones through the random steps of `seed`, lets them settle, and checks the result. */
export async function runHistory(
  environment: SimulationEnvironment,
  seed: number,
  { isQueuePersisted = true, faultyFirstSyncProbability = 0.3 } = {},
) {
  const random = createRandom(seed);
  const faults = new FaultSource(random);
  const initialRecords = await environment.readRecords();
  const phones = ['a', 'b'].map(
    (name) => new SimulatedPhone(name, environment, faults, isQueuePersisted),
  );
  let idCount = 0;
  const createId = () => `id${++idCount}`;

  for (const phone of phones) await phone.launch();
  try {
    if (!random.drawBoolean(faultyFirstSyncProbability))
      await settlePhones(environment, phones, faults);
    faults.setEnabled(true);
    for (let step = 0; step < STEP_COUNT; step += 1) {
      await runStep(environment, random.pickItem(phones), random, createId);
      faults.releaseDelays();
      if (random.drawBoolean(0.8)) await environment.yieldControl();
    }
    faults.setEnabled(false);
    await settlePhones(environment, phones, faults);
    // The checks run on what the phones stored, not only on what they held in memory.
    for (const phone of phones) await phone.restart();
    await settlePhones(environment, phones, faults);
    return await checkHistory(environment, phones, initialRecords, TODAY);
  } catch (error) {
    throw new Error(`The history with seed ${seed} failed: ${String(error)}`, { cause: error });
  } finally {
    for (const phone of phones) await phone.kill();
  }
}

async function runStep(
  environment: SimulationEnvironment,
  phone: SimulatedPhone,
  random: Random,
  createId: () => string,
) {
  const percentile = random.drawInteger(1, 100);
  const { studio } = phone.getStudioState();
  if (phone.isKilled() || percentile <= 4) await phone.restart();
  else if (percentile <= 10) phone.setIsOnline(false, random.drawBoolean(0.5));
  else if (percentile <= 22) phone.setIsOnline(true);
  else if (percentile <= 24) await phone.expireSignIn();
  else if (percentile <= 30) phone.renewSignIn();
  else if (percentile <= 38 || !studio) await environment.advanceTime();
  else if (percentile <= 43) phone.saveEdits(phone.undoEdits);
  else {
    const length = percentile <= 52 ? 3 : 1;
    phone.saveEdits(
      Array.from({ length }, () => drawRandomEdit({ studio, today: TODAY, random, createId })),
    );
  }
}

/** Runs without faults until no edit is pending and both phones show the server's records. */
async function settlePhones(
  environment: SimulationEnvironment,
  phones: readonly SimulatedPhone[],
  faults: FaultSource,
) {
  for (const phone of phones) phone.setIsOnline(true);
  let lowestPendingEditCount = Infinity;
  for (
    let stalledRoundCount = 0;
    stalledRoundCount < MAX_STALLED_ROUND_COUNT;
    stalledRoundCount += 1
  ) {
    faults.releaseDelays();
    for (const phone of phones) {
      if (phone.isKilled()) await phone.restart();
      phone.renewSignIn();
    }
    await environment.advanceTime();
    const states = phones.map((phone) => phone.getStudioState());
    const pendingEditCount = states.reduce((sum, state) => sum + state.pendingEditCount, 0);
    if (states.some(({ studio }) => !studio)) continue;
    if (pendingEditCount < lowestPendingEditCount) {
      lowestPendingEditCount = pendingEditCount;
      stalledRoundCount = 0;
    }
    if (pendingEditCount > 0) continue;
    const expected = serializeStudio(buildStudio(await environment.readRecords()));
    if (states.every(({ studio }) => serializeStudio(studio) === expected)) return;
  }
  const serverStudio = buildStudio(await environment.readRecords());
  for (const { studio, pendingEditCount } of phones.map((phone) => phone.getStudioState())) {
    assert.equal(pendingEditCount, 0, `A phone stalled with pendingEditCount ${pendingEditCount}.`);
    assertEqualStudios(studio, serverStudio);
  }
}
