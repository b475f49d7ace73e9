import type { StoreApi } from 'zustand/vanilla';
import { ServiceError } from '../services/serviceError';

/** Resolves to the first state of `store` that satisfies `isDone`. Rejects as offline after `timeoutMs`. */
export function waitForState<State>(
  store: StoreApi<State>,
  isDone: (state: State) => boolean,
  timeoutMs: number,
): Promise<State> {
  if (isDone(store.getState())) return Promise.resolve(store.getState());
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(() => {
      unsubscribe();
      reject(new ServiceError('offline'));
    }, timeoutMs);
    const unsubscribe = store.subscribe((state) => {
      if (!isDone(state)) return;
      clearTimeout(timeout);
      unsubscribe();
      resolve(state);
    });
  });
}
