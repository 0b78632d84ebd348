import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { Root } from '@/components/Root';
import type { Services } from '@/services/services';

const services: Services = { apiUrl: process.env.EXPO_PUBLIC_API_URL };

registerRootComponent(() => <Root services={services} />);
