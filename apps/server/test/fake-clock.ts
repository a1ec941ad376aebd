import type { Duration } from 'date-fns';
import { add } from 'date-fns/add';
import type { Clock } from '../src/clock.ts';

/** The initial time of every `FakeClock`, and the factories' default timestamp. */
export const initialTime = new Date('2030-06-01T12:00:00Z');

export class FakeClock implements Clock {
  #now = initialTime;

  getNow(): Date {
    return this.#now;
  }

  advanceTime(duration: Duration): void {
    this.#now = add(this.#now, duration);
  }
}
