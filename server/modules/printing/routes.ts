import { printingEndpoints as endpoints } from '@/domain/printing/endpoints';
import { defineRoute } from '@/server/http/route';

import { renderBinLabels } from './binLabels';
import { renderHandoverLists } from './handoverLists';
import { renderPackingSlips } from './packingSlips';
import { renderPickList } from './pickList';
import { renderRouteManifest } from './routeManifest';

export const printingRoutes = [
  defineRoute(endpoints.renderBinLabels, (context, { body }) => renderBinLabels(context, body)),
  defineRoute(endpoints.renderPickList, (context, { params }) => renderPickList(context, params.id)),
  defineRoute(endpoints.renderPackingSlips, (context, { query }) =>
    renderPackingSlips(context, query.orderIds),
  ),
  defineRoute(endpoints.renderHandoverLists, (context, { query }) => renderHandoverLists(context, query)),
  defineRoute(endpoints.renderRouteManifest, (context, { params }) =>
    renderRouteManifest(context, params.id),
  ),
];
