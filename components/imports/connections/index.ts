export { ConnectionFormScreen, EditConnectionScreen } from './ConnectionFormScreen';
export { ConnectionScreen } from './ConnectionScreen';
export { ConnectionsScreen } from './ConnectionsScreen';
export { SourceOrdersScreen } from './SourceOrdersScreen';
