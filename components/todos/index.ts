export { TodoCard } from './TodoCard';
