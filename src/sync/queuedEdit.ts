import type { Edit } from '../../domain/edits/edit';
import type { CollectionName } from '../../domain/records/collections';

export interface QueuedEdit extends Edit {
  /** Names the edit's receipt on the server, which makes a replay detectable. */
  id: string;
  /** Shared by the edits of one `saveEdits` call. */
  actionId: string;
  /** The conflict notice that holds this edit. Null unless the server refused it. */
  noticeId: string | null;
}

export interface RecordAddress {
  collection: CollectionName;
  id: string;
}

export function getRecordKey({ collection, id }: RecordAddress): string {
  return `${collection}/${id}`;
}
