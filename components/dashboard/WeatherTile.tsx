import type { ReactNode } from 'react';

import { StatTile } from '@/components/core';
import type { IconName, Tone } from '@/constants';
import type { Weather, WeatherCondition } from '@/domain/dashboard/schemas';
import { useCompany } from '@/hooks/useCompany';
import { formatEnumLabel, formatTemperature } from '@/lib/format';
import { openLink } from '@/lib/links';

/** The data's licence, CC BY 4.0, requires a credit and a link where it is shown. */
const CREDIT_URL = 'https://open-meteo.com/';

const conditionAppearances: Record<WeatherCondition, { icon: IconName; tone: Tone }> = {
  clear: { icon: 'wb-sunny', tone: 'warning' },
  partly_cloudy: { icon: 'cloud-queue', tone: 'info' },
  overcast: { icon: 'cloud', tone: 'neutral' },
  fog: { icon: 'foggy', tone: 'neutral' },
  drizzle: { icon: 'grain', tone: 'info' },
  rain: { icon: 'water-drop', tone: 'info' },
  freezing_rain: { icon: 'severe-cold', tone: 'danger' },
  showers: { icon: 'water-drop', tone: 'info' },
  snow: { icon: 'ac-unit', tone: 'info' },
  thunderstorm: { icon: 'thunderstorm', tone: 'danger' },
};

export function WeatherTile({ weather }: { weather: Weather | null }): ReactNode {
  const unitSystem = useCompany().data?.unitSystem ?? 'metric';
  if (!weather)
    return <StatTile label="Weather" icon="thermostat" tone="neutral" value="–" caption="No reading yet" />;
  return (
    <StatTile
      label="Weather"
      {...conditionAppearances[weather.condition]}
      value={formatTemperature(weather.tempC, unitSystem)}
      caption={`${formatEnumLabel(weather.condition)} at ${weather.locationName}`}
      updatedAt={weather.updatedAt}
      linkText="Data: Open-Meteo"
      onPress={() => openLink(CREDIT_URL)}
    />
  );
}
