import { ExpoRoot } from 'expo-router';

import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/services/services';

interface AppProps {
  services: Services;
}

const routes = require.context('../app', true, /\.tsx$/);

export const App = ({ services }: AppProps) => (
  <ServicesContext value={services}>
    <ExpoRoot context={routes} />
  </ServicesContext>
);
