import assert from 'node:assert/strict';
import type { CalendarDate } from '../../domain/dates/calendar';
import { compareStrings } from '../../domain/lists';
import type { RecordLists } from '../../domain/records/collections';
import type { Studio } from '../../domain/studio/studio';
import { buildStudio } from '../../domain/studio/studioIndex';
import { getRecordKey } from '../../src/sync/queuedEdit';
import { assertBillingInvariants } from '../builders/billingInvariants';
import { MemoryBackend } from '../fakes/memoryBackend';
import type { SimulationEnvironment } from './environment';
import type { SaveAttempt, SimulatedPhone } from './simulatedPhone';

type CommitRanks = ReadonlyMap<SaveAttempt, number>;

/** Serializes a studio independently of the order of its records. */
export function serializeStudio(studio: Studio | null) {
  const sortById = (records: readonly { id: string }[]) =>
    [...records].sort((first, second) => compareStrings(first.id, second.id));
  const students = [...(studio?.students.values() ?? [])].map(({ student, ...lists }) => ({
    ...student,
    lists: Object.values(lists).map(sortById),
  }));
  const trials = [...(studio?.trials ?? [])].map(([id, records]) => ({ id, ...records }));
  return JSON.stringify([studio?.teacher, sortById(students), sortById(trials)]);
}

/** Checks a finished history, and returns how many of its edits were committed and refused. */
export async function checkHistory(
  environment: SimulationEnvironment,
  phones: readonly SimulatedPhone[],
  initialRecords: RecordLists,
  today: CalendarDate,
) {
  const serverStudio = buildStudio(await environment.readRecords());
  const commitRanks = new Map<SaveAttempt, number>();
  await Promise.all(
    phones
      .flatMap(({ attempts }) => attempts)
      .map(async (attempt) => {
        const commitRank = await environment.readCommitRank(attempt.editId);
        if (commitRank !== null) commitRanks.set(attempt, commitRank);
      }),
  );

  for (const phone of phones) {
    assertSavesAreAccountedFor(phone, commitRanks);
    assertNoticesHaveACause(phone);
    assertCommitOrder(phone, commitRanks);
    const { studio, hasUnreadableQueue } = phone.getStudioState();
    assert.equal(hasUnreadableQueue, false, 'A kill left the queue unreadable.');
    assertEqualStudios(studio, serverStudio);
  }
  assertEqualStudios(replayCommits(initialRecords, commitRanks), serverStudio);
  assertBillingInvariants(serverStudio, today);
  const notices = phones.flatMap((phone) => phone.getStudioState().conflictNotices);
  return { commitCount: commitRanks.size, noticeCount: notices.length };
}

export function assertEqualStudios(actual: Studio | null, expected: Studio) {
  assert.deepEqual(JSON.parse(serializeStudio(actual)), JSON.parse(serializeStudio(expected)));
}

/** A saved edit is either committed or in a notice, and a failed one is neither. */
function assertSavesAreAccountedFor(phone: SimulatedPhone, commitRanks: CommitRanks) {
  const refusedEdits = phone.getStudioState().conflictNotices.flatMap(({ edits }) => edits);
  for (const attempt of phone.attempts) {
    const { editId, result } = attempt;
    const noticeCount = refusedEdits.filter(({ description }) => description === editId).length;
    const outcomeCount = noticeCount + Number(commitRanks.has(attempt));
    assert.ok(outcomeCount <= 1, `Edit ${editId} has ${outcomeCount} outcomes.`);
    if (result === 'saved') assert.equal(outcomeCount, 1, `Saved edit ${editId} was lost.`);
    if (result === 'failed') assert.equal(outcomeCount, 0, `Failed edit ${editId} was pushed.`);
  }
}

/** The only rule that a valid command can break is the one on activating a student. */
function assertNoticesHaveACause(phone: SimulatedPhone) {
  for (const { description, edits } of phone.getStudioState().conflictNotices) {
    const activatesStudent = edits[0]!.writes.some(
      ({ collection, fields }) => collection === 'students' && fields.status === 'active',
    );
    assert.ok(
      activatesStudent,
      `Edit ${description} was refused without breaking a rule: ${JSON.stringify(edits[0])}`,
    );
  }
}

/** One phone's writes reach each record in the order in which they were saved. */
function assertCommitOrder(phone: SimulatedPhone, commitRanks: CommitRanks) {
  const commitRanksByRecordKey = new Map<string, number>();
  for (const attempt of phone.attempts) {
    const commitRank = commitRanks.get(attempt);
    if (commitRank === undefined) continue;
    for (const key of attempt.edit.writes.map(getRecordKey)) {
      const previousCommitRank = commitRanksByRecordKey.get(key) ?? 0;
      assert.ok(commitRank >= previousCommitRank, `Edit ${attempt.editId} committed out of order.`);
      commitRanksByRecordKey.set(key, commitRank);
    }
  }
}

/**
 * Applies each committed edit exactly once, in commit order. Matching the server shows that every
 * field holds its last write and that no record is duplicated. After a run against the emulator,
 * it also shows that the in-memory back end agrees with Firestore and the real rules.
 */
function replayCommits(initialRecords: RecordLists, commitRanks: CommitRanks) {
  const backend = new MemoryBackend();
  const { uid } = backend.seedTeacher(initialRecords);
  for (const [{ editId, edit }] of [...commitRanks].sort((first, second) => first[1] - second[1])) {
    assert.ok(backend.commitEdit(uid, edit.writes, editId), `Edit ${editId} breaks a rule.`);
  }
  return buildStudio(backend.listRecords(uid));
}
