import { useEffect, useState } from 'react';

interface LoadState<Module> {
  module?: Module;
  error?: unknown;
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
      return { error };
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
