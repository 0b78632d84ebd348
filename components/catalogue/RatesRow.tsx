import { router } from 'expo-router';

import { RATES_ENTRY } from '@/calculators/catalogue/search-catalogue';

import { ListRow } from '../ui/ListRow';

export function RatesRow() {
  const { icon, title, purpose } = RATES_ENTRY;
  return <ListRow icon={icon} title={title} description={purpose} onPress={() => router.push('/rates')} />;
}
