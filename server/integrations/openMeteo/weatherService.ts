import { z } from 'zod';

import type { Weather, WeatherCondition } from '@/domain/dashboard/schemas';
import type { Position } from '@/domain/planning/travel';

import { createServiceClient, ServiceError, type ServiceOptions } from '../selfHosted/client';

const DEFAULT_TIMEOUT_MS = 5_000;

const wmoCodesByCondition: [WeatherCondition, number[]][] = [
  ['clear', [0, 1]],
  ['partly_cloudy', [2]],
  ['overcast', [3]],
  ['fog', [45, 48]],
  ['drizzle', [51, 53, 55]],
  ['freezing_rain', [56, 57, 66, 67]],
  ['rain', [61, 63, 65]],
  ['snow', [71, 73, 75, 77, 85, 86]],
  ['showers', [80, 81, 82]],
  ['thunderstorm', [95, 96, 97, 99]],
];

/** A server without data for the position replies with null values, which fail this schema. */
const forecastSchema = z.object({ current: z.object({ temperature_2m: z.number(), weather_code: z.int() }) });

export interface WeatherService {
  /** Throws `ServiceError`. */
  fetchWeather: (position: Position) => Promise<Pick<Weather, 'tempC' | 'condition'>>;
}

export function createOpenMeteoService({
  baseUrl,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: ServiceOptions): WeatherService {
  const { requestJson } = createServiceClient('Open-Meteo', { baseUrl, timeoutMs });
  return {
    async fetchWeather({ lat, lng }) {
      const params = { latitude: lat, longitude: lng, current: 'temperature_2m,weather_code' };
      const { current } = await requestJson({ url: '/v1/forecast', params }, forecastSchema);
      const [condition] = wmoCodesByCondition.find(([, codes]) => codes.includes(current.weather_code)) ?? [];
      if (condition) return { tempC: current.temperature_2m, condition };
      throw new ServiceError(
        `Open-Meteo sent unknown weather_code ${current.weather_code}.`,
        'invalid_reply',
      );
    },
  };
}
