/** Follows `nextCursor` to the end and returns each item's id. The small default limit exercises the cursor. */
export async function listAllIds(listPage, { params, query } = {}) {
  const ids = [];
  let cursor;
  do {
    const page = await listPage({ params, query: { limit: 2, ...query, cursor } });
    ids.push(...page.items.map((item) => item.id));
    cursor = page.nextCursor;
  } while (cursor !== null);
  return ids;
}
