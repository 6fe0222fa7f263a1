/** A row of `search_words` covers this many record numbers, which bounds what one save rewrites. */
export const BLOCK_SIZE = 2_048;

/** Returns the statement that adds the rows of `select` to the lists that the index already has. */
export function buildAppendStatement(select: string): string {
  return `INSERT INTO main.search_words (word, record_type, block, record_numbers) ${select}
    ON CONFLICT DO UPDATE SET record_numbers = record_numbers || ',' || excluded.record_numbers`;
}
