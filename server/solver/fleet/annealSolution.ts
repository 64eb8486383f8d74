import { runAnnealing, type CoolingSchedule } from '../search/annealing';
import type { SearchContext } from '../search/context';
import { createSortKeys, sortNodesForInsertion } from './insertionOrder';
import type { OverloadPenalty } from './overloadPenalty';
import { recreateSolution } from './recreate';
import { ruinSolution } from './ruin';
import type { FleetSolution } from './solution';

export interface ScoredRoutes {
  /** The stop nodes of each vehicle. */
  routes: number[][];
  /** `Infinity` if the routes are infeasible. */
  cost: number;
}

/** Improves `solution` by ruin and recreate, and returns the best feasible routes that it passes through. */
export function annealSolution(
  solution: FleetSolution,
  penalty: OverloadPenalty,
  cooling: CoolingSchedule,
  context: SearchContext,
): ScoredRoutes {
  const { random } = context;
  const sortKeys = createSortKeys(solution.instance);
  let cost = solution.computeCost();
  let isFeasible = !solution.isOverloaded();
  let best = { routes: solution.copyRoutes(), cost: isFeasible ? cost : Infinity };

  runAnnealing(context, cooling, (tolerance) => {
    // While a stop is unassigned, any finite penalty would be paid to assign it, so capacity stays strict.
    if (solution.unassignedNodes.length === 0) {
      penalty.recordIteration(isFeasible);
      if (solution.excessBoxCost !== penalty.excessBoxCost) {
        solution.excessBoxCost = penalty.excessBoxCost;
        cost = solution.computeCost();
      }
    }
    ruinSolution(solution, random);
    sortNodesForInsertion(solution.pendingNodes, sortKeys, random);
    if (!recreateSolution(solution, cost + tolerance, random)) {
      solution.revertChanges();
      return;
    }
    solution.commitChanges();
    cost = solution.computeCost();
    isFeasible = !solution.isOverloaded();
    if (isFeasible && cost < best.cost) best = { routes: solution.copyRoutes(), cost };
  });
  return best;
}
