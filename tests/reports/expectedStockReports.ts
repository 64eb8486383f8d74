import { sortBy, sumBy, uniq } from 'es-toolkit';

import { countMatches, createRecord, getPercentile, listGroups, sumField } from './arithmetic';

const REASONS = [
  'Changed their mind',
  'Faulty',
  'Damaged in transit',
  'Wrong item sent',
  'Refused at the door',
  'Other',
];

function listMovements(movements, product, scope, isIncluded = (date) => date <= scope.lastDate) {
  return movements.filter(
    (movement) =>
      movement.product === product &&
      scope.isAtLocation(movement) &&
      isIncluded(scope.getDate(movement.occurredAt)),
  );
}

function computeQtySold({ movements }, product, scope) {
  const sales = scope
    .filterFacts(movements, 'occurredAt')
    .filter((movement) => movement.product === product && movement.isSale);
  return Math.max(0, -sumField(sales, 'qty'));
}

const describeProduct = ({ id, sku, name }) => ({ productId: id, sku, name });

export function computeStockValue({ products, movements, transits }, scope, reply) {
  const computeValue = (isIncluded) =>
    sumBy(
      products,
      (product) => sumField(listMovements(movements, product, scope, isIncluded), 'qty') * product.unitCost,
    ).toFixed(2);
  const rows = products.flatMap((product) => {
    const [onHand, inTransit] = [movements, transits].map((list) =>
      sumField(listMovements(list, product, scope), 'qty'),
    );
    const { unitCost } = product;
    const [value, inTransitValue] = [onHand, inTransit].map((qty) => unitCost && (qty * unitCost).toFixed(2));
    return onHand || inTransit
      ? { ...describeProduct(product), onHand, inTransit, unitCost, value, inTransitValue }
      : [];
  });
  return {
    date: scope.lastDate,
    totals: {
      value: sumField(rows, 'value').toFixed(2),
      openingValue: computeValue((date) => date < scope.from),
      inTransitValue: sumField(rows, 'inTransitValue').toFixed(2),
      onHand: sumField(rows, 'onHand'),
      inTransit: sumField(rows, 'inTransit'),
      productCount: rows.length,
      uncostedProductCount: countMatches(rows, (row) => row.unitCost === null),
      negativeProductCount: countMatches(rows, (row) => row.onHand < 0),
    },
    trend: reply.trend.map((point) => ({
      date: point.date,
      value: computeValue((date) => date <= point.date),
    })),
    products: sortBy(rows, [(row) => (row.value === null ? Infinity : -row.value), 'sku']),
  };
}

export function computeStockCover(facts, scope) {
  const rows = facts.products.flatMap((product) => {
    const movements = listMovements(facts.movements, product, scope);
    const onHand = sumField(movements, 'qty');
    const qtySold = computeQtySold(facts, product, scope);
    if (onHand <= 0 && qtySold === 0) return [];
    const [firstDate] = movements.map((movement) => scope.getDate(movement.occurredAt)).sort();
    const startMs = Math.max(Date.parse(firstDate), Date.parse(scope.from));
    const dayCount = Math.max(1, (Date.parse(scope.lastDate) - startMs) / 86_400_000 + 1);
    const coverDays = qtySold > 0 ? Math.floor((Math.max(0, onHand) * dayCount * 10) / qtySold) / 10 : null;
    return { ...describeProduct(product), onHand, qtySold, dayCount, coverDays };
  });
  const soldRows = rows.filter((row) => row.qtySold > 0);
  const countBand = (minDays, maxDays) =>
    countMatches(soldRows, (row) => row.onHand > 0 && row.coverDays >= minDays && row.coverDays < maxDays);
  return {
    date: scope.lastDate,
    totals: {
      medianCoverDays: getPercentile(
        soldRows.map((row) => row.coverDays),
        0.5,
      ),
      countsByBand: {
        out_of_stock: countMatches(soldRows, (row) => row.onHand <= 0),
        under_7_days: countBand(0, 7),
        under_30_days: countBand(7, 30),
        under_90_days: countBand(30, 90),
        from_90_days: countBand(90, Infinity),
        no_sales: rows.length - soldRows.length,
      },
    },
    products: sortBy(rows, [
      (row) => row.coverDays ?? Infinity,
      (row) => -row.qtySold,
      (row) => -row.onHand,
      'sku',
    ]),
  };
}

export function computeReturns(facts, scope) {
  const returns = scope.filterFacts(facts.returns, 'createdAt').filter((item) => !item.isCancelled);
  const lines = returns.flatMap((item) => item.lines.map(([product, qty]) => ({ ...item, product, qty })));
  const computeFigures = (group, products) => ({
    qtyReturned: sumField(group, 'qty'),
    qtyDamaged: sumField(
      group.filter((line) => line.condition === 'damaged'),
      'qty',
    ),
    qtySold: sumBy(products, (product) => computeQtySold(facts, product, scope)),
    qtyByReason: createRecord(REASONS, (reason) =>
      sumField(
        group.filter((line) => line.reasonGroup === reason),
        'qty',
      ),
    ),
  });
  const products = uniq(lines.map((line) => line.product)).map((product) => ({
    ...describeProduct(product),
    ...computeFigures(
      lines.filter((line) => line.product === product),
      [product],
    ),
  }));
  return {
    totals: {
      ...computeFigures(lines, facts.products),
      returnCount: returns.length,
      productCount: products.length,
    },
    products: sortBy(products, [(row) => -row.qtyReturned, 'sku']),
  };
}

export function computeSupplierFill({ purchases }, scope) {
  const exclusions = { notDueCount: 0, cancelledCount: 0 };
  const orders = [];
  for (const { reply, supplier, expectedDate, lines, receipts, closedAt } of purchases.filter(
    scope.isAtLocation,
  )) {
    if (expectedDate < scope.from || expectedDate > scope.to) continue;
    const [qtyFilled, qtyOnTime] = ['9999', expectedDate].map((lastDate) => {
      const counted = receipts.filter(
        (receipt) => !receipt.isReversed && scope.getDate(receipt.occurredAt) <= lastDate,
      );
      return sumBy(lines, ([, qty], index) =>
        Math.min(
          qty,
          sumBy(counted, (receipt) => receipt.quantities[index]),
        ),
      );
    });
    const qtyOrdered = sumField(lines, 1);
    if (!closedAt && qtyFilled < qtyOrdered && expectedDate >= scope.today) exclusions.notDueCount += 1;
    else if (closedAt && qtyFilled === 0 && scope.getDate(closedAt) < expectedDate)
      exclusions.cancelledCount += 1;
    else
      orders.push({
        id: reply.id,
        number: reply.number,
        supplier,
        expectedDate,
        qtyOrdered,
        qtyFilled,
        qtyOnTime,
      });
  }
  const computeFigures = (group) => ({
    ...createRecord(['qtyOrdered', 'qtyFilled', 'qtyOnTime'], (field) => sumField(group, field)),
    orderCount: group.length,
    onTimeInFullCount: countMatches(group, (order) => order.qtyOnTime === order.qtyOrdered),
  });
  const suppliers = listGroups(orders, (order) => order.supplier.toUpperCase()).map(([, group]) => ({
    supplier: group
      .map((order) => order.supplier)
      .sort()
      .at(-1),
    ...computeFigures(group),
  }));
  const shortOrders = orders.filter((order) => order.qtyFilled < order.qtyOrdered);
  return {
    totals: {
      ...computeFigures(orders),
      ...exclusions,
      supplierCount: suppliers.length,
      shortOrderCount: shortOrders.length,
    },
    suppliers: sortBy(suppliers, [(row) => -row.qtyOrdered]),
    shortOrders: sortBy(shortOrders, [(order) => order.qtyFilled - order.qtyOrdered, 'number']),
  };
}
