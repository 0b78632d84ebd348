import { PROVINCE_CODES } from '@/constants/provinces';
import { createFormatter } from '@/lib/formatter';
import { createSearch } from '@/lib/search';
import { LANGUAGES } from '@/locales/i18n';
import type { Message } from '@/locales/message';
import { provinceNames } from '@/locales/provinces';
import { frameMessages } from '@/locales/screens/frame';
import { homeMessages } from '@/locales/screens/home';
import rateVersion from '@/rates/version.json';

import { CATALOGUE, type CatalogueEntry } from '.';

/** The rates screen is found by search, although it is not a calculator. */
export const RATES_ENTRY: CatalogueEntry = {
  id: 'rates',
  category: 'tax',
  icon: 'library-outline',
  title: frameMessages.rates({ year: rateVersion.taxYear }),
  purpose: homeMessages.ratesPurpose,
  keywords: [
    'rates',
    'tax rates',
    'tax brackets',
    'tax table',
    'basic personal amount',
    'minimum wage',
    'contribution limits',
    'deadlines',
    'taux',
    'taux d’imposition',
    'tranches d’imposition',
    'paliers',
    'table d’impôt',
    'montant personnel de base',
    'salaire minimum',
    'plafonds',
    'dates limites',
  ],
};

const formatters = LANGUAGES.map((language) => createFormatter(language));

function listTranslations(message: Message): string[] {
  return formatters.map((formatter) => formatter.formatMessage(message));
}

/** Searches both languages at once. */
export const searchCatalogue = createSearch(
  [...CATALOGUE, RATES_ENTRY].map((entry) => ({
    item: entry,
    titles: listTranslations(entry.title),
    keywords: entry.keywords,
    descriptions: listTranslations(entry.purpose),
  })),
  // Every calculator covers every province, so none lists one as a keyword.
  [...PROVINCE_CODES, 'PEI', ...Object.values(provinceNames).flatMap(listTranslations)],
);
