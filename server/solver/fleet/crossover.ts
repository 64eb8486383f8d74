import { maxBy, meanBy, range, sortBy, sumBy } from 'es-toolkit';

import { getDurationS } from '../problem';
import type { Random } from '../search/random';
import type { FleetInstance } from './instance';

/**
 * Route exchange crossover: a few adjacent routes of `donorRoutes` replace the routes of `baseRoutes` that
 * they overlap most. The result has no stop twice, but may lack some.
 */
export function crossRoutes(
  instance: FleetInstance,
  baseRoutes: number[][],
  donorRoutes: number[][],
  random: Random,
): number[][] {
  const { stopNodes, vehicleTypes } = instance;
  const seedNode = random.drawItem(stopNodes) ?? 0;
  const usedRoutes = donorRoutes
    .map((nodes, vehicleIndex) => ({ nodes, vehicleType: vehicleTypes[vehicleIndex] }))
    .filter(({ nodes }) => nodes.length > 0);
  const donatedRoutes = sortBy(usedRoutes, [
    ({ nodes }) => meanBy(nodes, (node) => getDurationS(instance, seedNode, node)),
  ]).slice(0, 1 + random.drawIndex(usedRoutes.length / 2 + 1));
  const donatedNodes = new Set(donatedRoutes.flatMap(({ nodes }) => nodes));

  const overlaps = baseRoutes.map((nodes) =>
    sumBy(nodes, (node) => (donatedNodes.has(node) ? 1 / nodes.length : 0)),
  );
  const childRoutes = baseRoutes.map((nodes) => nodes.filter((node) => !donatedNodes.has(node)));
  const replaceableIndexes = new Set(range(baseRoutes.length));
  for (const { nodes, vehicleType } of donatedRoutes) {
    const matchingIndexes = [...replaceableIndexes].filter((index) => vehicleTypes[index] === vehicleType);
    const vehicleIndex = maxBy(matchingIndexes, (index) => overlaps[index] ?? 0) ?? 0;
    childRoutes[vehicleIndex] = nodes;
    replaceableIndexes.delete(vehicleIndex);
  }
  return childRoutes;
}
