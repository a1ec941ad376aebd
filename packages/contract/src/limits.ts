const kibibyte = 1024;
const mebibyte = 1024 * kibibyte;

/** Text lengths are in Unicode code points. */
export const limits = {
  maxJsonBytes: 64 * kibibyte,
  defaultPageSize: 20,
  maxPageSize: 100,

  maxEmailLength: 254,
  emailCodeLength: 6,
  emailCodeLifetimeMinutes: 10,
  maxEmailCodeAttemptCount: 5,
  sessionLifetimeDays: 30,
  maxPushTokenLength: 1024,

  minHandleLength: 3,
  maxHandleLength: 24,
  maxDisplayNameLength: 50,
  maxBioLength: 160,
  maxProfileGenreCount: 3,
  maxProfileLinkCount: 10,
  maxProfileLinkLength: 500,

  maxFileNameLength: 255,
  maxAudioBytes: 50 * mebibyte,
  minAudioDurationMs: 30_000,
  maxAudioDurationMs: 15 * 60_000,
  maxImageBytes: 25 * mebibyte,
  maxImagePixelCount: 110_000_000,
  minCoverSizePx: 500,

  maxTitleLength: 80,
  burstDurationMs: 15_000,
  maxTop8Count: 8,

  burstPlayThresholdMs: 5000,
  fullPlayThresholdMs: 30_000,
  /** A player that reaches the end of its audio can report this much less than the duration. */
  playbackEndToleranceMs: 500,
  maxChartTrackCount: 100,
  maxSearchQueryLength: 200,
  /** Insights shows a track's progress towards this many listeners. */
  targetListenerCount: 50,
  minRetentionListenerCount: 10,

  maxConnectionNoteLength: 140,
  declinedRequestWaitDays: 7,
  maxMessageLength: 2000,
  maxGroupNameLength: 50,
  /** At creation. Both member counts include the creator. */
  minGroupMemberCount: 3,
  maxGroupMemberCount: 32,
  /** The upper bound of one conversation's `unreadCount`, and of `incomingRequestCount`. */
  maxUnreadCount: 100,
} as const;
