import { sortBy } from 'es-toolkit';

import {
  describeSourceProblem,
  type ValueProblem,
  type ValueProblemCode,
} from '@/domain/imports/sourceErrors';
import { abbreviateValue } from '@/domain/imports/sourceOrder';
import { getColumnLabel, type ImportKind } from '@/domain/spreadsheets/layouts';
import { limitErrors, type ImportResult, type RecordChange } from '@/domain/spreadsheets/schemas';
import type { ParsedSpreadsheet } from '@/server/integrations/spreadsheets/task';
import { CellError } from '@/server/integrations/tables/errors';
import { cleanCell, type Cell } from '@/server/integrations/tables/grid';

const MAX_LISTED_CHANGE_COUNT = 25;

type FieldValues = Record<string, Cell | null>;
type FieldEntry<Values> = [keyof Values & string, Cell | null];
type Changes<Values> = { [Key in keyof Values]?: NonNullable<Values[Key]> };
type StoredValues<Values> = NoInfer<Partial<Record<keyof Values, Cell | null>>> | undefined;

/** A null value is an empty cell or an absent column, and changes nothing. */
export function getChangedEntries<Values extends FieldValues>(
  stored: StoredValues<Values>,
  values: Values,
): FieldEntry<Values>[] {
  const entries: FieldEntry<Values>[] = Object.entries(values);
  return entries.filter(
    ([key, value]) => value !== null && cleanCell(value) !== cleanCell(stored?.[key] ?? ''),
  );
}

/** Accumulates the outcome of every record of one import. */
export class ImportReport {
  private readonly counts = { created: 0, updated: 0, unchanged: 0 };
  /** The first rows of each outcome, in file order although batches can finish in any order. */
  private readonly changes: Record<RecordChange['outcome'], RecordChange[]> = { created: [], updated: [] };
  private readonly problems: ValueProblem[] = [];

  constructor(
    private readonly kind: ImportKind,
    private readonly spreadsheet: ParsedSpreadsheet,
  ) {}

  hasColumn(key: string): boolean {
    return key in this.spreadsheet.columnMatch.columnHeaders;
  }

  /** Calls `planRecord` for each record. One that it refuses is counted, and the others continue. */
  planRecords<Item>(records: readonly Item[], planRecord: (record: Item) => void): void {
    for (const record of records) {
      try {
        planRecord(record);
      } catch (error) {
        if (!(error instanceof CellError)) throw error;
        this.problems.push(error.problem);
      }
    }
  }

  /** Returns the error that refuses `record` because of its field `key`. */
  createError<Key extends string>(
    record: { row: number } & Record<NoInfer<Key>, Cell | null>,
    key: Key,
    code: ValueProblemCode,
  ): CellError {
    const column = this.spreadsheet.columnMatch.columnHeaders[key] ?? getColumnLabel(this.kind, key);
    return new CellError({
      code,
      row: record.row,
      column,
      value: abbreviateValue(record[key] ?? '') || null,
    });
  }

  /**
   * Counts an accepted record, which is new if `stored` is undefined. Returns the `values` that differ from
   * `stored`, or null if none does.
   */
  addRecord<Values extends FieldValues>(
    row: number,
    label: string,
    stored: StoredValues<Values>,
    values: Values,
  ): Changes<Values> | null {
    const changedEntries = getChangedEntries(stored, values);
    if (stored && changedEntries.length === 0) {
      this.counts.unchanged += 1;
      return null;
    }
    const outcome = stored ? 'updated' : 'created';
    this.counts[outcome] += 1;
    const listedChanges = this.changes[outcome];
    if (row < (listedChanges[MAX_LISTED_CHANGE_COUNT - 1]?.row ?? Infinity)) {
      const fields = changedEntries.map(([key, value]) => ({
        name: getColumnLabel(this.kind, key),
        before: abbreviateValue(stored?.[key] ?? '') || null,
        after: abbreviateValue(value ?? ''),
      }));
      listedChanges.push({ row, label, outcome, fields });
      this.changes[outcome] = sortBy(listedChanges, ['row']).slice(0, MAX_LISTED_CHANGE_COUNT);
    }
    return Object.fromEntries(changedEntries) as Changes<Values>;
  }

  getResult(): ImportResult {
    const { columnMatch, skippedCount, failedCount, problems } = this.spreadsheet;
    return {
      createdCount: this.counts.created,
      updatedCount: this.counts.updated,
      unchangedCount: this.counts.unchanged,
      skippedCount,
      failedCount: failedCount + this.problems.length,
      errors: limitErrors([...problems, ...this.problems]).map((problem) => ({
        ...problem,
        detail: describeSourceProblem(problem),
      })),
      changes: sortBy(Object.values(this.changes).flat(), ['row']),
      ...columnMatch,
    };
  }
}
