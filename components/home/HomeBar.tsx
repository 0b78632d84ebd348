import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { frameMessages } from '@/locales/screens/frame';
import rateVersion from '@/rates/version.json';

import { AppMark } from '../ui/AppMark';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

const DESTINATIONS = [
  { path: '/saved', icon: 'bookmark-outline', label: frameMessages.saved },
  { path: '/rates', icon: 'library-outline', label: frameMessages.rates({ year: rateVersion.taxYear }) },
  { path: '/settings', icon: 'settings-outline', label: frameMessages.settings },
] as const;

export function HomeBar() {
  return (
    <>
      <AppMark size={36} />
      <AppText role="heading" aria-level={1} variant="title" allowFontScaling={false} style={styles.name}>
        Tuque
      </AppText>
      {DESTINATIONS.map(({ path, icon, label }) => (
        <IconButton
          key={path}
          role="link"
          variant="outlined"
          icon={icon}
          label={label}
          onPress={() => router.push(path)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ name: { flex: 1, fontSize: 22, lineHeight: 28 } });
