import { defineMessages } from '@/locales/message';

export const messages = defineMessages('gis', {
  situation: { en: 'Your situation', fr: 'Votre situation' },
  single: { en: 'On OAS, no spouse', fr: 'SV, sans conjoint' },
  spouseHasOas: { en: 'On OAS, spouse too', fr: 'SV, conjoint avec SV' },
  spouseHasAllowance: { en: 'On OAS, spouse on Allowance', fr: 'SV, conjoint avec Allocation' },
  spouseNoOas: { en: 'On OAS, spouse gets neither', fr: 'SV, conjoint sans prestation' },
  allowance: { en: '%{from} to %{to}, spouse on GIS', fr: '%{from} à %{to} ans, conjoint avec SRG' },
  survivorAllowance: { en: '%{from} to %{to}, widowed', fr: '%{from} à %{to} ans, veuf ou veuve' },
  income: { en: 'Income in %{year}, other than work', fr: 'Revenus de %{year}, hors travail' },
  coupleIncome: { en: 'Combined income in %{year}, other than work', fr: 'Revenus du couple en %{year}, hors travail' },
  incomeHelp: {
    en: 'CPP or QPP, pensions, RRSP and RRIF withdrawals, investments. Not OAS, GIS or TFSA withdrawals.',
    fr: 'RPC ou RRQ, pensions, retraits de REER ou de FERR, placements. Sans la SV, le SRG ni les retraits de CELI.',
  },
  earnings: { en: 'Your work income that year', fr: 'Votre revenu de travail cette année-là' },
  spouseEarnings: { en: 'Your spouse’s work income', fr: 'Revenu de travail du conjoint' },
  earningsHelp: {
    en: 'After CPP or QPP and EI contributions.',
    fr: 'Après les cotisations au RPC ou au RRQ et à l’AE.',
  },
  monthlyGis: { en: 'Monthly GIS', fr: 'SRG mensuel' },
  monthlyAllowance: { en: 'Monthly Allowance', fr: 'Allocation mensuelle' },
  summary: {
    en: 'It’s tax-free, and it ends once the income counted reaches %{limit}.',
    fr: 'Ce montant non imposable cesse lorsque le revenu retenu atteint %{limit}.',
  },
  eachSummary: {
    en: 'That is per person and tax-free. It ends once your combined income counted reaches %{limit}.',
    fr: 'Ce montant non imposable est par personne. Il cesse lorsque le revenu retenu du couple atteint %{limit}.',
  },
  noneSummary: {
    en: 'Nothing is paid when the income counted is %{limit} or more.',
    fr: 'Rien n’est versé lorsque le revenu retenu atteint %{limit}.',
  },
  withOas: { en: 'With OAS', fr: 'Avec la SV' },
  spouseAllowance: { en: 'Spouse gets', fr: 'Au conjoint' },
  otherIncome: { en: 'Income other than work', fr: 'Revenus hors travail' },
  workIncome: { en: 'Work income', fr: 'Revenu de travail' },
  exemptEarnings: { en: 'Work income exemption', fr: 'Exemption du revenu de travail' },
  testedIncome: { en: 'Income counted', fr: 'Revenu retenu' },
  pensionEquivalent: { en: 'Part equal to OAS', fr: 'Équivalent de la SV' },
  supplement: { en: 'Basic supplement', fr: 'Supplément de base' },
  topUp: { en: 'Top-up', fr: 'Prestation complémentaire' },
  maximum: { en: 'Monthly maximum', fr: 'Maximum mensuel' },
  reduction: { en: 'Reduction for income', fr: 'Réduction selon le revenu' },
  incomeYearAssumption: {
    en: 'This period uses your %{year} income. If it has dropped since you retired, ask Service Canada to use an estimate.',
    fr: 'Cette période repose sur vos revenus de %{year}. S’ils ont baissé depuis votre retraite, demandez à Service Canada d’utiliser une estimation.',
  },
  eligibilityAssumption: {
    en: 'You must live in Canada. No GIS is paid while OAS is deferred, and sponsored immigrants have other rules.',
    fr: 'Il faut vivre au Canada. Aucun SRG n’est versé pendant le report de la SV, et d’autres règles visent les immigrants parrainés.',
  },
});
