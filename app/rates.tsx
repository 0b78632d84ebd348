import { DeferredScreen } from '@/components/DeferredScreen';

export { ErrorScreen as ErrorBoundary } from '@/components/frame/ErrorScreen';

export default function RatesRoute() {
  return <DeferredScreen name="RatesScreen" />;
}
