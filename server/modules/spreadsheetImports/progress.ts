import { eq } from 'drizzle-orm';

import type { ImportProgress } from '@/domain/spreadsheets/schemas';
import type { Database } from '@/server/db/pool';

import { importProgress } from './tables';

export async function getImportProgress(db: Database, id: string): Promise<ImportProgress> {
  const [row] = await db.select().from(importProgress).where(eq(importProgress.id, id));
  return { processedCount: row?.processedCount ?? 0, recordCount: row?.recordCount ?? 0 };
}

export async function saveImportProgress(db: Database, id: string, progress: ImportProgress): Promise<void> {
  await db
    .insert(importProgress)
    .values({ id, ...progress })
    .onConflictDoUpdate({ target: importProgress.id, set: progress });
}

export async function deleteImportProgress(db: Database, id: string): Promise<void> {
  await db.delete(importProgress).where(eq(importProgress.id, id));
}
