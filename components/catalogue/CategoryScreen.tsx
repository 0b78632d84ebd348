import { useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { listCategoryEntries } from '@/calculators/catalogue';
import { isCategoryId } from '@/constants/categories';
import { SPACE } from '@/constants/theme';
import { categoryNames } from '@/locales/categories';

import { NotFoundScreen } from '../frame/NotFoundScreen';
import { Screen } from '../frame/Screen';
import { ScrollBody } from '../frame/ScrollBody';
import { AccentScope } from '../theme/AccentScope';
import { CalculatorRow } from './CalculatorRow';

export function CategoryScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  if (!isCategoryId(id)) return <NotFoundScreen />;
  return (
    <AccentScope category={id}>
      <Screen title={categoryNames[id]}>
        <ScrollBody>
          <View style={styles.list}>
            {listCategoryEntries(id).map((entry) => (
              <CalculatorRow key={entry.id} entry={entry} />
            ))}
          </View>
        </ScrollBody>
      </Screen>
    </AccentScope>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACE.sm } });
