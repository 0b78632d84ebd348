import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ProvinceCode } from '@/constants/provinces';
import { SPACE } from '@/constants/theme';
import { homeMessages } from '@/locales/screens/home';
import { useAppSelector } from '@/state/hooks';
import { selectIsProvinceChosen, selectProvince, updateSettings } from '@/state/settings';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ProvinceSelect } from '../ui/ProvinceSelect';
import { usePersist } from '../use-persist';

export const ProvincePrompt = memo(function ProvincePrompt() {
  const persist = usePersist();
  const isChosen = useAppSelector(selectIsProvinceChosen);
  const province = useAppSelector(selectProvince);
  // A choice is stored at once, but the card stays until it is confirmed: the iOS wheel reports each row it stops on.
  const [isEditing, setIsEditing] = useState(false);
  if (isChosen && !isEditing) return null;

  function chooseProvince(chosenProvince: ProvinceCode) {
    setIsEditing(true);
    void persist(updateSettings({ province: chosenProvince }));
  }

  function confirmProvince() {
    setIsEditing(false);
    void persist(updateSettings({ province }));
  }

  return (
    <Card title={homeMessages.provinceQuestion} style={styles.card}>
      <View style={styles.row}>
        <View style={styles.select}>
          <ProvinceSelect label={homeMessages.provinceQuestion} value={province} onChange={chooseProvince} />
        </View>
        <Button
          variant="primary"
          label={homeMessages.confirmProvince}
          onPress={confirmProvince}
          style={styles.button}
        />
      </View>
      <AppText variant="caption" content={homeMessages.provinceHelp} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  select: { flexGrow: 100, flexBasis: 160 },
  button: { flexGrow: 1, paddingHorizontal: SPACE.lg },
});
