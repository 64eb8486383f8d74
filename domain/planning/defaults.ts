export const DEFAULT_START_TIME = '09:00';
export const DEFAULT_SERVICE_MINUTES = 5;
