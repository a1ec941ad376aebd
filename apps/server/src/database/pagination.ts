import { ApiError, idSchema, timestampSchema, type Page, type PageQuery } from '@music-discovery/contract';
import { sql, type SelectQueryBuilder, type StringReference } from 'kysely';
import { z } from 'zod';

export function encodeCursor(position: unknown): string {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

export function decodeCursor<Position>(positionSchema: z.ZodType<Position>, cursor: string): Position {
  try {
    return positionSchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch (error) {
    throw new ApiError('invalid_input', 'cursor must be the nextCursor of an earlier page', { cause: error });
  }
}

/** `encodeCursor` writes a `Date` as a string. */
export const cursorTimeSchema = timestampSchema.pipe(z.coerce.date());

const timePositionSchema = z.object({ time: cursorTimeSchema, id: idSchema });

type TimePosition = z.output<typeof timePositionSchema>;

interface IdPageOptions<Schema, Table extends keyof Schema> extends PageQuery {
  timeColumn: StringReference<Schema, Table>;
  idColumn: StringReference<Schema, Table>;
  /** Defaults to `desc`: newest first. */
  direction?: 'asc' | 'desc';
}

/** Limits `query`, which selects nothing yet, to one page and one more row, in time order. */
export function buildIdPageQuery<Schema, Table extends keyof Schema>(
  query: SelectQueryBuilder<Schema, Table, object>,
  { timeColumn, idColumn, direction = 'desc', limit, cursor }: IdPageOptions<Schema, Table>,
): SelectQueryBuilder<Schema, Table, TimePosition> {
  const time = sql.ref<Date>(timeColumn);
  const id = sql.ref<string>(idColumn);
  const pageQuery = query
    .select([time.as('time'), id.as('id')])
    .$castTo<TimePosition>()
    .orderBy(time, direction)
    .orderBy(id, direction)
    .limit(limit + 1);
  if (cursor === undefined) return pageQuery;

  const position = decodeCursor(timePositionSchema, cursor);
  return pageQuery.where(
    sql`(${time}, ${id})`,
    direction === 'desc' ? '<' : '>',
    sql`(${position.time}, ${position.id})`,
  );
}

/** `rows` hold only their sort keys, and come from a query for `limit + 1` rows. */
export function buildIdPage(rows: { id: string }[], limit: number): Page<string> {
  return {
    items: rows.slice(0, limit).map((row) => row.id),
    nextCursor: rows.length > limit ? encodeCursor(rows[limit - 1]) : null,
  };
}

/** Runs `query`, which selects nothing yet, and returns a page of `idColumn` values in time order. */
export async function selectIdPage<Schema, Table extends keyof Schema>(
  query: SelectQueryBuilder<Schema, Table, object>,
  options: IdPageOptions<Schema, Table>,
): Promise<Page<string>> {
  return buildIdPage(await buildIdPageQuery(query, options).execute(), options.limit);
}

const offsetSchema = z.int().nonnegative();

/** Returns a page of a short list that is ranked as a whole for each request. */
export function slicePage<Item>(items: Item[], { limit, cursor }: PageQuery): Page<Item> {
  const startIndex = cursor === undefined ? 0 : decodeCursor(offsetSchema, cursor);
  const endIndex = startIndex + limit;
  return {
    items: items.slice(startIndex, endIndex),
    nextCursor: endIndex < items.length ? encodeCursor(endIndex) : null,
  };
}
