import { z } from 'zod';

import { scanListSchema } from '@/lib/inventory/scanList';
import { getDraftValue, useDraftStore } from '@/store/drafts';

const KEY_PREFIX = 'stock';

const stockTaskSchema = z.enum(['count', 'adjustment', 'counter_sale', 'transfer', 'labels']);
export type StockTask = z.infer<typeof stockTaskSchema>;

const draftKeySchema = z.tuple([z.literal(KEY_PREFIX), stockTaskSchema, z.string()]);

export interface StockDraftSummary {
  task: StockTask;
  locationId: string;
  lineCount: number;
}

export function getStockDraftKey(task: StockTask, locationId: string): string {
  return [KEY_PREFIX, task, locationId].join(':');
}

/** The user's unfinished scan lists on this device. Each task has at most one per location. */
export function useStockDrafts(): StockDraftSummary[] {
  return Object.entries(useDraftStore()).flatMap(([key, draft]) => {
    const [, task, locationId] = draftKeySchema.safeParse(key.split(':')).data ?? [];
    if (!task || locationId === undefined) return [];
    const lineCount = getDraftValue(draft, scanListSchema)?.lines.length;
    return lineCount ? { task, locationId, lineCount } : [];
  });
}
