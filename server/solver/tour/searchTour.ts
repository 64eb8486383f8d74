import { compact, mean, minBy, range } from 'es-toolkit';

import type { DurationMatrix, RouteStop, Shift } from '../problem';
import { runAnnealing } from '../search/annealing';
import type { SearchContext } from '../search/context';
import type { Random } from '../search/random';
import { TourGraph, UNREACHABLE_COST } from './graph';
import { ThreeOptSearch } from './threeOpt';
import { Tour } from './tour';

/** As a multiple of the mean edge cost of the first local optimum. */
const START_TEMPERATURE = 1.5;
const COOLING_RATIO = 0.04;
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
  const tour = new Tour(initialPath);
  const localSearch = new ThreeOptSearch(graph, tour);
  for (const vertex of initialPath) localSearch.enqueueVertex(vertex);
  localSearch.improveTour();

  const improvedPath = readPath(graph, tour);
  const acceptedTour = new Tour(improvedPath);
  const bestTour = new Tour(improvedPath);
  let costAboveBest = 0;
  const cooling = {
    startTemperature: START_TEMPERATURE * computeMeanEdgeCost(graph, improvedPath),
    coolingRatio: COOLING_RATIO,
    maxIterationCount: 50 * stops.length ** 2,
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
  return compact(readPath(graph, bestTour).map((vertex) => stops[vertex - 1]));
}

function buildNearestNeighbourPath(graph: TourGraph): number[] {
  const endVertex = graph.vertexCount - 1;
  const unvisited = range(1, endVertex);
  const path = [0];
  while (unvisited.length > 0) {
    const from = path.at(-1) ?? 0;
    const nearest = minBy(unvisited, (vertex) => graph.getCost(from, vertex)) ?? 0;
    path.push(...unvisited.splice(unvisited.indexOf(nearest), 1));
  }
  return [...path, endVertex];
}

/** The vertices from the start to the end of the path; a symmetric search may have mirrored the tour. */
function readPath(graph: TourGraph, tour: Tour): number[] {
  const direction = tour.getAdjacent(0, 1) === graph.vertexCount - 1 ? -1 : 1;
  return range(graph.vertexCount).map((offset) => tour.getVertex(tour.getIndex(0) + offset * direction));
}

function computeMeanEdgeCost(graph: TourGraph, path: number[]): number {
  const costs = path.slice(1).map((vertex, index) => graph.getCost(path[index] ?? 0, vertex));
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
