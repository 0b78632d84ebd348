import { defineMessages } from '@/locales/message';
import { exchangeRateTable } from '@/rates/exchange-rates';

export const messages = defineMessages('currency', {
  cardFee: { en: 'Card conversion fee', fr: 'Frais de conversion de la carte' },
  cardFeeHelp: {
    en: 'What your card adds to a purchase in another currency.',
    fr: 'Ce que votre carte ajoute à un achat dans une autre devise.',
  },
  converted: { en: 'Converted', fr: 'Conversion' },
  totalWithFee: { en: 'With the fee', fr: 'Frais compris' },
  summary: { en: '%{amount} is worth %{converted}, before fees.', fr: '%{amount} = %{converted}, avant les frais.' },
  ratesAsOf: { en: 'Rates as of %{date}', fr: 'Taux en date du %{date}' },
  oneUnit: { en: 'For 1 %{currency}', fr: 'Pour 1 %{currency}' },
  exchangeRate: { en: 'Exchange rate', fr: 'Taux de change' },
  rateAge: { en: 'Age of rates', fr: 'Âge des taux' },
  staleRates: {
    en: 'These rates are more than %{limit} old, so today’s may differ.',
    fr: 'Ces taux datent de plus de %{limit} : ceux d’aujourd’hui peuvent être différents.',
  },
  pairNotRefreshed: {
    en: 'The rates of %{fetchedDate} don’t cover this pair, so those of %{date} are used.',
    fr: 'Les taux du %{fetchedDate} ne couvrent pas ces devises : ceux du %{date} sont utilisés.',
  },
  otherCurrencies: { en: '%{amount} in other currencies', fr: '%{amount} dans d’autres devises' },
  currency: { en: 'Currency', fr: 'Devise' },
  indicativeAssumption: {
    en: 'These are indicative daily averages, free on the Bank of Canada’s website. Your bank or card sets its own rate.',
    fr: 'Ces moyennes quotidiennes indicatives sont offertes gratuitement sur le site de la Banque du Canada. Votre institution financière fixe son propre taux.',
  },
  crossRateAssumption: {
    en: 'Tuque works out inverse and cross rates from the Bank’s Canadian-dollar quotes. The Bank doesn’t endorse Tuque.',
    fr: 'Tuque calcule les taux inverses et croisés à partir des cours en dollars canadiens de la Banque, qui ne cautionne pas Tuque.',
  },
  rupiahAssumption: {
    en: 'The rupiah is quoted with only two significant digits, so its results are rough.',
    fr: 'Le cours de la roupie indonésienne n’a que deux chiffres significatifs : le résultat est approximatif.',
  },
  bundledSource: exchangeRateTable.daily.source,
});
