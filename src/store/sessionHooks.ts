import { useStore } from 'zustand';
import type { Session, SessionActions } from './session';
import { useStores } from './StoresProvider';

export function useSession(): Session {
  return useStore(useStores().session);
}

export function useSessionActions(): SessionActions {
  return useStores().sessionActions;
}
