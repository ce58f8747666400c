/** One page of a keyset-paged list. `nextCursor` is null on the last page. */
export type Page<Item, Cursor> = { items: Item[]; nextCursor: Cursor | null };

/** A null `cursor` requests the first page. */
export type PageRequest<Cursor> = { cursor: Cursor | null; limit: number };
