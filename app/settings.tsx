import { DeferredScreen } from '@/components/DeferredScreen';

export { ErrorScreen as ErrorBoundary } from '@/components/frame/ErrorScreen';

export default function SettingsRoute() {
  return <DeferredScreen name="SettingsScreen" />;
}
