/** Time that only moves forward, whatever is done to the wall clock. `after` returns the way to cancel. */
export type Clock = { now: () => number; after: (ms: number, action: () => void) => () => void };

export const systemClock: Clock = {
  now: () => performance.now(),
  after(ms, action) {
    const timer = setTimeout(action, ms);
    return () => clearTimeout(timer);
  },
};

/** Named timers that end together. Setting a name again replaces its timer. */
export class Timers {
  private readonly running = new Map<string | symbol, () => void>();
  private stopped = false;

  constructor(readonly clock: Clock) {}

  has(name: string): boolean {
    return this.running.has(name);
  }

  set(name: string | symbol, ms: number, action: () => void): void {
    this.clear(name);
    if (this.stopped)
      return;
    this.running.set(name, this.clock.after(ms, () => {
      this.running.delete(name);
      action();
    }));
  }

  after(ms: number, action: () => void): void {
    this.set(Symbol('once'), ms, action);
  }

  every(name: string, ms: number, action: () => void, firstMs = ms): void {
    this.set(name, firstMs, () => {
      this.every(name, ms, action);
      action();
    });
  }

  clear(...names: (string | symbol)[]): void {
    for (const name of names) {
      this.running.get(name)?.();
      this.running.delete(name);
    }
  }

  /** Rejects if the promise takes longer than this. */
  limit<T>(promise: Promise<T>, ms: number): Promise<T> {
    const name = Symbol('limit');
    return new Promise<T>((resolve, reject) => {
      this.set(name, ms, () => reject(new Error(`No answer within ${ms / 1000} s`)));
      promise.finally(() => this.clear(name)).then(resolve, reject);
    });
  }

  /** Nothing runs after this. */
  stop(): void {
    this.stopped = true;
    this.clear(...this.running.keys());
  }
}
