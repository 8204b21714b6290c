import { createContext, useContext } from 'react';

import type { PlatformServices } from './services';

export const PlatformContext = createContext<PlatformServices | null>(null);

export function usePlatform(): PlatformServices {
  const services = useContext(PlatformContext);
  if (!services) throw new Error('PlatformContext is missing above this component');
  return services;
}
