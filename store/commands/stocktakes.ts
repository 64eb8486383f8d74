import { keyBy } from 'es-toolkit';

import { stocktakeApi } from '@/apis/stocktakes';
import type { Stocktake, StocktakeLine, StocktakeUpdate } from '@/domain/stocktakes/schemas';
import { defineOutboxCommand } from '@/lib/outbox/defineOutboxCommand';
import { apiCache } from '@/store/queryCache';

import { unknownCodeFixes } from './inventory';

export function cacheStocktake(stocktake: Stocktake): void {
  apiCache.setReply(stocktakeApi.getStocktake, { params: { id: stocktake.id } }, stocktake);
  apiCache.updateListItems(stocktakeApi.listStocktakes, (items) =>
    items.map((item) => (item.id === stocktake.id ? stocktake : item)),
  );
}

export function cacheStocktakeUpdate({ stocktake, lines }: StocktakeUpdate): void {
  const linesByProductId = keyBy(lines, (line) => line.product.id);
  function replaceLine(line: StocktakeLine): StocktakeLine {
    return linesByProductId[line.product.id] ?? line;
  }

  cacheStocktake(stocktake);
  apiCache.updateListItems(stocktakeApi.listStocktakeLines, (items, { params }) =>
    params.id === stocktake.id ? items.map(replaceLine) : items,
  );
  apiCache.updateReplies(stocktakeApi.getCountSheet, (sheet, { params }) =>
    params.id === stocktake.id ? { lines: sheet.lines.map(replaceLine) } : sheet,
  );
}

const countOptions = { entityTypes: ['stocktake'], cacheReply: cacheStocktakeUpdate } as const;

export const stocktakeCommands = {
  addStocktakeCounts: defineOutboxCommand({
    ...countOptions,
    endpoint: stocktakeApi.addStocktakeCounts,
    fixes: unknownCodeFixes,
  }),
  correctStocktakeCount: defineOutboxCommand({
    ...countOptions,
    endpoint: stocktakeApi.correctStocktakeCount,
  }),
};
