import { buildMembership } from '../../test/builders/familyStudio';
import { listMembershipNotices } from './membershipNotices';

it('has no notice for an approved family', () => {
  expect(listMembershipNotices({ teacher: buildMembership() })).toEqual([]);
});

it('lists a pending request before ended access', () => {
  const notices = listMembershipNotices({
    first: buildMembership({ status: 'removed' }),
    second: buildMembership({ status: 'pending', pendingStudentCount: 1 }),
  });
  expect(notices.map(({ kind }) => kind)).toEqual(['pending', 'removed']);
});

it('gives each rejection of a sibling its own id', () => {
  const [first] = listMembershipNotices({ teacher: buildMembership({ lastRejectedAt: 1 }) });
  const [second] = listMembershipNotices({ teacher: buildMembership({ lastRejectedAt: 2 }) });
  expect(first!.id).not.toBe(second!.id);
});
