import type { AdProvider } from './ad-provider';
import type { Billing } from './billing';

/** What an entry point hands to the app. A feature whose service is missing is absent. */
export interface Services {
  apiUrl?: string;
  adProvider?: AdProvider;
  billing?: Billing;
}
