export { SkuMappingScreen } from './SkuMappingScreen';
