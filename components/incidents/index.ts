export { getIncidentHeading } from './incidentTexts';
export { IncidentBadge } from './IncidentBadge';
export { IncidentsScreen } from './IncidentsScreen';
