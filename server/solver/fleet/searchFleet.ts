import { minBy, sortBy, sumBy } from 'es-toolkit';

import type { FleetProblem, FleetStop } from '../problem';
import { allocateBudget, hasBudget, type SearchContext } from '../search/context';
import { annealSolution, type ScoredRoutes } from './annealSolution';
import { crossRoutes } from './crossover';
import { createFleetInstance, type FleetInstance } from './instance';
import { OverloadPenalty } from './overloadPenalty';
import { completeRoutes } from './recreate';
import { UNASSIGNED_STOP_COST, type FleetSolution } from './solution';

/** Temperatures are multiples of the mean leg duration of the greedy solution. */
const END_TEMPERATURE = 0.02;
const INITIAL_RUN = { startTemperature: 1, iterationsPerStop: 150 };
const CHILD_RUN = { startTemperature: 0.15, iterationsPerStop: 25 };
const FINAL_RUN = { startTemperature: 0.08, iterationsPerStop: 2_000 };
/** Each is a fraction of the budget that remains when the phase starts. */
const INITIAL_BUDGET_FRACTION = 0.4;
const CROSSOVER_BUDGET_FRACTION = 0.8;
const POPULATION_SIZE = 8;
const MAX_CHILDREN_PER_STOP = 5;
/** As a multiple of the greedy solution's driving time per box. */
const INITIAL_EXCESS_BOX_COST = 3;

/**
 * Assigns as many `stops` as possible, then minimises driving and waiting. Returns one route per vehicle,
 * each within its capacity, its shift and every window.
 */
export function searchFleet(problem: FleetProblem, context: SearchContext): FleetStop[][] {
  const stops = sortBy(problem.stops, ['windowEndS', 'boxCount']);
  const instance = createFleetInstance({ ...problem, stops });
  // The search retries only a few unassigned stops per iteration, so another may still fit.
  const routes = completeRoutes(instance, evolveRoutes(instance, context)).copyRoutes();
  const stopsByNode = new Map(stops.map((stop) => [stop.node, stop]));
  return routes.map((nodes) => nodes.flatMap((node) => stopsByNode.get(node) ?? []));
}

/**
 * A memetic search: independent annealing runs form a population, crossover and short runs combine its
 * members, and a last run refines the best. On a large problem the budget may allow only one member.
 */
function evolveRoutes(instance: FleetInstance, context: SearchContext): number[][] {
  const { random } = context;
  const { stopNodes, boxCounts } = instance;
  const greedySolution = completeRoutes(instance, []);
  const greedyRoutes = greedySolution.copyRoutes();
  const travelS = Math.max(
    1,
    sumBy(greedySolution.routes, (route) => route.travelS),
  );
  const meanLegS = travelS / Math.max(1, greedyRoutes.flat().length + greedySolution.usedRouteCount);
  const boxCount = Math.max(
    1,
    sumBy(stopNodes, (node) => boxCounts[node] ?? 0),
  );
  const penalty = new OverloadPenalty((INITIAL_EXCESS_BOX_COST * travelS) / boxCount);

  function runSearch(solution: FleetSolution, run: typeof INITIAL_RUN, phase: SearchContext): ScoredRoutes {
    const cooling = {
      startTemperature: run.startTemperature * meanLegS,
      coolingRatio: END_TEMPERATURE / run.startTemperature,
      maxIterationCount: run.iterationsPerStop * stopNodes.length,
    };
    return annealSolution(solution, penalty, cooling, phase);
  }

  function createChild(base: ScoredRoutes, donor: ScoredRoutes): FleetSolution {
    const excessBoxCost = base.cost < UNASSIGNED_STOP_COST ? penalty.excessBoxCost : Infinity;
    const child = completeRoutes(
      instance,
      crossRoutes(instance, base.routes, donor.routes, random),
      excessBoxCost,
    );
    // Without the triangle inequality, removing a stop can make the rest of its route late or unreachable.
    return Number.isFinite(child.computeCost()) ? child : completeRoutes(instance, base.routes);
  }

  const population: ScoredRoutes[] = [];
  const initialPhase = allocateBudget(context, INITIAL_BUDGET_FRACTION);
  while (population.length < POPULATION_SIZE && hasBudget(initialPhase)) {
    population.push(runSearch(completeRoutes(instance, greedyRoutes), INITIAL_RUN, initialPhase));
  }

  const crossoverPhase = allocateBudget(context, CROSSOVER_BUDGET_FRACTION);
  for (
    let count = 0;
    count < MAX_CHILDREN_PER_STOP * stopNodes.length && hasBudget(crossoverPhase);
    count++
  ) {
    const base = random.drawItem(population);
    const donor = random.drawItem(population.filter((member) => member !== base));
    if (!base || !donor) break;
    const child = runSearch(createChild(base, donor), CHILD_RUN, crossoverPhase);
    // Members of equal cost are almost always identical, and would make the population converge early.
    if (population.some((member) => member.cost === child.cost)) continue;
    population.push(child);
    population.sort((first, second) => first.cost - second.cost).pop();
  }

  const bestRoutes = minBy(population, (member) => member.cost)?.routes ?? greedyRoutes;
  return runSearch(completeRoutes(instance, bestRoutes), FINAL_RUN, context).routes;
}
