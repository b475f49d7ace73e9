import { getLocalMailSettings } from '../../../dev/mail/localMailSettings';
import { startSmtpServer } from '../../../dev/mail/smtpServer';
import type { LocalServer, ReceivedMessage } from '../../../dev/mail/smtpServer';
import type { DeliveryMethod } from '../../../domain/api/invoices';
import { MILLISECONDS_PER_DAY } from '../../../domain/dates/time';
import { cancelOccurrence } from '../../../domain/edits/lessonCommands';
import { extractPdfLines } from '../../../test/builders/pdfText';
import { TestStudio } from '../../../test/builders/testStudio';
import { closeClients, createTeacherClient } from '../../../test/emulator/clients';
import type { SignedInClient } from '../../../test/emulator/clients';
import { createMailer } from '../mail/mailer';
import type { Mailer } from '../mail/mailer';
import { queryRecords } from '../shared/readRecords';
import { DAILY_EMAIL_LIMIT, LEASE_DURATION_MS } from './claims';
import { getCountersRef } from './invoiceCounters';
import { sendInvoices } from './sendInvoices';

jest.mock('firebase-functions/logger');

const NOW = Date.parse('2027-03-01T18:00:00Z');

let studio: TestStudio;
let teacher: SignedInClient;
let smtpServer: LocalServer;
let messages: ReceivedMessage[];
let mailer: Mailer;

beforeEach(async () => {
  studio = new TestStudio()
    .addStudent({ parentEmail: 'wei@example.com' })
    .addStudent({ id: 'ben', parentEmail: 'ann@example.com' });
  teacher = await createTeacherClient(studio.listRecords());
  messages = [];
  await startMail();
});

afterEach(stopMail);
afterAll(closeClients);

async function startMail() {
  smtpServer = await startSmtpServer(0, (message) => messages.push(message));
  mailer = createMailer(getLocalMailSettings(smtpServer.port));
}

async function stopMail() {
  mailer.close();
  await smtpServer.close();
}

async function sendMarch({
  timestamp = NOW,
  studentIds = ['mia'],
  method = 'email' as DeliveryMethod,
  sender = mailer,
} = {}) {
  const caller = { uid: teacher.uid, email: teacher.login.email, authenticatedAt: timestamp };
  const results = await sendInvoices(
    { month: '2027-03', studentIds, method },
    caller,
    sender,
    timestamp,
  );
  return results.map(({ outcome }) => outcome);
}

/** Sends with a mailer whose server has stopped. */
async function sendMarchWhileSmtpIsDown(studentIds = ['mia']) {
  await smtpServer.close();
  const outcomes = await sendMarch({ studentIds });
  mailer.close();
  await startMail();
  return outcomes;
}

/** Starts a send that halts after the SMTP server accepts the message. Returns a function that resumes it. */
function haltAfterAcceptance() {
  return new Promise<() => Promise<string[]>>((onHalted) => {
    const outcomes: Promise<string[]> = sendMarch({
      sender: {
        ...mailer,
        async sendMessage(message) {
          await mailer.sendMessage(message);
          await new Promise<void>((resume) =>
            onHalted(() => {
              resume();
              return outcomes;
            }),
          );
        },
      },
    });
  });
}

/** Sends through a session that drops after the SMTP server has accepted the message. */
function sendMarchWithLostReply() {
  return sendMarch({
    sender: {
      ...mailer,
      async sendMessage(message) {
        await mailer.sendMessage(message);
        throw Object.assign(new Error('Connection closed unexpectedly'), { code: 'ECONNECTION' });
      },
    },
  });
}

async function waiveLesson() {
  const { writes } = cancelOccurrence(studio.getLesson('2027-03-16'), 'waived');
  await teacher.services.database.pushWrites(teacher.uid, writes, 'waive');
}

function listInvoices() {
  return queryRecords(teacher.uid, 'invoices');
}

test('dates the invoice in the studio’s time zone and adds the due days', async () => {
  await sendMarch({ timestamp: Date.parse('2027-03-02T03:00:00Z') });

  expect(await listInvoices()).toMatchObject([{ issuedOn: '2027-03-01', dueOn: '2027-03-15' }]);
});

test('sends nothing to a server without TLS when TLS is required', async () => {
  const sender = createMailer({ ...getLocalMailSettings(smtpServer.port), requiresTls: true });

  expect(await sendMarch({ sender })).toEqual(['mailUnavailable']);
  expect(messages).toEqual([]);
  sender.close();
});

describe('when SMTP is down', () => {
  test('every invoice stays a draft', async () => {
    expect(await sendMarchWhileSmtpIsDown(['mia', 'ben'])).toEqual([
      'mailUnavailable',
      'mailUnavailable',
    ]);
    expect(await listInvoices()).toEqual([]);
  });

  test('an immediate retry succeeds and leaves no gap in the numbers', async () => {
    await sendMarchWhileSmtpIsDown(['ben', 'mia']);

    await sendMarch({ studentIds: ['ben', 'mia'] });

    expect(await listInvoices()).toMatchObject([{ number: 1 }, { number: 2 }]);
  });

  test('the next invoice takes the number of one that is never retried', async () => {
    await sendMarchWhileSmtpIsDown(['mia']);

    await sendMarch({ studentIds: ['ben'] });

    expect(await listInvoices()).toMatchObject([{ studentId: 'ben', number: 1 }]);
  });

  test('a failed reissue does not free the number of the sent invoice', async () => {
    await sendMarch();
    await waiveLesson();
    await sendMarchWhileSmtpIsDown();

    await sendMarch({ studentIds: ['ben'] });

    expect(await listInvoices()).toMatchObject([{ number: 2 }, { number: 1 }]);
  });

  test('a reissue leaves the earlier snapshot', async () => {
    await sendMarch();
    const sentInvoices = await listInvoices();
    await waiveLesson();

    expect(await sendMarchWhileSmtpIsDown()).toEqual(['mailUnavailable']);
    expect(await listInvoices()).toEqual(sentInvoices);
  });
});

describe('after a session that dropped before its reply', () => {
  beforeEach(sendMarchWithLostReply);

  test('no other invoice takes the number', async () => {
    await sendMarch({ studentIds: ['ben'] });

    expect(await listInvoices()).toMatchObject([{ studentId: 'ben', number: 2 }]);
  });

  test('a retry that certainly fails keeps the number reserved', async () => {
    await sendMarchWhileSmtpIsDown();

    await sendMarch({ studentIds: ['ben', 'mia'] });

    expect(await listInvoices()).toMatchObject([{ number: 2 }, { number: 1 }]);
  });

  test('a retry with changed charges is the next revision', async () => {
    await waiveLesson();

    await sendMarch();

    expect(await listInvoices()).toMatchObject([{ number: 1, revision: 2 }]);
  });
});

describe('after a crash that follows SMTP acceptance', () => {
  let resumeFirstSend: () => Promise<string[]>;

  beforeEach(async () => {
    resumeFirstSend = await haltAfterAcceptance();
  });

  test('a retry during the lease sends nothing', async () => {
    expect(await sendMarch({ timestamp: NOW + LEASE_DURATION_MS - 1 })).toEqual(['inProgress']);
    expect(messages).toHaveLength(1);
  });

  test('a retry on the next day repeats the Message-ID, the number and the dates', async () => {
    expect(await sendMarch({ timestamp: NOW + MILLISECONDS_PER_DAY })).toEqual(['emailed']);

    const [first, second] = messages.map(({ mail }) => ({
      messageId: mail.messageId,
      pdfLines: extractPdfLines(mail.attachments[0]!.content),
    }));
    expect(second).toEqual(first);
    expect(await listInvoices()).toMatchObject([
      { number: 1, revision: 1, issuedOn: '2027-03-01' },
    ]);
  });

  test('a retry with changed charges has a new Message-ID', async () => {
    await waiveLesson();

    await sendMarch({ timestamp: NOW + LEASE_DURATION_MS });

    expect(new Set(messages.map(({ mail }) => mail.messageId)).size).toBe(2);
  });

  test('a retry with changed charges is the next revision', async () => {
    await waiveLesson();

    await sendMarch({ timestamp: NOW + LEASE_DURATION_MS });

    expect(await listInvoices()).toMatchObject([{ number: 1, revision: 2 }]);
  });

  test('marking as sent keeps the dates that the email printed', async () => {
    await sendMarch({ timestamp: NOW + MILLISECONDS_PER_DAY, method: 'manual' });

    expect(await listInvoices()).toMatchObject([{ issuedOn: '2027-03-01', sentTo: null }]);
  });

  test('the first call cannot overwrite the snapshot of the retry', async () => {
    await waiveLesson();
    await sendMarch({ timestamp: NOW + LEASE_DURATION_MS });

    await resumeFirstSend();

    expect(await listInvoices()).toMatchObject([{ number: 1, total: 16000 }]);
  });
});

describe('one email below the daily limit', () => {
  beforeEach(async () => {
    const emailCount = DAILY_EMAIL_LIMIT - 1;
    await getCountersRef(teacher.uid).set({ lastNumber: 0, emailDate: '2027-03-01', emailCount });
  });

  test('only one more email is sent', async () => {
    expect(await sendMarch({ studentIds: ['mia', 'ben'] })).toEqual([
      'emailed',
      'dailyLimitReached',
    ]);
    expect(messages).toHaveLength(1);
  });

  test('marking as sent is not limited', async () => {
    await sendMarch();

    expect(await sendMarch({ studentIds: ['ben'], method: 'manual' })).toEqual(['markedAsSent']);
  });

  test('the count restarts on the next day', async () => {
    const timestamp = NOW + MILLISECONDS_PER_DAY;

    expect(await sendMarch({ timestamp, studentIds: ['mia', 'ben'] })).toEqual([
      'emailed',
      'emailed',
    ]);
  });
});
