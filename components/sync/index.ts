export { SyncProblemsScreen } from './SyncProblemsScreen';
