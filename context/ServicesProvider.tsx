import { createContext, type ReactElement, type ReactNode, use } from 'react';

import type { LocationService } from '@/lib/location/locationService';
import type { PushService } from '@/lib/push/pushService';

/** The device services that an entry point hands to the app. */
export interface Services {
  location: LocationService;
  /** The app shows the notifications of each. */
  pushServices: readonly PushService[];
}

interface ServicesProviderProps {
  services: Services;
  children: ReactNode;
}

const ServicesContext = createContext<Services | null>(null);

export function ServicesProvider({ services, children }: ServicesProviderProps): ReactElement {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices must be called inside ServicesProvider');
  return services;
}
