import type { StoreApi } from 'zustand/vanilla';
import type { Services } from '../services/services';
import { createDeviceValueStore } from './deviceValueStore';
import type { DeviceValueState } from './deviceValueStore';
import { createEnvironmentStore } from './environmentStore';
import type { EnvironmentState } from './environmentStore';
import type { Session, SessionActions } from './session';
import { createSessionActions } from './sessionActions';
import { SessionController } from './sessionController';
import type { SessionServices } from './sessionController';
import { createStudioStore } from './studioStore';
import type { StudioActions, StudioState } from './studioStore';

type StoreServices = SessionServices &
  Pick<Services, 'functions' | 'clock' | 'connectivity' | 'lifecycle' | 'region' | 'createId'>;

export interface Stores {
  session: StoreApi<Session>;
  sessionActions: SessionActions;
  studio: StoreApi<StudioState>;
  studioActions: StudioActions;
  environment: StoreApi<EnvironmentState>;
  deviceValues: StoreApi<DeviceValueState>;
  /** Sets a JSON value, or removes it if `value` is null. */
  setDeviceValue(key: string, value: unknown): void;
  /** Stops every listener and timer. Resolves when no storage write is running. */
  dispose(): Promise<void>;
}

/** Creates and starts the stores of one running app. They work without React. */
export function createStores(services: StoreServices): Stores {
  const environmentStore = createEnvironmentStore(services);
  const studioStore = createStudioStore(services);
  const deviceValueStore = createDeviceValueStore(services.storage);
  const sessionController = new SessionController(services, studioStore, deviceValueStore);

  function reconnectDatabase(): void {
    // If this fails, the SDK still reconnects after its own backoff.
    services.database.reconnect().catch(() => undefined);
  }

  sessionController.start();
  let hasConnectivityReport = false;
  const subscriptions = [
    studioStore.state.subscribe(({ studio }) => environmentStore.setStudioRegion(studio?.teacher)),
    services.connectivity.watchIsOnline((isOnline) => {
      if (isOnline && hasConnectivityReport) reconnectDatabase();
      hasConnectivityReport = true;
      environmentStore.state.setState({ isOnline });
      sessionController.setIsOnline(isOnline);
    }),
    services.lifecycle.watchIsForeground((isForeground) => {
      if (!isForeground) return;
      reconnectDatabase();
      environmentStore.refreshTime();
      sessionController.setIsOnline(environmentStore.state.getState().isOnline);
    }),
  ];

  return {
    session: sessionController.state,
    sessionActions: createSessionActions(services, sessionController),
    studio: studioStore.state,
    studioActions: studioStore.actions,
    environment: environmentStore.state,
    deviceValues: deviceValueStore.state,
    setDeviceValue: deviceValueStore.setValue,
    dispose() {
      for (const unsubscribe of subscriptions) unsubscribe();
      environmentStore.dispose();
      return sessionController.dispose();
    },
  };
}
