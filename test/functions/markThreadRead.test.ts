import type { DocumentReference } from 'firebase-admin/firestore';
import { markThreadReadCallable } from '../../domain/api/chat';
import { closeClients, createParentClient } from '../emulator/clients';
import type { SignedInClient } from '../emulator/clients';
import { addMessage, callAs, createPaidTeacher } from './familyFixtures';

let teacher: SignedInClient;
let parent: SignedInClient & { familyId: string };

function markThreadRead(reader: SignedInClient) {
  const thread = { teacherId: teacher.uid, familyId: parent.familyId };
  return callAs(reader, markThreadReadCallable, thread);
}

async function getReadAt(message: DocumentReference) {
  return (await message.get()).get('readAt');
}

beforeEach(async () => {
  teacher = await createPaidTeacher();
  parent = await createParentClient(teacher.uid, ['mia']);
});
afterAll(closeClients);

test.each([
  ['teacher', 'parent'],
  ['parent', 'teacher'],
] as const)('the %s marks only the messages of the %s', async (readerRole, senderRole) => {
  const receivedMessage = await addMessage(teacher, parent.familyId, senderRole);
  const sentMessage = await addMessage(teacher, parent.familyId, readerRole);

  await markThreadRead({ teacher, parent }[readerRole]);

  expect(await getReadAt(receivedMessage)).not.toBeNull();
  expect(await getReadAt(sentMessage)).toBeNull();
});

test('leaves other threads unread', async () => {
  const message = await addMessage(teacher, 'another-family', 'parent');
  await markThreadRead(teacher);
  expect(await getReadAt(message)).toBeNull();
});

test('keeps the first readAt', async () => {
  const message = await addMessage(teacher, parent.familyId, 'parent');
  await markThreadRead(teacher);
  const firstReadAt = await getReadAt(message);
  await markThreadRead(teacher);
  expect(await getReadAt(message)).toEqual(firstReadAt);
});
