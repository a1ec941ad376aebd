import { z } from 'zod';

export const genres = [
  'hip-hop',
  'rnb',
  'pop',
  'electronic',
  'rock',
  'indie',
  'metal',
  'folk',
  'country',
  'jazz',
  'latin',
  'afrobeats',
  'reggae',
  'classical',
  'ambient',
  'other',
] as const;

export const genreSchema = z.enum(genres);

export type Genre = z.output<typeof genreSchema>;

export const genreLabels: Record<Genre, string> = {
  'hip-hop': 'Hip-hop',
  rnb: 'R&B',
  pop: 'Pop',
  electronic: 'Electronic',
  rock: 'Rock',
  indie: 'Indie',
  metal: 'Metal',
  folk: 'Folk',
  country: 'Country',
  jazz: 'Jazz',
  latin: 'Latin',
  afrobeats: 'Afrobeats',
  reggae: 'Reggae',
  classical: 'Classical',
  ambient: 'Ambient',
  other: 'Other',
};
