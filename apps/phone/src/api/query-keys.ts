/** The keys that more than one feature reads or invalidates. Other keys are defined in their feature. */
export const queryKeys = {
  /** `Track` */
  track: (trackId: string) => ['track', trackId] as const,
  /** `UserSummary` */
  user: (userId: string) => ['user', userId] as const,
  /** `Profile` */
  profile: (userId: string) => ['profile', userId] as const,
  /** Track ids in order. */
  top8: (userId: string) => ['top8', userId] as const,

  // Paged lists of ids.
  likedTracks: (userId: string) => ['likedTracks', userId] as const,
  userTracks: (userId: string) => ['userTracks', userId] as const,
  followers: (userId: string) => ['followers', userId] as const,
  followees: (userId: string) => ['followees', userId] as const,
  followingTracks: ['followingTracks'] as const,
  ownTracks: ['ownTracks'] as const,
};
