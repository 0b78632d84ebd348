import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RATES_ENTRY, searchCatalogue } from '@/calculators/catalogue/search-catalogue';
import { SPACE } from '@/constants/theme';
import { homeMessages } from '@/locales/screens/home';

import { CalculatorRow } from '../catalogue/CalculatorRow';
import { RatesRow } from '../catalogue/RatesRow';
import { useFormatter } from '../FormatterProvider';
import { useBackButton } from '../frame/use-back-button';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { StatusPanel } from '../ui/StatusPanel';
import { useAnnouncement } from '../ui/use-announcement';

/** A first letter matches most of the catalogue; rendering it all would slow typing. */
const INITIAL_RESULT_COUNT = 10;

export function SearchResults({ query, onClear }: { query: string; onClear: () => void }) {
  const results = useMemo(() => searchCatalogue(query), [query]);
  const [expandedQuery, setExpandedQuery] = useState('');
  const visibleResults = expandedQuery === query ? results : results.slice(0, INITIAL_RESULT_COUNT);
  const countMessage = homeMessages.resultCount({ count: results.length });
  useAnnouncement(useFormatter().formatMessage(countMessage));
  useBackButton(onClear);

  return (
    <View testID="search-results" style={styles.list}>
      <AppText accessibilityLiveRegion="polite" variant="label" content={countMessage} />
      {visibleResults.map((entry) =>
        entry === RATES_ENTRY ? <RatesRow key={entry.id} /> : <CalculatorRow key={entry.id} entry={entry} />,
      )}
      {visibleResults.length < results.length && (
        <Button label={homeMessages.showAllResults} onPress={() => setExpandedQuery(query)} />
      )}
      {results.length === 0 && (
        <StatusPanel
          icon="search-outline"
          title={homeMessages.noMatches}
          help={homeMessages.noMatchesHelp}
          action={{ label: homeMessages.browseCategories, onPress: onClear }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACE.sm } });
