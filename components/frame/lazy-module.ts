import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

interface LoadState<Module> {
  module?: Module;
  error?: unknown;
}

/** False right after a page load, which keeps a failing script from causing a reload loop. */
function hasNavigatedSincePageLoad(): boolean {
  return Platform.OS === 'web' && performance.getEntriesByType('navigation')[0]?.name !== window.location.href;
}

/**
 * Returns a hook that loads a module on first use. React.lazy is avoided because Suspense holds its fallback for
 * 300 ms and caches a failed download.
 */
export function createLazyModuleHook<Module>(loadModule: () => Promise<Module>): () => LoadState<Module> {
  const cache: LoadState<Module> = {};

  async function loadIntoCache(): Promise<LoadState<Module>> {
    try {
      cache.module = await loadModule();
      return { module: cache.module };
    } catch (error) {
      if (!hasNavigatedSincePageLoad()) return { error };
      // A new release removes the scripts of the one that is running; reloading opens this screen in the new one.
      window.location.reload();
      return {};
    }
  }

  return function useLazyModule() {
    const [state, setState] = useState({ ...cache });
    const isLoaded = state.module !== undefined;
    useEffect(() => {
      if (!isLoaded) void loadIntoCache().then(setState);
    }, [isLoaded]);
    return state;
  };
}
