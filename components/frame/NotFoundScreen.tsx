import { frameMessages } from '@/locales/screens/frame';

import { StatusPanel } from '../ui/StatusPanel';
import { goHome } from './navigation';
import { Screen } from './Screen';
import { ScrollBody } from './ScrollBody';

export function NotFoundScreen() {
  return (
    <Screen title={frameMessages.notFoundTitle}>
      <ScrollBody>
        <StatusPanel
          icon="compass-outline"
          title={frameMessages.notFoundHeading}
          help={frameMessages.notFoundHelp}
          action={{ label: frameMessages.goHome, onPress: goHome }}
        />
      </ScrollBody>
    </Screen>
  );
}
