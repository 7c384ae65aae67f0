/**
 * - `fail`: the operation throws, and later operations succeed.
 * - `terminate`: the process ends. The operation and all later ones throw, and change nothing more.
 * - `fillDisk`: the disk is full from this operation on.
 */
export type Fault = 'fail' | 'terminate' | 'fillDisk';

/** The faults that the fake file system and the fake key-value store of one device share. */
export class FaultInjector {
  /** Each operation since the last `reset`, as `name target`. */
  operations: string[] = [];
  isDiskFull = false;
  isTerminated = false;
  private scheduled: { fault: Fault; matches: (operation: string) => boolean } | null = null;

  /** Whether a scheduled fault has not been reached yet. */
  get hasPendingFault(): boolean {
    return this.scheduled !== null;
  }

  /** `target` is an index counted from the next operation, or a pattern for `name target`. */
  schedule(fault: Fault, target: number | RegExp): void {
    const firstIndex = this.operations.length;
    this.scheduled = {
      fault,
      matches: (operation) =>
        typeof target === 'number'
          ? this.operations.length - firstIndex > target
          : target.test(operation),
    };
  }

  reset(): void {
    this.operations = [];
    this.isDiskFull = false;
    this.isTerminated = false;
    this.scheduled = null;
  }

  /** A fake calls this before each step that can fail by itself. */
  beginOperation(name: string, target = ''): void {
    const operation = `${name} ${target}`;
    if (this.isTerminated) throw new Error(`${operation}: the process was terminated`);
    this.operations.push(operation);
    if (!this.scheduled?.matches(operation)) return;

    const { fault } = this.scheduled;
    this.scheduled = null;
    if (fault === 'fillDisk') {
      this.isDiskFull = true;
      return;
    }
    this.isTerminated = fault === 'terminate';
    throw new Error(`${operation}: injected fault "${fault}"`);
  }

  /** Like the native errors, this one has no code, and its message is localized. */
  assertSpaceAvailable(): void {
    if (this.isDiskFull) throw new Error('Die Datei konnte nicht gesichert werden.');
  }
}
