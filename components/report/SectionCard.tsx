import { StyleSheet, View } from 'react-native';

import type { Section } from '@/calculators/model';
import type { ProvinceCode } from '@/constants/provinces';
import { SPACE } from '@/constants/theme';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { LineRow } from './LineRow';

export function SectionCard({ section, province }: { section: Section; province: ProvinceCode }) {
  return (
    <Card title={section.title} style={styles.card}>
      <View>
        {section.lines.map((line, index) => (
          <LineRow key={line.key} line={line} hasDivider={index > 0} province={province} />
        ))}
      </View>
      {section.note && <AppText variant="caption" content={section.note} style={styles.note} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: SPACE.xs },
  note: { paddingBottom: SPACE.md },
});
