import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { markThreadReadCallable } from '../../../domain/api/chat';
import { MILLISECONDS_PER_DAY } from '../../../domain/dates/time';
import type { Message } from '../../../domain/records/message';
import {
  actAsync,
  expectLabel,
  expectText,
  openRoute,
  pressControl,
  typeText,
} from '../../../test/app/drivers';
import { listRequests, registerFamilyHandlers } from '../../../test/app/familyDrivers';
import { renderApp } from '../../../test/app/renderApp';
import { EXPIRED_PLAN } from '../../../test/builders/plans';
import { buildMessage, buildMessages, createChenStudio } from '../../../test/builders/familyStudio';
import { ServiceError } from '../../services/serviceError';

async function renderChat(messages: Message[] = [], studio = createChenStudio()) {
  const app = await renderApp({
    studio,
    prepareBackend(backend) {
      registerFamilyHandlers(backend);
      backend.setMessages('teacher', messages);
    },
  });
  await openRoute('Chat', { familyId: 'chen' });
  return app;
}

function getMessageList() {
  return screen.UNSAFE_getAllByType(FlatList).find(({ props }) => props.inverted)!;
}

function listLoadedBodies() {
  return getMessageList().props.data.map(({ body }: Message) => body);
}

function scrollToOldest() {
  return actAsync(() => getMessageList().props.onEndReached());
}

async function sendText(text: string) {
  await typeText('Message', text);
  await pressControl('Send');
}

describe('sending', () => {
  it('shows the trimmed message and clears the composer', async () => {
    await renderChat();
    await sendText(' See you at 4 \n');
    await expectLabel(/^You: See you at 4, .* · Sent$/);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  it('keeps the text after a failure and retries with the same id', async () => {
    const { client } = await renderChat();
    const sendMessage = jest
      .spyOn(client.services.chat, 'sendMessage')
      .mockRejectedValueOnce(new ServiceError('unknown'));
    await sendText('Hello');
    await expectText(/^Not sent/);
    await pressControl('Send');
    await expectLabel(/^You: Hello/);
    expect(sendMessage.mock.calls[1]).toEqual(sendMessage.mock.calls[0]);
  });

  it('keeps text that is typed during the request', async () => {
    const { client } = await renderChat();
    client.goOffline();
    await typeText('Message', 'Hello');
    await actAsync(() => void fireEvent.press(screen.getByLabelText('Send')));
    await typeText('Message', 'Hello again');
    await actAsync(client.goOnline);
    await expectLabel(/^You: Hello,/);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('again');
  });

  it('accepts 2,000 characters and no more', async () => {
    await renderChat();
    await typeText('Message', 'a'.repeat(2000));
    expect(screen.getByLabelText('Send')).toBeEnabled();
    await typeText('Message', 'a'.repeat(2001));
    expect(screen.getByLabelText('Send')).toBeDisabled();
  });

  it('is disabled offline', async () => {
    const app = await renderChat();
    await typeText('Message', 'Hello');
    await app.goOffline();
    await expectText('You’re offline');
    expect(screen.getByLabelText('Send')).toBeDisabled();
  });

  it('keeps the draft across a restart', async () => {
    const app = await renderChat();
    await typeText('Message', 'Hello');
    await app.restart();
    await openRoute('Chat', { familyId: 'chen' });
    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Hello');
  });

  it('is unavailable after the plan has ended', async () => {
    await renderChat([buildMessage(1)], createChenStudio(EXPIRED_PLAN));
    await expectText('Message 1');
    expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
  });
});

describe('read state', () => {
  it('is set by opening the thread', async () => {
    const { backend } = await renderChat([buildMessage(1)]);
    await waitFor(() => expect(backend.listMessages('teacher')[0]?.readAt).not.toBeNull());
  });

  it('waits until the app returns to the foreground', async () => {
    const { backend, device } = await renderChat();
    await actAsync(() => device.lifecycle.setIsForeground(false));
    await actAsync(() => backend.setMessages('teacher', [buildMessage(1)]));
    expect(listRequests(backend, markThreadReadCallable)).toHaveLength(0);
    await actAsync(() => device.lifecycle.setIsForeground(true));
    expect(listRequests(backend, markThreadReadCallable)).toHaveLength(1);
  });

  it('waits while another screen covers the thread', async () => {
    const { backend } = await renderChat();
    await openRoute('StudentCard', { studentId: 'mia' });
    await actAsync(() => backend.setMessages('teacher', [buildMessage(1)]));
    expect(listRequests(backend, markThreadReadCallable)).toHaveLength(0);
    await pressControl('Back');
    expect(listRequests(backend, markThreadReadCallable)).toHaveLength(1);
  });

  it('shows on the sender’s newest message', async () => {
    await renderChat([buildMessage(1, { senderRole: 'teacher', readAt: 1 })]);
    await expectText(/^3:00\sPM · Read$/);
  });
});

describe('a thread of 5,000 messages', () => {
  const messages = buildMessages(5000, 1).map((message) => ({ ...message, readAt: 1 }));

  it('loads only the newest page', async () => {
    await renderChat(messages);
    expect(listLoadedBodies()).toEqual(buildMessages(5000, 4971).map(({ body }) => body));
  });

  it('has no gap or duplicate when messages arrive between earlier pages', async () => {
    const { backend } = await renderChat(messages);
    await scrollToOldest();
    await actAsync(() => backend.setMessages('teacher', buildMessages(5005, 5001)));
    await scrollToOldest();
    expect(listLoadedBodies()).toEqual(buildMessages(5005, 4911).map(({ body }) => body));
  });

  it('mounts only some of the loaded rows', async () => {
    await renderChat(messages);
    await scrollToOldest();
    expect(screen.getAllByText(/^Message \d+$/).length).toBeLessThan(listLoadedBodies().length);
  });

  it('offers a retry when an earlier page fails', async () => {
    const app = await renderChat(messages);
    await app.goOffline();
    await scrollToOldest();
    await app.goOnline();
    await pressControl('Load earlier messages');
    expect(listLoadedBodies()).toHaveLength(60);
  });
});

it('separates the days', async () => {
  await renderChat([buildMessage(-MILLISECONDS_PER_DAY), buildMessage(1), buildMessage(2)]);
  await expectText('Yesterday');
  await expectText('Today');
});

it('resumes after the listener fails', async () => {
  const { backend, client } = await renderChat([buildMessage(1)]);
  await actAsync(() => client.failListeners());
  await expectText(/Reconnecting/);
  backend.setMessages('teacher', [buildMessage(2)]);
  await expectText('Message 2');
});
