import type { RecordLists } from '../../domain/records/collections';
import type { BackendServices } from '../../src/services/services';

export interface SimulatedClient {
  services: BackendServices;
  goOffline(): void;
  goOnline(): void;
  expireSignIn(): void | Promise<void>;
  close(): void | Promise<void>;
}

/** The back end and the passage of time for one history. */
export interface SimulationEnvironment {
  login: { email: string; password: string };
  /** Creates a client on which the teacher is signed in. */
  createClient(): Promise<SimulatedClient>;
  /** Lists the server's records, tombstones included. */
  readRecords(): Promise<Required<RecordLists>>;
  /** Returns a number that is greater for a later commit, or null if the edit has no receipt. */
  readCommitRank(editId: string): Promise<number | null>;
  /** Lets the phones and the server run briefly. */
  yieldControl(): Promise<void>;
  /** Lets enough time pass for pending work and a retry. */
  advanceTime(): Promise<void>;
}
