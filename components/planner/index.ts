export { PlanDayScreen } from './day/PlanDayScreen';
export { PlannerScreen } from './PlannerScreenLoader';
