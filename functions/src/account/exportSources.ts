import { FieldPath } from 'firebase-admin/firestore';
import type { DocumentReference, Query } from 'firebase-admin/firestore';
import type { Membership, UserProfile } from '../../../domain/records/user';
import { getCollectionRef, getRecordRef, getTeacherRef } from '../shared/references';
import { getOwnedQueries } from './ownedQueries';

interface ExportSource {
  /** Unique among an account's sources. Pages follow the ascending order of keys. */
  key: string;
  section: string;
  query: Query;
}

export async function listExportSources(
  uid: string,
  profile: UserProfile | undefined,
): Promise<ExportSource[]> {
  if (profile?.role === 'teacher') return listStudioSources(uid);
  return Object.entries(profile?.memberships ?? {}).flatMap(([teacherId, membership]) =>
    listFamilySources(teacherId, membership),
  );
}

async function listStudioSources(teacherId: string): Promise<ExportSource[]> {
  const teacherRef = getTeacherRef(teacherId);
  const subcollections = await teacherRef.listCollections();
  const queries: Record<string, Query> = {
    teachers: selectDocument(teacherRef),
    ...Object.fromEntries(subcollections.map((collection) => [collection.id, collection])),
    ...getOwnedQueries(teacherId),
  };
  return Object.entries(queries).map(([name, query]) => ({ key: name, section: name, query }));
}

/** A parent without access still owns the messages that they wrote, but not the teacher's. */
function listFamilySources(teacherId: string, { familyId, status }: Membership): ExportSource[] {
  const thread = getCollectionRef(teacherId, 'messages').where('familyId', '==', familyId);
  return [
    {
      key: `families/${teacherId}`,
      section: 'families',
      query: selectDocument(getRecordRef(teacherId, 'families', familyId)),
    },
    {
      key: `messages/${teacherId}`,
      section: 'messages',
      query: status === 'approved' ? thread : thread.where('senderRole', '==', 'parent'),
    },
  ];
}

function selectDocument(ref: DocumentReference): Query {
  return ref.parent.where(FieldPath.documentId(), '==', ref.id);
}
