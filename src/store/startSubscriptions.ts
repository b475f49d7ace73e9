import type { Observer } from '../services/backend';
import type { Unsubscribe } from '../services/serviceError';
import { RetryingSubscription } from '../sync/retryingSubscription';

/** Starts one listener for each of `sources`. A listener that fails subscribes again with backoff. */
export function startSubscriptions<Source, Value>(
  sources: readonly Source[],
  subscribe: (source: Source, observer: Observer<Value>) => Unsubscribe,
  onValue: (value: Value, source: Source) => void,
): Unsubscribe {
  const subscriptions = sources.map(
    (source) =>
      new RetryingSubscription<Value>((observer) => subscribe(source, observer), {
        onValue: (value) => onValue(value, source),
        onError: () => undefined,
      }),
  );
  for (const subscription of subscriptions) subscription.start();
  return () => {
    for (const subscription of subscriptions) subscription.stop();
  };
}
