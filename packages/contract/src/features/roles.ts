import { z } from 'zod';

/** What a user does in music, and what a track can be looking for. */
export const roles = ['vocalist', 'producer', 'songwriter', 'instrumentalist', 'engineer'] as const;

export const roleSchema = z.enum(roles);

export type Role = z.output<typeof roleSchema>;

export const roleLabels: Record<Role, string> = {
  vocalist: 'Vocalist',
  producer: 'Producer',
  songwriter: 'Songwriter',
  instrumentalist: 'Instrumentalist',
  engineer: 'Engineer',
};
