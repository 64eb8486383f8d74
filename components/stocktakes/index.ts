export { StocktakeCountScreen } from './StocktakeCountScreen';
export { StocktakeListScreen } from './StocktakeListScreen';
export { StocktakeScreen } from './StocktakeScreen';
