import { printingEndpoints as endpoints } from '@/domain/printing/endpoints';
import { defineRoute } from '@/server/http/route';

import { renderBinLabels } from './binLabels';

export const printingRoutes = [
  defineRoute(endpoints.renderBinLabels, (context, { body }) => renderBinLabels(context, body)),
];
