import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/database.ts';

/** Normalizes `query` with the SQL function that fills the search columns, and drops a leading `@`. */
export async function normalizeSearchQuery(database: Database, query: string): Promise<string> {
  const { text } = await database
    .selectNoFrom(sql<string>`normalize_search_text(${query})`.as('text'))
    .executeTakeFirstOrThrow();
  return text.replace(/^@ ?/, '');
}

/** The trigram index finds a word only by three consecutive letters or digits. */
const trigramPattern = /[\p{L}\p{N}]{3}/u;
const maxIndexedWordCount = 4;
const lastCodePoint = '\u{10FFFF}';

function buildSubstringPattern(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}

/** A range and not LIKE, because a generic plan cannot use a B-tree for a parameterized pattern. */
export function matchPrefix(column: RawBuilder<string>, text: string): RawBuilder<boolean> {
  return sql<boolean>`${column} BETWEEN ${text} AND ${text + lastCodePoint}`;
}

function matchSubstring(column: RawBuilder<string>, text: string): RawBuilder<boolean> {
  return sql<boolean>`${column} LIKE ${buildSubstringPattern(text)}`;
}

/** True if `column` contains each of `words`, in any order. */
export function matchWords(column: RawBuilder<string>, words: string[]): RawBuilder<boolean> {
  // No index serves LIKE ALL, so some of the words are repeated as conditions of their own.
  const indexedWords = words.filter((word) => trigramPattern.test(word)).slice(0, maxIndexedWordCount);
  const conditions = [
    ...indexedWords.map((word) => matchSubstring(column, word)),
    sql`${column} LIKE ALL (${words.map(buildSubstringPattern)})`,
  ];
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
