import { useDeferredValue, useState } from 'react';

import { frameMessages } from '@/locales/screens/frame';

import { AdBanner } from '../ads/AdBanner';
import { Frame } from '../frame/Frame';
import { ScrollBody } from '../frame/ScrollBody';
import { usePageTitle } from '../frame/use-page-title';
import { CategoryGrid } from './CategoryGrid';
import { HomeBar } from './HomeBar';
import { ProvincePrompt } from './ProvincePrompt';
import { SearchBox } from './SearchBox';
import { SearchResults } from './SearchResults';
import { Shortcuts } from './Shortcuts';

export function HomeScreen() {
  usePageTitle(frameMessages.tagline);
  return (
    <Frame header={<HomeBar />} width="wide">
      <HomeContent />
      <AdBanner />
    </Frame>
  );
}

function HomeContent() {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  return (
    <ScrollBody width="wide">
      <SearchBox query={query} onChange={setQuery} />
      {deferredQuery ? (
        <SearchResults query={deferredQuery} onClear={() => setQuery('')} />
      ) : (
        <>
          <ProvincePrompt />
          <Shortcuts />
          <CategoryGrid />
        </>
      )}
    </ScrollBody>
  );
}
