export { SyncProblemsScreen as default } from '@/components/sync';
