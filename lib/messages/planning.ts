import type { PlanningProblemCode } from '@/domain/planning/problems';

import type { ProblemMessages } from './problemMessages';

export const planningMessages: ProblemMessages<PlanningProblemCode> = {
  day_plan_closed: 'This plan has already been published or discarded.',
  route_changed: 'This route has changed since you opened it. Check it and try again.',
};
