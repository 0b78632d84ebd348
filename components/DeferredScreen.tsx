import type * as DeferredScreens from './deferred-screens';
import { createLazyModuleHook } from './frame/lazy-module';
import { LoadingIndicator } from './frame/LoadingIndicator';

const useDeferredScreens = createLazyModuleHook(() => import('./deferred-screens'));

/** Renders a screen whose code is not part of the first load. */
export function DeferredScreen({ name }: { name: keyof typeof DeferredScreens }) {
  const { module, error } = useDeferredScreens();
  if (error) throw error;
  if (!module) return <LoadingIndicator />;
  const LoadedScreen = module[name];
  return <LoadedScreen />;
}
