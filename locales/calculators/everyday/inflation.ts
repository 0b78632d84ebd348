import { defineMessages } from '@/locales/message';
import { consumerPriceTable } from '@/rates/consumer-prices';

export const messages = defineMessages('inflation', {
  direction: { en: 'Period', fr: 'Période' },
  past: { en: 'Past years', fr: 'Années passées' },
  future: { en: 'Years ahead', fr: 'Années à venir' },
  fromYear: { en: 'In the year', fr: 'Année du montant' },
  toYear: { en: 'Compared with', fr: 'Année de comparaison' },
  years: { en: 'Years from now', fr: 'Horizon' },
  rate: { en: 'Yearly inflation', fr: 'Inflation annuelle' },
  rateHelp: {
    en: 'The Bank of Canada aims for %{target}. Inflation was %{latest} in %{month}.',
    fr: 'La Banque du Canada vise %{target}. L’inflation était de %{latest} en %{month}.',
  },
  inDollarsOf: { en: 'In %{year} dollars', fr: 'En dollars de %{year}' },
  badge: { en: 'CPI to %{month}', fr: 'IPC : %{month}' },
  historySummary: {
    en: 'What cost %{amount} in %{from} cost %{equivalent} in %{to}.',
    fr: 'Ce qui coûtait %{amount} en %{from} coûtait %{equivalent} en %{to}.',
  },
  totalChange: { en: 'Total inflation', fr: 'Inflation totale' },
  priceIndex: { en: 'Price index, %{period}', fr: 'Indice des prix, %{period}' },
  chartTitle: { en: 'Year by year', fr: 'Au fil des ans' },
  basketCost: { en: 'Cost of the same goods', fr: 'Coût du même panier' },
  futureCost: { en: 'Cost in %{years}', fr: 'Coût dans %{years}' },
  buyingPower: { en: 'Buying power', fr: 'Pouvoir d’achat' },
  growthFactor: { en: 'Price multiple at %{rate} for %{years}', fr: 'Multiple des prix à %{rate} pendant %{years}' },
  projectionSummary: {
    en: 'In %{years}, %{amount} will buy what %{buyingPower} buys today.',
    fr: 'Dans %{years}, une somme de %{amount} vaudra %{buyingPower} en dollars d’aujourd’hui.',
  },
  indexAssumption: {
    en: 'Uses the yearly average of Canada’s all-items Consumer Price Index (CPI). For %{year}, it uses %{month}.',
    fr: 'Le calcul repose sur la moyenne annuelle de l’Indice des prix à la consommation (IPC) du Canada et, pour %{year}, sur %{month}.',
  },
  monthlyMethodAssumption: {
    en: 'A calculator that compares the same month of each year gives a slightly different answer.',
    fr: 'Un calculateur qui compare le même mois de chaque année donne un résultat un peu différent.',
  },
  steadyRateAssumption: {
    en: 'Prices rise at the same rate every year.',
    fr: 'Les prix augmentent au même rythme chaque année.',
  },
  indexSource: consumerPriceTable.annual.source,
});
