import { scanEndpoints } from '@/domain/scans/endpoints';
import { defineRoute } from '@/server/http/route';

import { findScannedRecords } from './queries';

export const scanRoutes = [
  defineRoute(scanEndpoints.lookUpScan, async ({ db, actor }, { query }) => ({
    matches: await findScannedRecords(db, actor, { text: query.code, symbology: query.symbology }),
  })),
];
