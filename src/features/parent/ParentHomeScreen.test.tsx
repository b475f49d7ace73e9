import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { getFamilyOverviewCallable } from '../../../domain/api/families';
import { saveLessonNotes } from '../../../domain/edits/lessonCommands';
import {
  actAsync,
  expectLabel,
  expectText,
  openTab,
  pressControl,
} from '../../../test/app/drivers';
import {
  registerFamilyHandlers,
  renderParentApp,
  setMembership,
} from '../../../test/app/familyDrivers';
import { advanceTime, enableFakeTimers, MINUTE_MS } from '../../../test/app/fakeTime';
import {
  buildChenOverview,
  buildMembership,
  createChenStudio,
} from '../../../test/builders/familyStudio';
import type { MemoryBackend } from '../../../test/fakes/memoryBackend';
import { ServiceError } from '../../services/serviceError';

const MIA_CARD = /^Mia · Piano/;
const PENDING = { status: 'pending' as const, studentIds: [], pendingStudentCount: 1 };

function failOverview(backend: MemoryBackend) {
  backend.registerHandler(getFamilyOverviewCallable, () =>
    Promise.reject(new ServiceError('unknown')),
  );
}

function recordPayment(backend: MemoryBackend, amount: number) {
  backend.setRecords('teacher', { payments: [createChenStudio().recordPayment(amount)] });
}

function pullToRefresh() {
  return actAsync(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
}

afterEach(() => jest.useRealTimers());

describe('an approved family', () => {
  it('sees the balance, the next lesson and the homework', async () => {
    await renderParentApp();
    await expectLabel('Balance due, $400, Not invoiced yet');
    await expectLabel(
      /^Mia · Piano, Next lesson: Today, 4:00\sPM, Homework from Mar 9: Minuet in G/,
    );
  });

  it('sees which part of the balance is invoiced', async () => {
    const studio = createChenStudio();
    studio.issueInvoice('2027-03');
    await renderParentApp({ studio });
    await expectLabel(
      'Balance due, $400, March invoice · due Mar 16, Includes $200 not invoiced yet',
    );
  });

  it('sees an overpayment as paid ahead', async () => {
    const studio = createChenStudio();
    studio.recordPayment(25_000, '2027-03', 'mia');
    studio.recordPayment(20_000, '2027-03', 'leo');
    await renderParentApp({ studio });
    await expectLabel('Paid ahead, $50, Counts toward coming lessons');
  });

  it('sees one child’s debt beside a sibling’s prepayment', async () => {
    await renderParentApp({ prepareBackend: (backend) => recordPayment(backend, 40_000) });
    await expectLabel('Balance due, $0, $200 due for Leo, $200 paid ahead for Mia');
  });

  it('opens a child’s lessons and notes', async () => {
    await renderParentApp();
    await pressControl(MIA_CARD);
    await expectLabel(/^Tuesday, Mar 23, 4:00/);
    await expectText('Scales');
  });

  it('sees each studio in its own currency and time zone', async () => {
    await renderParentApp({
      prepareBackend(backend) {
        const settings = {
          id: 'tokyo',
          studioName: 'Ueno Strings',
          currency: 'JPY',
          timeZone: 'Asia/Tokyo',
        };
        backend.seedTeacher(createChenStudio(settings).listRecords());
        backend.setProfile('parent', {
          role: 'parent',
          memberships: { teacher: buildMembership(), tokyo: buildMembership() },
        });
      },
    });
    await expectLabel(/^Balance due, \$400/);
    await expectLabel(/^Balance due, ¥400/);
    await expectLabel(/^Mia · Piano, Next lesson: Mar 23/);
  });
});

describe('a change of membership', () => {
  it('replaces the waiting state with the children', async () => {
    const { backend } = await renderParentApp({ membership: PENDING });
    await expectText('Waiting for approval');
    await setMembership(backend, {});
    await expectLabel(MIA_CARD);
  });

  it('replaces the waiting state with the rejection', async () => {
    const { backend } = await renderParentApp({ membership: PENDING });
    await setMembership(backend, { status: 'rejected', studentIds: [], lastRejectedAt: 1 });
    await expectText('Request not approved');
  });

  it('shows a sibling’s rejection until it is dismissed', async () => {
    await renderParentApp({ membership: { lastRejectedAt: 1 } });
    await pressControl('Dismiss');
    expect(screen.queryByText(/didn’t approve/)).not.toBeOnTheScreen();
  });

  it('hides an unlinked child without a successful load', async () => {
    const { backend } = await renderParentApp();
    await expectLabel(MIA_CARD);
    failOverview(backend);
    await setMembership(backend, { studentIds: ['leo'] });
    expect(screen.queryByLabelText(MIA_CARD)).not.toBeOnTheScreen();
    await expectLabel(/^Balance due, \$200/);
  });

  it('clears an open child screen when access ends', async () => {
    const { backend } = await renderParentApp();
    await pressControl(MIA_CARD);
    await setMembership(backend, { status: 'removed', studentIds: [] });
    await pressControl('Go back');
    await expectText('Your access has ended');
  });

  it('erases the stored overview when access ends', async () => {
    const { backend, device } = await renderParentApp();
    await expectLabel(MIA_CARD);
    await setMembership(backend, { status: 'removed', studentIds: [] });
    const rows = await device.storage.multiGet(await device.storage.getAllKeys());
    expect(JSON.stringify(rows)).not.toContain('Minuet');
  });
});

describe('the overview', () => {
  it('loads once for a launch', async () => {
    enableFakeTimers();
    const { backend } = await renderParentApp();
    await advanceTime(MINUTE_MS);
    expect(backend.functionCalls).toHaveLength(1);
  });

  it('is readable after an offline restart', async () => {
    const app = await renderParentApp();
    await expectLabel(MIA_CARD);
    await app.goOffline();
    await app.restart();
    await expectLabel(MIA_CARD);
    await expectText(/^You’re offline. Last updated Mar 16/);
  });

  it('reloads when the teacher writes homework', async () => {
    const studio = createChenStudio();
    const { backend } = await renderParentApp({ studio });
    await expectLabel(MIA_CARD);
    studio.applyEdits(saveLessonNotes(studio.getLesson('2027-03-16'), { homework: 'Arpeggios' }));
    backend.setRecords('teacher', { occurrences: studio.listRecords().occurrences });
    await expectText('Arpeggios');
  });

  it('reloads when the teacher records a payment', async () => {
    const { backend } = await renderParentApp();
    await expectLabel(MIA_CARD);
    const { id, ...fields } = createChenStudio().recordPayment(4000);
    backend.commitEdit('teacher', [{ collection: 'payments', id, fields }], 'edit', 'mia');
    await expectText('$360');
  });

  it('reloads on returning to the foreground', async () => {
    const { backend, device } = await renderParentApp();
    await actAsync(() => device.lifecycle.setIsForeground(false));
    recordPayment(backend, 4000);
    await actAsync(() => device.lifecycle.setIsForeground(true));
    expect(screen.getByText('$360')).toBeOnTheScreen();
  });

  it('reloads on returning to the Home tab', async () => {
    const { backend } = await renderParentApp();
    await openTab('Chat');
    recordPayment(backend, 4000);
    await openTab('Home');
    await expectText('$360');
  });

  it('reloads on a pull', async () => {
    const { backend } = await renderParentApp();
    recordPayment(backend, 4000);
    await pullToRefresh();
    expect(screen.getByText('$360')).toBeOnTheScreen();
  });

  it('ignores a response that a newer one overtook', async () => {
    const { backend } = await renderParentApp();
    let resolveStaleRequest = () => {};
    backend.registerHandler(
      getFamilyOverviewCallable,
      () =>
        new Promise((resolve) => {
          resolveStaleRequest = () => resolve({ studios: [buildChenOverview()] });
        }),
    );
    await actAsync(() => void screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
    registerFamilyHandlers(backend);
    recordPayment(backend, 4000);
    await pullToRefresh();
    await actAsync(resolveStaleRequest);
    expect(screen.getByText('$360')).toBeOnTheScreen();
  });

  it('stays visible when a reload fails', async () => {
    const { backend } = await renderParentApp();
    await expectLabel(MIA_CARD);
    failOverview(backend);
    await pullToRefresh();
    await expectText(/^Couldn’t refresh/);
    await expectLabel(MIA_CARD);
  });

  it('offers a retry when the first load fails', async () => {
    const { backend } = await renderParentApp({ prepareBackend: failOverview });
    const retryButton = await screen.findByLabelText('Try again');
    registerFamilyHandlers(backend);
    await actAsync(() => fireEvent.press(retryButton));
    expect(screen.getByLabelText(MIA_CARD)).toBeOnTheScreen();
  });
});
