import { computeDeliveries, computeDispatchTime, computeOrders } from './expectedOrderReports';
import {
  computeReturns,
  computeStockCover,
  computeStockValue,
  computeSupplierFill,
} from './expectedStockReports';

function createScope({ from, to, locationId }, timeZone) {
  const formatLocalTime = (instant) => new Date(instant).toLocaleString('sv-SE', { timeZone });
  const getDate = (instant) => formatLocalTime(instant).slice(0, 10);
  const today = getDate(Date.now());
  const isAtLocation = (fact) => !locationId || fact.locationId === locationId;
  return {
    from,
    to,
    today,
    lastDate: to < today ? to : today,
    getDate,
    getTime: (instant) => formatLocalTime(instant).slice(11, 16),
    isAtLocation,
    filterFacts: (facts, field) =>
      facts.filter(
        (fact) =>
          isAtLocation(fact) && fact[field] && getDate(fact[field]) >= from && getDate(fact[field]) <= to,
      ),
  };
}

const calculators = {
  orders: computeOrders,
  'dispatch-time': computeDispatchTime,
  deliveries: computeDeliveries,
  'stock-value': computeStockValue,
  'stock-cover': computeStockCover,
  returns: computeReturns,
  'supplier-fill': computeSupplierFill,
};

/** Computes a report without the product's code or the database. `reply` supplies only the trend's dates. */
export function computeExpectedReport(name, facts, query, timeZone, reply) {
  return calculators[name](facts, createScope(query, timeZone), reply);
}
