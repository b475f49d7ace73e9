import { screen } from '@testing-library/react-native';
import {
  rejectEnrollmentCallable,
  setEnrollmentLinkCallable,
} from '../../../domain/api/enrollment';
import {
  approveJoinRequestCallable,
  rejectJoinRequestCallable,
  removeFamilyAccessCallable,
} from '../../../domain/api/families';
import type { RecordLists } from '../../../domain/records/collections';
import {
  actAsync,
  chooseMenuItem,
  expectLabel,
  expectText,
  openTab,
  pressControl,
  toggleSwitch,
} from '../../../test/app/drivers';
import { listRequests } from '../../../test/app/familyDrivers';
import { renderApp } from '../../../test/app/renderApp';
import { EXPIRED_PLAN, PAID_PLAN } from '../../../test/builders/plans';
import {
  buildEnrollmentRequest,
  buildFamily,
  buildMessage,
  buildPendingFamily,
  createChenStudio,
} from '../../../test/builders/familyStudio';
import { TestStudio } from '../../../test/builders/testStudio';
import { ServiceError } from '../../services/serviceError';

const LINK = { token: 'token1', enabled: true };
const LINK_URL = 'https://functions.example.com/enroll/token1';

async function renderFamilies(records: RecordLists = {}, studio = createChenStudio()) {
  const app = await renderApp({
    studio,
    prepareBackend(backend) {
      backend.setRecords('teacher', records);
      backend.registerHandler(approveJoinRequestCallable, () => null);
      backend.registerHandler(rejectJoinRequestCallable, () => null);
      backend.registerHandler(rejectEnrollmentCallable, () => null);
      backend.registerHandler(removeFamilyAccessCallable, () => null);
    },
  });
  await openTab('Families');
  return app;
}

describe('a join request', () => {
  const records = { families: [buildPendingFamily('ben')] };

  it('is approved with one tap', async () => {
    const { backend } = await renderFamilies(records);
    await pressControl('Approve Ben Walsh');
    expect(listRequests(backend, approveJoinRequestCallable)).toEqual([
      { familyId: 'pending-ben', studentId: 'ben', replacedFamilyId: null },
    ]);
  });

  it('asks before it takes the student from another family', async () => {
    const { backend } = await renderFamilies({ families: [buildPendingFamily('mia')] });
    await pressControl('Approve Mia Chen');
    await expectText(/wei@example.com will stop seeing Mia’s lessons/);
    expect(listRequests(backend, approveJoinRequestCallable)).toEqual([]);
    await pressControl('Move and approve');
    expect(listRequests(backend, approveJoinRequestCallable)).toMatchObject([
      { replacedFamilyId: 'chen' },
    ]);
  });

  it('is rejected after a confirmation', async () => {
    const { backend } = await renderFamilies(records);
    await pressControl('Reject Ben Walsh');
    await pressControl('Reject request');
    expect(listRequests(backend, rejectJoinRequestCallable)).toEqual([
      { familyId: 'pending-ben', studentId: 'ben' },
    ]);
  });

  it('shows the server’s refusal', async () => {
    const { backend } = await renderFamilies(records);
    backend.registerHandler(approveJoinRequestCallable, () => {
      throw new ServiceError('refused', { message: 'This request was withdrawn.' });
    });
    await pressControl('Approve Ben Walsh');
    await expectText('This request was withdrawn.');
  });

  it('cannot be approved offline', async () => {
    const app = await renderFamilies(records);
    await app.goOffline();
    await expectText('You’re offline.');
    expect(screen.getByLabelText('Approve Ben Walsh')).toBeDisabled();
  });

  it('cannot be approved after the plan has ended', async () => {
    await renderFamilies(records, createChenStudio(EXPIRED_PLAN));
    await expectText(/Your plan has ended/);
    expect(screen.getByLabelText('Approve Ben Walsh')).toBeDisabled();
  });
});

describe('an enrollment request', () => {
  const records = { enrollmentRequests: [buildEnrollmentRequest()] };

  it('opens the prefilled student form on approval', async () => {
    await renderFamilies(records);
    await pressControl('Approve Sam Ortiz');
    expect(await screen.findByLabelText('First name')).toHaveDisplayValue('Sam');
  });

  it('is rejected after a confirmation', async () => {
    const { backend } = await renderFamilies(records);
    await pressControl('Reject Sam Ortiz');
    await pressControl('Reject request');
    expect(listRequests(backend, rejectEnrollmentCallable)).toEqual([{ requestId: 'request1' }]);
  });
});

describe('an approved family', () => {
  it('shows its unread count on its row and on the tab', async () => {
    const { backend } = await renderFamilies();
    await actAsync(() => backend.setMessages('teacher', [buildMessage(1), buildMessage(2)]));
    await expectLabel('Chat with Chen family, Leo, Mia, 2 new');
    await expectLabel('Families, 2 new');
  });

  it('is the only kind whose messages count', async () => {
    const { backend } = await renderFamilies({
      families: [buildFamily({ id: 'kim', status: 'removed' })],
    });
    await actAsync(() =>
      backend.setMessages('teacher', [buildMessage(1), buildMessage(2, { familyId: 'kim' })]),
    );
    await expectLabel('Families, 1 new');
  });

  it('loses access after a confirmation', async () => {
    const { backend } = await renderFamilies();
    await chooseMenuItem('Options for Chen family', 'Remove access');
    await pressControl('Remove');
    expect(listRequests(backend, removeFamilyAccessCallable)).toEqual([{ familyId: 'chen' }]);
  });
});

describe('the enrollment link', () => {
  it('appears once it is turned on', async () => {
    const { backend } = await renderFamilies();
    backend.registerHandler(setEnrollmentLinkCallable, ({ enabled }) => {
      const teacher = backend.getRecord('teacher', 'teachers', 'teacher')!;
      backend.setRecords('teacher', {
        teachers: [{ ...teacher, enrollmentLink: { ...LINK, enabled } }],
      });
      return { ...LINK, enabled };
    });
    await toggleSwitch('Enrollment link');
    await expectText(LINK_URL);
  });

  it('is copied', async () => {
    const { device } = await renderFamilies({}, createChenStudio({ enrollmentLink: LINK }));
    await pressControl('Copy link');
    expect(device.sharing.copiedTexts).toEqual([LINK_URL]);
  });

  it('is shared with the studio’s name', async () => {
    const { device } = await renderFamilies({}, createChenStudio({ enrollmentLink: LINK }));
    await pressControl('Share');
    expect(device.sharing.sharedTexts).toEqual([
      `Request lessons at Maple Street Music: ${LINK_URL}`,
    ]);
  });
});

it('leads from the empty state to the student list', async () => {
  await renderFamilies({}, new TestStudio(PAID_PLAN));
  await expectText('No families yet');
  await pressControl('Choose a student');
  expect(screen.getByRole('tab', { name: 'Students' })).toBeSelected();
});

it('offers the upgrade on the free tier', async () => {
  await renderFamilies({}, new TestStudio());
  await expectLabel('See plans');
  expect(screen.queryByText('Add families')).not.toBeOnTheScreen();
});
