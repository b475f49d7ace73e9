import {
  buildEnrollmentRequest,
  buildFamily,
  buildMessage,
  buildPendingFamily,
  createChenStudio,
} from '../../test/builders/familyStudio';
import type { Message } from '../records/message';
import { countPendingRequests, listApprovedFamilies } from './familyList';

const studio = {
  ...createChenStudio().getStudio(),
  families: [
    buildFamily({ id: 'walsh', displayName: 'Walsh family' }),
    buildFamily(),
    buildFamily({ id: 'kim', status: 'removed' }),
    buildPendingFamily('ben'),
  ],
  enrollmentRequests: [buildEnrollmentRequest(), buildEnrollmentRequest({ status: 'approved' })],
};

function listFamilyIds(unreadMessages: Message[]) {
  return listApprovedFamilies(studio, unreadMessages).map(({ family }) => family.id);
}

it('lists the approved families by name', () => {
  expect(listFamilyIds([])).toEqual(['chen', 'walsh']);
});

it('lists the family with the newest unread message first', () => {
  expect(listFamilyIds([buildMessage(1), buildMessage(2, { familyId: 'walsh' })])).toEqual([
    'walsh',
    'chen',
  ]);
});

it('counts the pending join and enrollment requests', () => {
  expect(countPendingRequests(studio)).toBe(2);
});
