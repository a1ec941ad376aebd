export * from './client.ts';
export * from './endpoint.ts';
export * from './endpoints.ts';
export * from './errors.ts';
export * from './limits.ts';
export * from './pagination.ts';
export * from './text.ts';

export * from './features/account.ts';
export * from './features/auth.ts';
export * from './features/feed.ts';
export * from './features/genres.ts';
export * from './features/profile-links.ts';
export * from './features/profiles.ts';
export * from './features/push.ts';
export * from './features/roles.ts';
export * from './features/tracks.ts';
export * from './features/waveform.ts';
