/** The at most `maxCount` members of `nodes` with the lowest `costs`, cheapest first, without `origin`. */
export function findNearestNodes(
  origin: number,
  nodes: number[],
  costs: ArrayLike<number>,
  maxCount: number,
): Int32Array {
  const count = Math.min(maxCount, nodes.length - 1);
  const nearestNodes = new Int32Array(count);
  let foundCount = 0;
  for (const node of nodes) {
    if (node === origin) continue;
    const cost = costs[node] ?? 0;
    let index = foundCount;
    for (; index > 0 && cost < (costs[nearestNodes[index - 1] ?? 0] ?? 0); index--) {
      if (index < count) nearestNodes[index] = nearestNodes[index - 1] ?? 0;
    }
    if (index < count) nearestNodes[index] = node;
    if (foundCount < count) foundCount++;
  }
  return nearestNodes;
}
