import type { Clock } from '@music-discovery/server/src/clock.ts';
import type { Duration } from 'date-fns';
import { sub } from 'date-fns/sub';

/** Runs behind the system clock, so that data created through the API has past timestamps. */
export class DemoClock implements Clock {
  #age: Duration = {};

  getNow(): Date {
    return sub(new Date(), this.#age);
  }

  /** Whatever is created next is `age` old. */
  setAge(age: Duration): void {
    this.#age = age;
  }
}
