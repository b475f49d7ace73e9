import { markThreadReadCallable } from '../../domain/api/chat';
import { getFamilyOverviewCallable } from '../../domain/api/families';
import type { Membership } from '../../domain/records/user';
import { buildStudio } from '../../domain/studio/studioIndex';
import { buildChenOverview, buildMembership, createChenStudio } from '../builders/familyStudio';
import type { MemoryBackend } from '../fakes/memoryBackend';
import type { AppOptions } from './createDevice';
import { actAsync } from './drivers';
import { renderApp } from './renderApp';

interface ParentAppOptions extends AppOptions {
  membership?: Partial<Membership>;
  prepareBackend?(backend: MemoryBackend): void;
}

/** Registers `getFamilyOverview` and `markThreadRead`, which act on the back end's records. */
export function registerFamilyHandlers(backend: MemoryBackend) {
  backend.registerHandler(getFamilyOverviewCallable, (_, { uid }) => ({
    studios: Object.entries(backend.getProfile(uid)!.memberships)
      .filter(([, { status }]) => status === 'approved')
      .map(([teacherId]) => buildChenOverview(buildStudio(backend.listRecords(teacherId)))),
  }));
  backend.registerHandler(markThreadReadCallable, ({ teacherId, familyId }, { uid }) => {
    const senderRole = uid === teacherId ? 'parent' : 'teacher';
    const readMessages = backend
      .listMessages(teacherId)
      .filter((message) => message.familyId === familyId && message.senderRole === senderRole)
      .map((message) => ({ ...message, readAt: backend.getTimestamp() }));
    backend.setMessages(teacherId, readMessages);
    return null;
  });
}

/** Renders the app for the Chens' parent on the in-memory back end. */
export function renderParentApp({ membership, prepareBackend, ...options }: ParentAppOptions = {}) {
  return renderApp({
    studio: createChenStudio(),
    ...options,
    prepareBackend(backend) {
      const parent = backend.seedParent({ teacher: buildMembership(membership) });
      registerFamilyHandlers(backend);
      prepareBackend?.(backend);
      return parent;
    },
  });
}

/** Replaces the parent's membership, as a teacher's decision does. */
export function setMembership(backend: MemoryBackend, membership: Partial<Membership>) {
  const memberships = { teacher: buildMembership(membership) };
  return actAsync(() => backend.setProfile('parent', { role: 'parent', memberships }));
}

export function listRequests(backend: MemoryBackend, callable: { name: string }) {
  return backend.functionCalls
    .filter(({ name }) => name === callable.name)
    .map(({ request }) => request);
}
