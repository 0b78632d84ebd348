import { DeferredScreen } from '@/components/DeferredScreen';

export { ErrorScreen as ErrorBoundary } from '@/components/frame/ErrorScreen';

export default function ScheduleRoute() {
  return <DeferredScreen name="ScheduleScreen" />;
}
