import { sql, type RawBuilder } from 'kysely';

/** For `.where(column, '=', matchAnyId(ids))`. Unlike `IN`, it accepts an empty list. */
export function matchAnyId(ids: readonly string[]): RawBuilder<string> {
  return sql<string>`ANY(${ids}::uuid[])`;
}

/** Returns `rows` in the order of `ids`, without the ids that have no row. */
export function orderByIds<Row extends { id: string }>(rows: Row[], ids: readonly string[]): Row[] {
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return ids.map((id) => rowsById.get(id)).filter((row) => row !== undefined);
}
