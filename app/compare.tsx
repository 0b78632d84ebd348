import { DeferredScreen } from '@/components/DeferredScreen';

export { ErrorScreen as ErrorBoundary } from '@/components/frame/ErrorScreen';

export default function CompareRoute() {
  return <DeferredScreen name="CompareScreen" />;
}
