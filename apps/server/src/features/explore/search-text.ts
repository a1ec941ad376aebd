import { uniq } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/database.ts';

/** Normalizes `query` with the SQL function that fills the search columns, and drops a leading `@`. */
export async function normalizeSearchQuery(database: Database, query: string): Promise<string> {
  const { text } = await database
    .selectNoFrom(sql<string>`normalize_search_text(${query})`.as('text'))
    .executeTakeFirstOrThrow();
  return text.replace(/^@ ?/, '');
}

function escapeLikePattern(text: string): string {
  return text.replace(/[\\%_]/g, '\\$&');
}

export function matchPrefix(column: RawBuilder<string>, text: string): RawBuilder<boolean> {
  const pattern = `${escapeLikePattern(text)}%`;
  return sql<boolean>`${column} LIKE ${pattern}`;
}

function matchSubstring(column: RawBuilder<string>, text: string): RawBuilder<boolean> {
  const pattern = `%${escapeLikePattern(text)}%`;
  return sql<boolean>`${column} LIKE ${pattern}`;
}

/** True if `column` contains each of `words`, in any order. */
export function matchWords(column: RawBuilder<string>, words: string[]): RawBuilder<boolean> {
  const conditions = uniq(words).map((word) => matchSubstring(column, word));
  return sql<boolean>`(${sql.join(conditions, sql` AND `)})`;
}

/** How well `column` matches `text`, from 0 for an exact match upwards. */
export function rankMatch(column: RawBuilder<string>, text: string): RawBuilder<number> {
  return sql<number>`CASE
    WHEN ${column} = ${text} THEN 0
    WHEN ${matchPrefix(column, text)} THEN 1
    WHEN ${matchSubstring(column, ` ${text}`)} THEN 2
    WHEN ${matchSubstring(column, text)} THEN 3
    ELSE 4
  END`;
}
