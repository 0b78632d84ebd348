import { ExpoRoot } from 'expo-router';

import type { Services } from '@/services/services';

import { ServicesContext } from './services-context';

// Naming the routes here lets the production and dev entry points share them.
const routes = require.context('../app', true, /\.tsx$/);

export function Root({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
