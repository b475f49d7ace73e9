import { screen } from '@testing-library/react-native';
import { markThreadReadCallable } from '../../../domain/api/chat';
import {
  actAsync,
  expectLabel,
  expectText,
  openTab,
  pressControl,
  typeText,
} from '../../../test/app/drivers';
import { listRequests, renderParentApp, setMembership } from '../../../test/app/familyDrivers';
import { EXPIRED_PLAN } from '../../../test/builders/plans';
import { buildTeacher } from '../../../test/builders/testStudio';
import {
  buildMembership,
  buildMessage,
  createChenStudio,
} from '../../../test/builders/familyStudio';

const TEACHER_MESSAGE = buildMessage(1, { senderRole: 'teacher' });

it('leaves a message unread until the Chat tab is visible', async () => {
  const { backend } = await renderParentApp();
  await openTab('Chat');
  await openTab('Home');
  await actAsync(() => backend.setMessages('teacher', [TEACHER_MESSAGE]));
  await expectLabel('Chat, 1 new');
  expect(listRequests(backend, markThreadReadCallable)).toEqual([]);
  await openTab('Chat');
  expect(await screen.findByRole('tab', { name: 'Chat' })).toBeSelected();
});

it('sends to the selected studio', async () => {
  const { backend } = await renderParentApp({
    prepareBackend(server) {
      server.seedTeacher(createChenStudio({ id: 'birch', studioName: 'Birch Lane' }).listRecords());
      server.setProfile('parent', {
        role: 'parent',
        memberships: { teacher: buildMembership(), birch: buildMembership() },
      });
    },
  });
  await openTab('Chat');
  await pressControl('Birch Lane');
  await typeText('Message', 'Hello');
  await pressControl('Send');
  expect(backend.listMessages('birch')).toMatchObject([{ senderRole: 'parent', body: 'Hello' }]);
});

it('is read-only after the studio’s plan has ended', async () => {
  await renderParentApp({ studio: createChenStudio(EXPIRED_PLAN) });
  await openTab('Chat');
  await expectText(/^Chat is paused/);
  expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
});

it('turns read-only when a message is refused because the plan ended meanwhile', async () => {
  const { backend } = await renderParentApp();
  await openTab('Chat');
  backend.setRecords('teacher', { teachers: [buildTeacher(EXPIRED_PLAN)] });
  await typeText('Message', 'Hello');
  await pressControl('Send');
  await expectText(/^Chat is paused/);
});

it('closes when access ends', async () => {
  const { backend } = await renderParentApp({
    prepareBackend: (server) => server.setMessages('teacher', [TEACHER_MESSAGE]),
  });
  await openTab('Chat');
  await expectText('Message 1');
  await setMembership(backend, { status: 'removed', studentIds: [] });
  expect(screen.queryByText('Message 1')).not.toBeOnTheScreen();
});
