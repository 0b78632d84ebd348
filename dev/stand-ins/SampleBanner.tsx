import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { SPACE } from '@/constants/theme';
import { defineMessages } from '@/locales/message';
import type { AdConsent } from '@/services/ad-provider';

const messages = defineMessages('sampleBanner', {
  ad: { en: 'Ad', fr: 'Publicité' },
  personalizedAd: { en: 'Personalized ad', fr: 'Publicité personnalisée' },
  slogan: { en: 'Loon Lake Coffee, roasted daily', fr: 'Café du Huard, torréfié chaque jour' },
});

export function SampleBanner({ allowsPersonalization }: AdConsent) {
  return (
    <View style={styles.banner}>
      <IconTile name="cafe-outline" size={40} />
      <View style={styles.wording}>
        <AppText variant="label" content={allowsPersonalization ? messages.personalizedAd : messages.ad} />
        <AppText variant="smallStrong" numberOfLines={1} content={messages.slogan} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACE.md, padding: SPACE.sm },
  wording: { flexShrink: 1 },
});
