export interface Position {
  lat: number;
  lng: number;
}

export interface Travel {
  distanceM: number;
  durationS: number;
}

/** Travel between every two positions, at `from * nodeCount + to`. `Infinity` marks an unreachable pair. */
export interface TravelMatrix {
  nodeCount: number;
  distancesM: Float32Array;
  durationsS: Float32Array;
}

/** A matrix in which each position reaches only itself. */
export function createTravelMatrix(nodeCount: number): TravelMatrix {
  const distancesM = new Float32Array(nodeCount ** 2).fill(Infinity);
  for (let node = 0; node < nodeCount; node++) distancesM[node * nodeCount + node] = 0;
  return { nodeCount, distancesM, durationsS: distancesM.slice() };
}

export function setTravel(matrix: TravelMatrix, from: number, to: number, travel: Travel): void {
  matrix.distancesM[from * matrix.nodeCount + to] = travel.distanceM;
  matrix.durationsS[from * matrix.nodeCount + to] = travel.durationS;
}
