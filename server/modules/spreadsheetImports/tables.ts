import { integer, pgTable, uuid } from 'drizzle-orm/pg-core';

/** A row exists while a spreadsheet import runs, so that any server instance can report the progress. */
export const importProgress = pgTable('import_progress', {
  id: uuid().primaryKey(),
  processedCount: integer().notNull(),
  recordCount: integer().notNull(),
});
