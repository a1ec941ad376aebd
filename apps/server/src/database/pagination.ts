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

const timePositionSchema = z.object({ time: timestampSchema.pipe(z.coerce.date()), id: idSchema });

type TimePosition = z.output<typeof timePositionSchema>;

interface IdPageOptions<Schema, Table extends keyof Schema> extends PageQuery {
  timeColumn: StringReference<Schema, Table>;
  idColumn: StringReference<Schema, Table>;
}

/** Runs `query`, which selects nothing yet, and returns a page of `idColumn` values, newest first. */
export async function selectIdPage<Schema, Table extends keyof Schema>(
  query: SelectQueryBuilder<Schema, Table, object>,
  { timeColumn, idColumn, limit, cursor }: IdPageOptions<Schema, Table>,
): Promise<Page<string>> {
  const time = sql.ref<Date>(timeColumn);
  const id = sql.ref<string>(idColumn);
  let pageQuery = query
    .select([time.as('time'), id.as('id')])
    .$castTo<TimePosition>()
    .orderBy(time, 'desc')
    .orderBy(id, 'desc')
    .limit(limit + 1);
  if (cursor !== undefined) {
    const position = decodeCursor(timePositionSchema, cursor);
    pageQuery = pageQuery.where(sql<boolean>`(${time}, ${id}) < (${position.time}, ${position.id})`);
  }

  const rows = await pageQuery.execute();
  return {
    items: rows.slice(0, limit).map((row) => row.id),
    nextCursor: rows.length > limit ? encodeCursor(rows[limit - 1]) : null,
  };
}
