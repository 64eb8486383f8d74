import { partition } from 'es-toolkit';

/**
 * Runs `selectRows` concurrently on each half of `ids`, and returns the rows in that order. PostgreSQL runs
 * correlated subqueries on one core, so this nearly halves the time of a page with hundreds of nested lines.
 */
export async function selectInHalves<Row>(
  ids: readonly string[],
  selectRows: (ids: string[]) => Promise<Row[]>,
): Promise<Row[]> {
  const halves = partition(ids, (_, index) => index < ids.length / 2);
  return (await Promise.all(halves.map(selectRows))).flat();
}
