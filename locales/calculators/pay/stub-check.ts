import { defineMessages } from '@/locales/message';

export const stubMessages = defineMessages('stubCheck', {
  group: { en: 'Compare with your pay stub', fr: 'Comparer à votre bulletin de paie' },
  onStub: { en: '%{name} on the stub', fr: '%{name} sur le bulletin' },
  provincialTax: { en: 'Provincial or territorial tax', fr: 'Impôt provincial ou territorial' },
  federalTaxHelp: {
    en: 'If the stub has one line for all income tax, enter it here.',
    fr: 'Si le bulletin n’a qu’une ligne d’impôt, entrez-la ici.',
  },
  section: { en: 'Your stub, line by line', fr: 'Votre bulletin, ligne par ligne' },
  matches: { en: 'Matches', fr: 'Conforme' },
  allMatch: {
    en: 'Every line you entered matches the formulas.',
    fr: 'Toutes les lignes entrées concordent avec les formules.',
  },
  someDiffer: {
    en: {
      one: 'One line of your stub differs. The likely reason is below.',
      other: '%{count} lines of your stub differ. The likely reasons are below.',
    },
    fr: {
      one: 'Une ligne de votre bulletin diffère. La cause probable figure plus bas.',
      other: '%{count} lignes de votre bulletin diffèrent. Les causes probables figurent plus bas.',
    },
  },
  stubShows: { en: 'The stub shows %{amount}. %{cause}', fr: 'Le bulletin indique %{amount}. %{cause}' },
  groupingAndCause: { en: '%{grouping} %{cause}', fr: '%{grouping} %{cause}' },

  rounding: {
    en: 'Payroll software may round differently by a cent or two.',
    fr: 'Un logiciel de paie peut arrondir autrement, à un ou deux cents près.',
  },
  combinedTax: { en: 'That is both income taxes on one line.', fr: 'Les deux impôts y sont réunis sur une ligne.' },
  includesAdditionalTax: {
    en: 'That includes the extra tax you asked for.',
    fr: 'Ce montant comprend l’impôt supplémentaire demandé.',
  },
  includesSecondTier: {
    en: 'That includes the second additional contribution.',
    fr: 'Ce montant comprend la deuxième cotisation supplémentaire.',
  },
  previousEdition: {
    en: 'That is what the previous rates give. The payroll software may not be up to date.',
    fr: 'C’est le résultat des taux précédents. Le logiciel de paie n’est peut-être pas à jour.',
  },
  otherPeriodCount: {
    en: 'That is the amount for a year with %{total} pay dates. Try that pay frequency.',
    fr: 'C’est le montant pour une année de %{total} paies. Essayez cette fréquence.',
  },
  noClaim: {
    en: 'That is the tax with no personal amount claimed, as for a second job.',
    fr: 'C’est l’impôt sans aucun montant personnel, comme pour un deuxième emploi.',
  },
  followsContributions: {
    en: 'The cause is probably the same as for the contribution below.',
    fr: 'La cause est sans doute la même que pour la cotisation ci-dessous.',
  },
  moreTax: {
    en: 'Look for a taxable benefit, extra tax you asked for, or a lower claim on your tax credit form.',
    fr: 'Cherchez un avantage imposable, un impôt supplémentaire demandé ou des crédits déclarés moins élevés.',
  },
  lessTax: {
    en: 'Look for RRSP, pension or union deductions, or a higher claim on your tax credit form.',
    fr: 'Cherchez une cotisation à un REER, à un régime de retraite ou à un syndicat, ou des crédits déclarés plus élevés.',
  },
  notExempt: {
    en: 'Your employer isn’t treating you as exempt.',
    fr: 'Votre employeur n’applique pas l’exemption.',
  },
  maximumReached: {
    en: 'You may have reached the year’s maximum. Fill in “Year to date” to check.',
    fr: 'Vous avez peut-être atteint le maximum annuel. Remplissez le « Cumul annuel » pour le vérifier.',
  },
  yearToDate: {
    en: 'This line depends on the year’s totals. Check “Year to date”, which must leave out this cheque.',
    fr: 'Cette ligne dépend des totaux de l’année. Vérifiez le « Cumul annuel », qui doit exclure cette paie.',
  },
  higherEarnings: {
    en: 'That suggests about %{amount} more in earnings, such as a taxable benefit.',
    fr: 'Cela suppose environ %{amount} de gains en plus, comme un avantage imposable.',
  },
  followsLines: { en: 'The differences above explain it.', fr: 'Les écarts ci-dessus l’expliquent.' },
  otherDeductions: {
    en: 'Look for %{amount} of other deductions, such as group insurance or parking.',
    fr: 'Cherchez %{amount} d’autres retenues, comme l’assurance collective ou le stationnement.',
  },
  otherPay: {
    en: 'Look for a tax-free payment of %{amount}, such as an expense refund, or a smaller deduction.',
    fr: 'Cherchez un versement non imposable de %{amount}, comme un remboursement de frais, ou une retenue plus faible.',
  },
});
