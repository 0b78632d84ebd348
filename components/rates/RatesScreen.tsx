import { router, useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { listRateGroupIds } from '@/calculators/rate-sheet';
import { isProvinceCode, type ProvinceCode } from '@/constants/provinces';
import { CONTENT_WIDTH, SPACE } from '@/constants/theme';
import { rateGroupNames } from '@/locales/rate-groups';
import { reportMessages } from '@/locales/report';
import { frameMessages } from '@/locales/screens/frame';
import { ratesMessages } from '@/locales/screens/rates';
import rateVersion from '@/rates/version.json';
import { useAppSelector } from '@/state/hooks';
import { selectSettings } from '@/state/settings';

import { useFormatter } from '../FormatterProvider';
import { LoadingIndicator } from '../frame/LoadingIndicator';
import { Screen } from '../frame/Screen';
import { ScrollBody } from '../frame/ScrollBody';
import { Disclaimer } from '../report/Disclaimer';
import { createStyleHook } from '../theme/theme';
import { LinkChip } from '../ui/LinkChip';
import { ProvinceSelect } from '../ui/ProvinceSelect';
import { RATE_GROUP_ICONS } from './rate-group-icons';
import { RateGroupView } from './RateGroupView';

/** Enough groups to fill the first screen. */
const LEADING_GROUP_COUNT = 2;

export function RatesScreen() {
  const styles = useStyles();
  const { formatMessage } = useFormatter();
  const params = useLocalSearchParams<{ group?: string; province?: string }>();
  const settings = useAppSelector(selectSettings);
  const province = isProvinceCode(params.province) ? params.province : settings.province;

  // The combined rates take several hundred returns, so the full sheet renders after the first paint.
  const deferredProvince = useDeferredValue<ProvinceCode | null>(province, null);
  const isSheetComplete = deferredProvince !== null;
  const isSheetCurrent = deferredProvince === province;
  const sheetProvince = deferredProvince ?? province;
  const groupIds = listRateGroupIds(sheetProvince);
  const leadingGroupIds = params.group ? [] : groupIds.slice(0, LEADING_GROUP_COUNT);

  const scrollRef = useRef<ScrollView>(null);
  const sheetRef = useRef<View>(null);
  const groupViews = useRef(new Map<string, View | null>());
  const pendingGroupId = useRef(params.group);

  function scrollToGroup(groupId: string) {
    // The deferred render moves the groups, so the scroll is repeated after its layout.
    if (!isSheetCurrent) pendingGroupId.current = groupId;
    if (!sheetRef.current) return;
    groupViews.current
      .get(groupId)
      ?.measureLayout(sheetRef.current, (_x, y) => scrollRef.current?.scrollTo({ y, animated: false }));
  }

  function scrollToPendingGroup() {
    if (!isSheetCurrent || !pendingGroupId.current) return;
    scrollToGroup(pendingGroupId.current);
    pendingGroupId.current = undefined;
  }

  return (
    <Screen title={frameMessages.rates({ year: rateVersion.taxYear })}>
      <View style={styles.toolbar}>
        <View style={styles.province}>
          <ProvinceSelect
            label={reportMessages.province}
            value={province}
            onChange={(value) => router.setParams({ province: value })}
          />
        </View>
        <ScrollView
          horizontal
          role="navigation"
          aria-label={formatMessage(ratesMessages.groups)}
          contentContainerStyle={styles.groupLinks}
        >
          {groupIds.map((id) => (
            <LinkChip
              key={id}
              icon={RATE_GROUP_ICONS[id]}
              label={rateGroupNames[id]}
              onPress={() => scrollToGroup(id)}
            />
          ))}
        </ScrollView>
      </View>
      <ScrollBody ref={scrollRef}>
        <View ref={sheetRef} onLayout={scrollToPendingGroup}>
          {(isSheetComplete ? groupIds : leadingGroupIds).map((id) => (
            <View key={id} collapsable={false} ref={(view) => void groupViews.current.set(id, view)}>
              <RateGroupView groupId={id} province={sheetProvince} />
            </View>
          ))}
        </View>
        {isSheetComplete ? <Disclaimer /> : <LoadingIndicator />}
      </ScrollBody>
    </Screen>
  );
}

const useStyles = createStyleHook((theme) => ({
  toolbar: {
    width: '100%',
    maxWidth: CONTENT_WIDTH.narrow,
    alignSelf: 'center',
    borderBottomWidth: 1,
    borderColor: theme.hairline,
  },
  province: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm },
  groupLinks: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
}));
