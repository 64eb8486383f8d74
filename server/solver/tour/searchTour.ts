import { compact, mean, minBy, range, sum } from 'es-toolkit';

import type { DurationMatrix, RouteStop, Shift } from '../problem';
import { runAnnealing } from '../search/annealing';
import { allocateBudget, hasBudget, type SearchContext } from '../search/context';
import type { Random } from '../search/random';
import { TourGraph, UNREACHABLE_COST } from './graph';
import { ThreeOptSearch } from './threeOpt';
import { Tour } from './tour';

/** As a multiple of the mean edge cost of the first local optimum. */
const START_TEMPERATURE = 1.5;
const COOLING_RATIO = 0.04;
const RESTART_BUDGET_FRACTION = 0.6;
const RESTART_ITERATIONS_PER_VERTEX = 20;
const MAX_RESTART_COUNT = 30;
const DOUBLE_BRIDGE_CUT_COUNT = 4;
const MAX_SEGMENT_LENGTH = 50;

/** Orders `stops` for the least driving time, ignoring their windows, by iterated local search. */
export function searchTour(
  matrix: DurationMatrix,
  shift: Shift,
  stops: RouteStop[],
  context: SearchContext,
): RouteStop[] {
  if (stops.length < 2) return stops;
  const graph = new TourGraph(matrix, [shift.startNode, ...stops.map((stop) => stop.node), shift.endNode]);
  const initialPath = buildNearestNeighbourPath(graph);
  const startPath = graph.isSymmetric
    ? initialPath
    : findStartPath(graph, initialPath, allocateBudget(context, RESTART_BUDGET_FRACTION));
  return compact(
    annealPath(graph, startPath, 50 * stops.length ** 2, context).map((vertex) => stops[vertex - 1]),
  );
}

/**
 * The best of several short runs. No asymmetric move reverses a segment, so one run rarely changes the
 * direction in which it drives round a district.
 */
function findStartPath(graph: TourGraph, initialPath: number[], context: SearchContext): number[] {
  const endVertex = graph.vertexCount - 1;
  const stopVertices = initialPath.slice(1, endVertex);
  const paths: number[][] = [];
  while (paths.length < MAX_RESTART_COUNT && hasBudget(context)) {
    const iterationCount = RESTART_ITERATIONS_PER_VERTEX * graph.vertexCount;
    paths.push(annealPath(graph, [0, ...stopVertices, endVertex], iterationCount, context));
    context.random.shuffleValues(stopVertices);
  }
  return minBy(paths, (path) => sum(listEdgeCosts(graph, path))) ?? initialPath;
}

function annealPath(
  graph: TourGraph,
  path: number[],
  maxIterationCount: number,
  context: SearchContext,
): number[] {
  const tour = new Tour(path);
  const localSearch = new ThreeOptSearch(graph, tour);
  for (const vertex of path) localSearch.enqueueVertex(vertex);
  localSearch.improveTour();

  const improvedPath = readPath(graph, tour);
  const acceptedTour = new Tour(improvedPath);
  const bestTour = new Tour(improvedPath);
  let costAboveBest = 0;
  const cooling = {
    startTemperature: START_TEMPERATURE * computeMeanEdgeCost(graph, improvedPath),
    coolingRatio: COOLING_RATIO,
    maxIterationCount,
  };
  runAnnealing(context, cooling, (tolerance) => {
    const costChange =
      applyDoubleBridge(graph, tour, localSearch, context.random) - localSearch.improveTour();
    if (costChange > tolerance) {
      tour.copyFrom(acceptedTour);
      return;
    }
    acceptedTour.copyFrom(tour);
    costAboveBest += costChange;
    if (costAboveBest < 0) {
      costAboveBest = 0;
      bestTour.copyFrom(tour);
    }
  });
  return readPath(graph, bestTour);
}

function buildNearestNeighbourPath(graph: TourGraph): number[] {
  const endVertex = graph.vertexCount - 1;
  const unvisited = range(1, endVertex);
  const path = [0];
  while (unvisited.length > 0) path.push(graph.removeNearest(path.at(-1) ?? 0, unvisited));
  return [...path, endVertex];
}

/** The vertices from the start to the end of the path; a symmetric search may have mirrored the tour. */
function readPath(graph: TourGraph, tour: Tour): number[] {
  const direction = tour.getAdjacent(0, 1) === graph.vertexCount - 1 ? -1 : 1;
  return range(graph.vertexCount).map((offset) => tour.getVertex(tour.getIndex(0) + offset * direction));
}

function listEdgeCosts(graph: TourGraph, path: number[]): number[] {
  return path.slice(1).map((vertex, index) => graph.getCost(path[index] ?? 0, vertex));
}

function computeMeanEdgeCost(graph: TourGraph, path: number[]): number {
  const costs = listEdgeCosts(graph, path);
  return mean(costs.map((cost) => (cost > 0 && cost < UNREACHABLE_COST / 2 ? cost : 0)));
}

/** Perturbs the tour with a move that one 3-opt move cannot undo, and returns the cost increase. */
function applyDoubleBridge(
  graph: TourGraph,
  tour: Tour,
  localSearch: ThreeOptSearch,
  random: Random,
): number {
  const cutIndexes = drawCutIndexes(graph.vertexCount, random);
  const cutVertices = cutIndexes.map((index) => tour.getVertex(index));
  let costChange = 0;
  for (const vertex of cutVertices) {
    const successor = tour.getAdjacent(vertex, 1);
    costChange -= graph.getCost(vertex, successor);
    localSearch.enqueueEdge(vertex, successor);
  }
  tour.reorderSegments(cutIndexes);
  for (const vertex of cutVertices) costChange += graph.getCost(vertex, tour.getAdjacent(vertex, 1));
  return costChange;
}

/** Distinct tour indexes, each shortly after the previous one. */
function drawCutIndexes(vertexCount: number, random: Random): number[] {
  let index = random.drawIndex(vertexCount);
  const cutIndexes = [index];
  while (cutIndexes.length < DOUBLE_BRIDGE_CUT_COUNT) {
    index = (index + 1 + random.drawIndex(MAX_SEGMENT_LENGTH)) % vertexCount;
    if (!cutIndexes.includes(index)) cutIndexes.push(index);
  }
  return cutIndexes;
}
