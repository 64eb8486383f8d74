export { BinListScreen } from './BinListScreen';
export { PutAwayScreen } from './PutAwayScreen';
