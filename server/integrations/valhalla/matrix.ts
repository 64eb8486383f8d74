import { chunk, partition, range, sortBy } from 'es-toolkit';
import getHaversineDistanceM from 'haversine-distance';

import { createTravelMatrix, setTravel, type Position, type TravelMatrix } from '@/domain/planning/travel';

import type { ValhallaApi } from './api';

/** Valhalla's default limit is 2,500 pairs per request. */
const BLOCK_SIDE_LENGTH = 50;
const CONCURRENT_REQUEST_COUNT = 4;

export interface RoadMatrix extends TravelMatrix {
  /** The indexes of the positions with no road nearby. Their rows and columns are unreachable. */
  offMapNodes: number[];
}

interface MatrixPoint extends Position {
  node: number;
}

interface Block {
  sources: MatrixPoint[];
  targets: MatrixPoint[];
}

export async function fetchMatrix(
  api: ValhallaApi,
  positions: Position[],
  onProgress?: (fraction: number) => void,
): Promise<RoadMatrix> {
  const matrix = createTravelMatrix(positions.length);
  const [origin] = positions;
  if (!origin) return { ...matrix, offMapNodes: [] };

  const onMapFlags = await api.locatePositions(positions);
  const points = positions.map(({ lat, lng }, node) => ({ lat, lng, node }));
  const [onMapPoints, offMapPoints] = partition(points, ({ node }) => onMapFlags[node] === true);
  // Sorting gathers distant outliers in the last group, so that few blocks fail and need splitting.
  const groups = chunk(
    sortBy(onMapPoints, [(point) => getHaversineDistanceM(origin, point)]),
    BLOCK_SIDE_LENGTH,
  );
  const queuedBlocks = groups.flatMap((sources) => groups.map((targets) => ({ sources, targets })));
  let completedCount = 0;

  async function drainQueue(): Promise<void> {
    for (let block = queuedBlocks.shift(); block; block = queuedBlocks.shift()) {
      await fillBlock(api, matrix, block);
      onProgress?.(++completedCount / groups.length ** 2);
    }
  }

  try {
    await Promise.all(range(CONCURRENT_REQUEST_COUNT).map(drainQueue));
  } finally {
    // After a failure, the other consumers start no further block.
    queuedBlocks.length = 0;
  }
  return { ...matrix, offMapNodes: offMapPoints.map(({ node }) => node) };
}

/** Bisects a block that fails until the pairs without a path are isolated; those stay unreachable. */
async function fillBlock(api: ValhallaApi, matrix: TravelMatrix, block: Block): Promise<void> {
  const { sources, targets } = block;
  const rows = await api.requestMatrix(sources, targets);
  if (rows) {
    sources.forEach((source, row) => {
      targets.forEach((target, column) => {
        const travel = rows[row]?.[column];
        if (travel && source !== target) setTravel(matrix, source.node, target.node, travel);
      });
    });
    return;
  }
  const longerSide = sources.length > targets.length ? 'sources' : 'targets';
  if (block[longerSide].length === 1) return;
  for (const half of chunk(block[longerSide], Math.ceil(block[longerSide].length / 2))) {
    await fillBlock(api, matrix, { ...block, [longerSide]: half });
  }
}
