export { AdministrationScreen } from './AdministrationScreen';
export { AuditLogScreen } from './audit/AuditLogScreen';
export { CarriersScreen } from './CarriersScreen';
export { LocationsScreen } from './LocationsScreen';
export { UserScreen } from './users/UserScreen';
export { UsersScreen } from './users/UsersScreen';
