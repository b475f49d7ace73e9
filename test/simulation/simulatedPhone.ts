import type { Edit } from '../../domain/edits/edit';
import { CommandError } from '../../domain/result';
import { ServiceError } from '../../src/services/serviceError';
import { createStores } from '../../src/store/createStores';
import type { Stores } from '../../src/store/createStores';
import { createFakeDeviceServices } from '../fakes/deviceServices';
import type { FakeDeviceServices } from '../fakes/deviceServices';
import { createMemoryStorage } from '../fakes/memoryStorage';
import type { SimulatedClient, SimulationEnvironment } from './environment';
import { injectNetworkFaults } from './faults';
import type { FaultSource } from './faults';

export interface SaveAttempt {
  editId: string;
  edit: Edit;
  /** What the phone told the teacher. It stays `unknown` if the app was killed first. */
  result: 'unknown' | 'saved' | 'failed';
}

interface AppProcess {
  stores: Stores;
  client: SimulatedClient;
  device: FakeDeviceServices;
  isKilled: boolean;
  isSigningIn: boolean;
}

/** A phone that runs the real stores. Only its storage rows survive a kill. */
export class SimulatedPhone {
  readonly attempts: SaveAttempt[] = [];
  /** The edits that undo the latest successful save. */
  undoEdits: Edit[] = [];
  private readonly rows = new Map<string, string>();
  private process!: AppProcess;
  private isOnline = true;
  private actionCount = 0;

  constructor(
    private readonly name: string,
    private readonly environment: SimulationEnvironment,
    private readonly faults: FaultSource,
    private readonly isQueuePersisted: boolean,
  ) {}

  getStudioState() {
    return this.process.stores.studio.getState();
  }

  isKilled() {
    return this.process.isKilled;
  }

  async launch() {
    const client = await this.environment.createClient();
    if (!this.isOnline) client.goOffline();
    const storage = createMemoryStorage({ rows: this.rows });
    const device = createFakeDeviceServices({ storage, isOnline: this.isOnline });
    const stores = createStores({
      ...device,
      ...client.services,
      database: injectNetworkFaults(client.services.database, this.faults, () => process.isKilled),
      storage: {
        ...storage,
        setItem: async (key, value) => {
          if (this.isQueuePersisted || !key.includes('/queue/')) await storage.setItem(key, value);
        },
      },
      createId: () => `${this.name}${this.actionCount}`,
    });
    const process: AppProcess = { stores, client, device, isKilled: false, isSigningIn: false };
    storage.beforeWrite = async (key) => {
      await this.faults.drawDelay(0.05);
      process.isKilled ||= this.faults.drawFault(0.02);
      if (process.isKilled || this.faults.drawFault(0.04)) {
        throw new Error(`Injected a failure into the write of ${key}.`);
      }
    };
    this.process = process;
  }

  async kill() {
    this.process.isKilled = true;
    this.undoEdits = [];
    void this.process.stores.dispose();
    await this.process.client.close();
  }

  async restart() {
    await this.kill();
    await this.launch();
  }

  /** With `isReported` false, the network changes without a connectivity event. */
  setIsOnline(isOnline: boolean, isReported = true) {
    this.isOnline = isOnline;
    if (isOnline) this.process.client.goOnline();
    else this.process.client.goOffline();
    if (isReported) this.process.device.connectivity.setIsOnline(isOnline);
  }

  async expireSignIn() {
    await this.process.client.expireSignIn();
  }

  /** Starts to sign in again if the sign-in has expired. It fails while offline. */
  renewSignIn() {
    const { process } = this;
    const session = process.stores.session.getState();
    const isExpired =
      session.status === 'signedOut' || (session.status === 'teacher' && session.isExpired);
    if (!isExpired || process.isSigningIn) return;
    const { email, password } = this.environment.login;
    process.isSigningIn = true;
    // The session's own action adds only a wait, whose timeout would outlive a killed process.
    void process.client.services.auth
      .signIn(email, password)
      .catch(assertIsExpectedError)
      .finally(() => {
        process.isSigningIn = false;
      });
  }

  /** Starts a save without awaiting it, so that later steps interleave with its storage write. */
  saveEdits(edits: readonly Edit[]) {
    const { process } = this;
    this.actionCount += 1;
    const attempts = edits.map((edit, index): SaveAttempt => {
      const editId = `${this.name}${this.actionCount}-${index}`;
      return { editId, edit: { ...edit, description: editId }, result: 'unknown' };
    });
    this.attempts.push(...attempts);

    const reportResult = (result: SaveAttempt['result'], undoEdits: Edit[]) => {
      if (process.isKilled) return;
      for (const attempt of attempts) attempt.result = result;
      this.undoEdits = undoEdits;
    };
    process.stores.studioActions.saveEdits(attempts.map(({ edit }) => edit)).then(
      ({ undoEdits }) => reportResult('saved', undoEdits),
      (error: unknown) => {
        assertIsExpectedError(error);
        reportResult('failed', []);
      },
    );
  }
}

function assertIsExpectedError(error: unknown) {
  if (!(error instanceof ServiceError || error instanceof CommandError)) throw error;
}
