import type { Observer } from '../../src/services/backend';
import type { ServiceError } from '../../src/services/serviceError';

/** Records what a subscription reports. Jest's timeout bounds each wait. */
export class RecordingObserver<Value> implements Observer<Value> {
  readonly values: Value[] = [];
  readonly errors: ServiceError[] = [];
  private notifyWaiter = () => {};

  onValue(value: Value) {
    this.values.push(value);
    this.notifyWaiter();
  }

  onError(error: ServiceError) {
    this.errors.push(error);
    this.notifyWaiter();
  }

  /** Returns the first reported value that satisfies `predicate`. Throws if the subscription fails. */
  async waitForValue(predicate: (value: Value) => boolean = () => true) {
    await this.waitUntil(() => this.values.some(predicate) || this.errors.length > 0);
    if (!this.values.some(predicate)) throw this.errors[0];
    return this.values.find(predicate) as Value;
  }

  async waitForError() {
    await this.waitUntil(() => this.errors.length > 0);
    return this.errors[0]!;
  }

  private async waitUntil(condition: () => boolean) {
    while (!condition()) {
      await new Promise<void>((resolve) => {
        this.notifyWaiter = resolve;
      });
    }
  }
}
