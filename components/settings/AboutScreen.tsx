import Constants from 'expo-constants';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { aboutMessages } from '@/locales/screens/about';
import { frameMessages } from '@/locales/screens/frame';
import rateVersion from '@/rates/version.json';

import { RatesRow } from '../catalogue/RatesRow';
import { Screen } from '../frame/Screen';
import { ScrollBody } from '../frame/ScrollBody';
import { AppMark } from '../ui/AppMark';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

const SECTIONS = [
  { title: aboutMessages.privacy, paragraphs: [aboutMessages.privacyOnDevice, aboutMessages.privacyRequests] },
  {
    title: aboutMessages.sources,
    paragraphs: [aboutMessages.taxSources, aboutMessages.propertySources, aboutMessages.everydaySources],
  },
  { title: aboutMessages.disclaimer, paragraphs: [aboutMessages.disclaimerText, aboutMessages.independence] },
];

export function AboutScreen() {
  return (
    <Screen title={aboutMessages.title}>
      <ScrollBody>
        <View style={styles.identity}>
          <AppMark size={64} />
          <AppText variant="title">Tuque</AppText>
          <AppText content={frameMessages.tagline} style={styles.centred} />
          <AppText
            variant="caption"
            content={aboutMessages.appVersion({ version: Constants.expoConfig?.version ?? '' })}
          />
          <AppText
            variant="caption"
            content={aboutMessages.rateVersion({ version: rateVersion.version, year: rateVersion.taxYear })}
            style={styles.centred}
          />
        </View>
        {SECTIONS.map(({ title, paragraphs }) => (
          <Card key={title.key} title={title}>
            {paragraphs.map((paragraph) => (
              <AppText key={paragraph.key} variant="small" content={paragraph} />
            ))}
          </Card>
        ))}
        <RatesRow />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACE.xs, paddingVertical: SPACE.md },
  centred: { textAlign: 'center' },
});
