import { AppProviders } from '@/components/AppProviders';
import { AppStack } from '@/components/frame/AppStack';

export default function RootLayout() {
  return (
    <AppProviders>
      <AppStack />
    </AppProviders>
  );
}
