/** Every rule that depends on the time reads it here, never from `Date.now()` or SQL's `now()`. */
export interface Clock {
  getNow: () => Date;
}

export const systemClock: Clock = { getNow: () => new Date() };
