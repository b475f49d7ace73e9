import { randomUUID } from 'node:crypto';
import type { FamilySeed } from '../../dev/demo/seedStudio';
import type { Message } from '../../domain/records/message';
import type { Role } from '../../domain/records/user';
import { expirePlan, grantPlan } from './admin';
import { closeClients, createParentClient, createTeacherClient } from './clients';
import { RecordingObserver } from './recordingObserver';

async function createThread(messages: FamilySeed['messages'] = []) {
  const teacher = await createTeacherClient();
  await grantPlan(teacher.uid);
  const parent = await createParentClient(teacher.uid, [], { messages });
  return {
    teacherChat: teacher.services.chat,
    parentChat: parent.services.chat,
    thread: { teacherId: teacher.uid, familyId: parent.familyId },
  };
}

function buildMessage(senderRole: Role, body: string) {
  return { id: randomUUID(), senderRole, body };
}

function listBodies(messages: Message[]) {
  return messages.map(({ body }) => body);
}

afterAll(closeClients);

test('both sides’ messages arrive newest first, with the server’s time', async () => {
  const { teacherChat, parentChat, thread } = await createThread();
  const observer = new RecordingObserver<Message[]>();
  parentChat.watchLatestMessages(thread, 10, observer);
  await teacherChat.sendMessage(thread, buildMessage('teacher', 'Hello'));
  await parentChat.sendMessage(thread, buildMessage('parent', 'Hi'));
  expect(await observer.waitForValue(({ length }) => length === 2)).toMatchObject([
    { body: 'Hi', senderRole: 'parent', sentAt: expect.any(Number), readAt: null },
    { body: 'Hello', senderRole: 'teacher' },
  ]);
});

test('paging returns each message once when several share a sentAt', async () => {
  const bodies = ['a', 'b', 'c', 'd', 'e'];
  const { parentChat, thread } = await createThread(
    bodies.map((body) => ({ senderRole: 'teacher', body, sentAt: 1000 })),
  );
  const observer = new RecordingObserver<Message[]>();
  parentChat.watchLatestMessages(thread, 2, observer);
  const firstPage = await observer.waitForValue();
  const secondPage = await parentChat.fetchEarlierMessages(thread, firstPage[1]!, 2);
  const lastPage = await parentChat.fetchEarlierMessages(thread, secondPage[1]!, 2);
  expect(listBodies([...firstPage, ...secondPage, ...lastPage]).sort()).toEqual(bodies);
});

test('each side’s unread messages are those that the other sent', async () => {
  const { teacherChat, parentChat, thread } = await createThread([
    { senderRole: 'parent', body: 'Already read', sentAt: 1000 },
    { senderRole: 'parent', body: 'For the teacher', sentAt: 2000 },
  ]);
  await teacherChat.sendMessage(thread, buildMessage('teacher', 'For the parent'));
  const teacherObserver = new RecordingObserver<Message[]>();
  const parentObserver = new RecordingObserver<Message[]>();
  teacherChat.watchUnreadMessages({ teacherId: thread.teacherId }, 'teacher', teacherObserver);
  parentChat.watchUnreadMessages(thread, 'parent', parentObserver);
  expect(listBodies(await teacherObserver.waitForValue())).toEqual(['For the teacher']);
  expect(listBodies(await parentObserver.waitForValue())).toEqual(['For the parent']);
});

test('retrying a delivered message succeeds without a duplicate', async () => {
  const { parentChat, thread } = await createThread();
  const message = buildMessage('parent', 'Hi');
  await parentChat.sendMessage(thread, message);
  await parentChat.sendMessage(thread, message);
  const observer = new RecordingObserver<Message[]>();
  parentChat.watchLatestMessages(thread, 10, observer);
  expect(listBodies(await observer.waitForValue())).toEqual(['Hi']);
});

test('sending is refused after the plan expires', async () => {
  const { teacherChat, parentChat, thread } = await createThread();
  await expirePlan(thread.teacherId);
  await expect(
    teacherChat.sendMessage(thread, buildMessage('teacher', 'Hello')),
  ).rejects.toMatchObject({ code: 'refused' });
  await expect(parentChat.sendMessage(thread, buildMessage('parent', 'Hi'))).rejects.toMatchObject({
    code: 'refused',
  });
});

test('a parent cannot watch another family’s thread', async () => {
  const { parentChat, thread } = await createThread();
  const observer = new RecordingObserver<Message[]>();
  parentChat.watchLatestMessages({ ...thread, familyId: 'another' }, 10, observer);
  expect(await observer.waitForError()).toMatchObject({ code: 'refused' });
});
