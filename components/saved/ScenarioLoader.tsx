import { type ReactNode, useEffect, useState } from 'react';

import { frameMessages } from '@/locales/screens/frame';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { scenariosCollection } from '@/state/scenarios';

import { LoadingIndicator } from '../frame/LoadingIndicator';
import { StatusPanel } from '../ui/StatusPanel';

/** Renders its children once the stored scenarios have been read. */
export function ScenarioLoader({ children }: { children: ReactNode }) {
  const dispatch = useAppDispatch();
  const isLoaded = useAppSelector((state) => state.scenarios.isLoaded);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!isLoaded && !hasFailed) dispatch(scenariosCollection.loadRecords()).catch(() => setHasFailed(true));
  }, [dispatch, isLoaded, hasFailed]);

  if (isLoaded) return children;
  if (!hasFailed) return <LoadingIndicator />;
  return (
    <StatusPanel
      icon="alert-circle-outline"
      title={frameMessages.errorHeading}
      help={frameMessages.readFailed}
      action={{ label: frameMessages.retry, onPress: () => setHasFailed(false) }}
    />
  );
}
