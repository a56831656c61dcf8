const PROGRESS_BITS = 17;
const PROGRESS_MASK = (1 << PROGRESS_BITS) - 1;
const PROGRESS_ZERO = 1 << (PROGRESS_BITS - 1);

/** Beyond the end of any trip, in either direction. */
export const UNRIDDEN = PROGRESS_ZERO;

/**
 * How far back along each run a scan has got on, and with how many rides, so that no hop is ridden
 * twice. Progress is a position times the search's sign.
 */
export class RunMarks {
  private readonly marks: Int32Array;
  private used: number[] = [];

  constructor(runCount: number) {
    this.marks = new Int32Array(runCount);
  }

  isNew(run: number): boolean {
    return this.marks[run] === 0;
  }

  /** From this progress on, the run has been ridden with at most `rides`. */
  riddenFrom(run: number, rides: number): number {
    const mark = this.marks[run];
    return mark === 0 || mark >> PROGRESS_BITS > rides
      ? UNRIDDEN
      : (mark & PROGRESS_MASK) - PROGRESS_ZERO;
  }

  mark(run: number, rides: number, progress: number): void {
    if (this.marks[run] === 0) this.used.push(run);
    this.marks[run] = (rides << PROGRESS_BITS) | (progress + PROGRESS_ZERO);
  }

  /** A run that may not be used counts as ridden from end to end. */
  ruleOut(run: number): void {
    this.mark(run, 0, 1 - PROGRESS_ZERO);
  }

  clear(): void {
    for (const run of this.used) this.marks[run] = 0;
    this.used = [];
  }
}
