import { createContext, use } from 'react';

import type { Services } from '@/services/services';

export const ServicesContext = createContext<Services>({});

export function useServices(): Services {
  return use(ServicesContext);
}
