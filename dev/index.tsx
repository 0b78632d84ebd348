import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { Root } from '@/components/Root';
import type { Services } from '@/services/services';

import { localAdProvider } from './stand-ins/ad-provider';
import { localBilling } from './stand-ins/billing';

const services: Services = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  adProvider: localAdProvider,
  billing: localBilling,
};

registerRootComponent(() => <Root services={services} />);
