/** Business rules read the current time from a `Clock`, never from `Date.now()` or SQL's `now()`. */
export interface Clock {
  getNow: () => Date;
}

export const systemClock: Clock = { getNow: () => new Date() };
