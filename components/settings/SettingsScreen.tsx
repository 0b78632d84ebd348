import { router } from 'expo-router';
import { useState } from 'react';

import { aboutMessages } from '@/locales/screens/about';
import { frameMessages } from '@/locales/screens/frame';

import { AdsCard } from '../ads/AdsCard';
import { Screen } from '../frame/Screen';
import { ScrollBody } from '../frame/ScrollBody';
import { ListRow } from '../ui/ListRow';
import { DataCard } from './DataCard';
import { PreferencesCard } from './PreferencesCard';
import { ProfileCard } from './ProfileCard';

export function SettingsScreen() {
  // Remounts the profile form after a restore or an erase, so that it drops what was typed before.
  const [dataRevision, setDataRevision] = useState(0);
  return (
    <Screen title={frameMessages.settings}>
      <ScrollBody>
        <PreferencesCard />
        <ProfileCard key={dataRevision} />
        <AdsCard />
        <DataCard onDataChanged={() => setDataRevision((revision) => revision + 1)} />
        <ListRow
          icon="information-circle-outline"
          title={aboutMessages.title}
          description={aboutMessages.purpose}
          onPress={() => router.push('/about')}
        />
      </ScrollBody>
    </Screen>
  );
}
