import { groupBy, mapValues, maxBy, meanBy, sortBy, sumBy } from 'es-toolkit';

import { countMatches, createRecord, getPercentile, listGroups } from './arithmetic';

const CHANNELS = ['web', 'marketplace', 'phone', 'store'];

export function computeOrders({ orders }, scope) {
  const isCancelled = (root) =>
    root.isCancelled && orders.every((part) => part.root !== root || part.isCancelled);
  const computeFigures = (group) => ({
    orderCount: countMatches(group, (order) => !order.root && !isCancelled(order)),
    cancelledCount: countMatches(group, (order) => !order.root && isCancelled(order)),
    values: mapValues(
      groupBy(
        group.filter((order) => !order.isCancelled),
        (order) => order.currency,
      ),
      (items) =>
        sumBy(
          items.flatMap((order) => order.lines),
          ([, qty]) => qty * 10,
        ).toFixed(2),
    ),
  });
  const computeChannel = (group, channel) =>
    computeFigures(group.filter((order) => order.channel === channel));
  const placed = scope.filterFacts(orders, 'createdAt');
  const ordersByDate = groupBy(placed, (order) => scope.getDate(order.createdAt));
  const days = [];
  for (let timeMs = Date.parse(scope.from); timeMs <= Date.parse(scope.lastDate); timeMs += 86_400_000) {
    const date = new Date(timeMs).toISOString().slice(0, 10);
    const group = ordersByDate[date] ?? [];
    days.push({
      date,
      ...computeFigures(group),
      countsByChannel: createRecord(CHANNELS, (channel) => computeChannel(group, channel).orderCount),
    });
  }
  return {
    totals: computeFigures(placed),
    channels: CHANNELS.map((channel) => ({ channel, ...computeChannel(placed, channel) })),
    days,
  };
}

export function computeDispatchTime({ orders }, scope) {
  const getMinutes = (order) =>
    Math.floor((Date.parse(order.dispatchedAt) - Date.parse(order.createdAt)) / 60_000);
  const computeFigures = (group) => ({
    dispatchCount: group.length,
    within24HoursCount: countMatches(group, (order) => getMinutes(order) <= 1_440),
    averageMinutes: group.length > 0 ? Math.round(meanBy(group, getMinutes)) : null,
  });
  const dispatched = scope.filterFacts(orders, 'dispatchedAt');
  const limits = [4, 12, 24, 48, 96, null];
  const getLimit = (order) => limits.find((hours) => hours === null || getMinutes(order) <= hours * 60);
  return {
    totals: {
      ...computeFigures(dispatched),
      medianMinutes: getPercentile(dispatched.map(getMinutes), 0.5),
      percentile90Minutes: getPercentile(dispatched.map(getMinutes), 0.9),
      waitingCount: countMatches(
        scope.filterFacts(orders, 'createdAt'),
        (order) => !order.dispatchedAt && !order.isCancelled,
      ),
    },
    bands: limits.map((maxHours) => ({
      maxHours,
      dispatchCount: countMatches(dispatched, (order) => getLimit(order) === maxHours),
    })),
    days: listGroups(dispatched, (order) => scope.getDate(order.dispatchedAt)).map(([date, group]) => {
      const slowest = maxBy(group, getMinutes);
      return {
        date,
        ...computeFigures(group),
        slowestMinutes: getMinutes(slowest),
        slowestOrderId: slowest.id,
        slowestOrderNumber: slowest.number,
      };
    }),
  };
}

export function computeDeliveries({ visits }, scope) {
  const isFirst = (visit) => visits.find((other) => other.order === visit.order) === visit;
  const isOnTime = ({ order, occurredAt }) =>
    scope.getDate(occurredAt) <= (order.dueDate ?? '9999') &&
    scope.getTime(occurredAt) <= (order.deliveryWindow?.end ?? '24:00');
  function computeFigures(group) {
    const delivered = group.filter((visit) => !visit.failReason);
    const promised = delivered.filter(({ order }) => order.dueDate || order.deliveryWindow);
    return {
      deliveredCount: delivered.length,
      failedCount: group.length - delivered.length,
      firstAttemptCount: countMatches(group, isFirst),
      firstAttemptDeliveredCount: countMatches(delivered, isFirst),
      promisedCount: promised.length,
      onTimeCount: countMatches(promised, isOnTime),
    };
  }
  const periodVisits = scope.filterFacts(visits, 'occurredAt');
  const failReasons = listGroups(
    periodVisits.filter((visit) => visit.failReason),
    (visit) => visit.failReason,
  ).map(([reason, group]) => ({ reason, failedCount: group.length }));
  const drivers = listGroups(periodVisits, (visit) => visit.driver.name).map(([name, group]) => ({
    name,
    driverId: group[0].driver.id,
    ...computeFigures(group),
  }));
  return {
    totals: computeFigures(periodVisits),
    failReasons: sortBy(failReasons, [(row) => -row.failedCount]),
    drivers: sortBy(drivers, [(row) => -row.deliveredCount]),
    days: listGroups(periodVisits, (visit) => scope.getDate(visit.occurredAt)).map(([date, group]) => ({
      date,
      ...computeFigures(group),
    })),
  };
}
