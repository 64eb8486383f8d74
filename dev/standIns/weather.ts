import { once } from 'node:events';

import { Hono } from 'hono';
import { z } from 'zod';

import { latitudeSchema, longitudeSchema } from '@/domain/common/schemas';

import { startLoopbackServer, type LoopbackServer } from './loopbackServer';

const forecastQuerySchema = z.object({
  latitude: z.coerce.number().pipe(latitudeSchema),
  longitude: z.coerce.number().pipe(longitudeSchema),
  current: z.literal('temperature_2m,weather_code'),
});

interface WeatherState {
  /** `no_data` replies with null values, as a server without data for the position does. */
  mode: 'normal' | 'no_data' | 'failing' | 'unresponsive';
  tempC: number;
  wmoCode: number;
}

/** Speaks Open-Meteo's forecast API. Each request reads the current value of `state`. */
export async function startWeatherStandIn(): Promise<LoopbackServer & { state: WeatherState }> {
  const state: WeatherState = { mode: 'normal', tempC: 11.4, wmoCode: 2 };
  const app = new Hono().get('/v1/forecast', async (http) => {
    if (state.mode === 'unresponsive') await once(http.req.raw.signal, 'abort');
    if (state.mode === 'failing') return http.text('Bad Gateway', 502);
    const { data: query, error } = forecastQuerySchema.safeParse(http.req.query());
    if (error) return http.json({ error: true, reason: z.prettifyError(error) }, 400);
    const hasData = state.mode !== 'no_data';
    return http.json({
      latitude: query.latitude,
      longitude: query.longitude,
      timezone: 'GMT',
      current_units: { time: 'iso8601', interval: 'seconds', temperature_2m: '°C', weather_code: 'wmo code' },
      current: {
        time: new Date().toISOString().slice(0, 16),
        interval: 900,
        temperature_2m: hasData ? state.tempC : null,
        weather_code: hasData ? state.wmoCode : null,
      },
    });
  });
  return { ...(await startLoopbackServer(app.fetch)), state };
}
