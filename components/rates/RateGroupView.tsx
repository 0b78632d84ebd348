import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { buildRateGroup } from '@/calculators/rate-sheet';
import type { ProvinceCode } from '@/constants/provinces';
import { SPACE } from '@/constants/theme';
import { rateGroupNames } from '@/locales/rate-groups';
import { ratesMessages } from '@/locales/screens/rates';
import type { RateGroupId } from '@/rates/rate-groups';

import { useFormatter } from '../FormatterProvider';
import { SectionCard } from '../report/SectionCard';
import { TableCard } from '../report/TableCard';
import { SettingsHeading } from '../settings/SettingsHeading';
import { AppText } from '../ui/AppText';
import { Callout } from '../ui/Callout';
import { RATE_GROUP_ICONS } from './rate-group-icons';

interface RateGroupViewProps {
  groupId: RateGroupId;
  province: ProvinceCode;
}

export const RateGroupView = memo(function RateGroupView({ groupId, province }: RateGroupViewProps) {
  const { language } = useFormatter();
  const group = useMemo(() => buildRateGroup(groupId, province), [groupId, province]);
  return (
    <View testID={`rate-group-${groupId}`} style={styles.group}>
      <SettingsHeading icon={RATE_GROUP_ICONS[groupId]} title={rateGroupNames[groupId]} />
      {group.cards.map((card, index) =>
        'lines' in card ? (
          <SectionCard key={index} section={card} province={province} />
        ) : (
          <TableCard key={index} table={card} />
        ),
      )}
      {group.hasProvisionalFigure && <Callout tone="info" message={ratesMessages.provisionalNotice} />}
      <View style={styles.sources}>
        <AppText variant="label" content={group.sources.length > 1 ? ratesMessages.sources : ratesMessages.source} />
        {group.sources.map((source) => (
          <AppText key={source.en} variant="caption">
            {source[language]}
          </AppText>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  group: { gap: SPACE.md, paddingTop: SPACE.sm, paddingBottom: SPACE.xl },
  sources: { gap: SPACE.sm, paddingHorizontal: SPACE.xs },
});
