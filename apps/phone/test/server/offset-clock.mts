import { milliseconds } from 'date-fns/milliseconds';

/** Runs with the real time, which the phone also uses, and can be moved ahead of it. */
export class OffsetClock {
  offsetMs = 0;

  getNow() {
    return new Date(Date.now() + this.offsetMs);
  }

  advanceTime(duration) {
    this.offsetMs += milliseconds(duration);
  }
}
