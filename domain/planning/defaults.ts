import type { EstimateSettings } from './estimates';

export const DEFAULT_START_TIME = '09:00';
export const DEFAULT_SERVICE_MINUTES = 5;
export const DEFAULT_VEHICLE = { startTime: DEFAULT_START_TIME, endTime: '17:00', capacityBoxes: null };

export const DEFAULT_ESTIMATE_SETTINGS: EstimateSettings = { detourFactor: 1.35, speedKmh: 30 };
