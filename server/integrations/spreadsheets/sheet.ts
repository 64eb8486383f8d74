import { memoize } from 'es-toolkit';
import { z } from 'zod';

import type { ValueProblem } from '@/domain/imports/sourceErrors';
import { abbreviateValue } from '@/domain/imports/sourceOrder';
import type { ColumnMatch } from '@/domain/spreadsheets/schemas';
import {
  CellError,
  readTable,
  type TableFile,
  type TableLayout,
  type TableOptions,
  type TableRow,
} from '@/server/integrations/tables';

type CellSchema = z.ZodType<string | null | undefined>;

const getCompiledSchema = memoize((schema: CellSchema) => z.compile(schema));

/** A file that is being converted to records. It accounts for every row that does not become one. */
export class Sheet {
  columnMatch: ColumnMatch = { headers: [], columnHeaders: {} };
  skippedCount = 0;
  /** The numeric SKUs that the file lists with leading zeros. */
  paddedSkus = new Set<string>();
  readonly problems: ValueProblem[] = [];

  constructor(
    readonly file: TableFile,
    private readonly options: TableOptions<string>,
  ) {}

  readRows<Key extends string>(layout: TableLayout<Key>): TableRow<Key>[] {
    const { headers, columnHeaders, rows } = readTable(this.file, layout, this.options);
    const sampleEntries = (Object.keys(columnHeaders) as Key[]).map((key): [string, string] => [
      key,
      abbreviateValue(rows.find((row) => row.hasValue(key))?.getRawIdentifier(key) ?? ''),
    ]);
    this.columnMatch = { headers, columnHeaders, sampleValues: Object.fromEntries(sampleEntries) };
    if ('sku' in columnHeaders) {
      const skus = rows.map((row) => row.getRawIdentifier('sku' as Key));
      this.paddedSkus = new Set(skus.filter((sku) => /^0\d+$/.test(sku)));
    }
    return rows;
  }

  /** `readRecord` returns null to skip its source, and throws `CellError` to refuse it. */
  collectRecords<Source, Item>(
    sources: readonly Source[],
    readRecord: (source: Source) => Item | null,
  ): Item[] {
    const records: Item[] = [];
    for (const source of sources) {
      try {
        const record = readRecord(source);
        if (record) records.push(record);
        else this.skippedCount += 1;
      } catch (error) {
        if (!(error instanceof CellError)) throw error;
        this.problems.push(error.problem);
      }
    }
    return records;
  }
}

/** Reads a cell through the schema of the field that stores it. */
export function parseCell<Key extends string>(
  row: TableRow<Key>,
  key: NoInfer<Key>,
  schema: CellSchema,
  text = row.readText(key),
): string | null {
  if (!text) return null;
  const { data, error } = getCompiledSchema(schema).safeParse(text);
  if (error) throw row.createError(key, error.issues[0]?.code === 'too_big' ? 'too_long' : 'invalid_value');
  return data ?? null;
}

/** Adds `identity` to `identities`, or refuses the row at column `key` if an earlier row added it. */
export function registerIdentity<Key extends string>(
  identities: Set<string>,
  identity: string,
  row: TableRow<Key>,
  key: NoInfer<Key>,
): void {
  if (identities.has(identity)) throw row.createError(key, 'duplicate_row');
  identities.add(identity);
}
