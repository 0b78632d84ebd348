import { defineMessages } from '@/locales/message';

export const messages = defineMessages('oasClawback', {
  netIncomeHelp: {
    en: 'Line 23400 of your return. The clawback starts above %{threshold}.',
    fr: 'Ligne 23400 de la déclaration fédérale. La récupération commence au-delà de %{threshold}.',
  },
  coupleNetIncomeHelp: {
    en: 'Line 23400, before any pension splitting. The clawback starts above %{threshold} each.',
    fr: 'Ligne 23400, avant tout fractionnement. La récupération commence au-delà de %{threshold} par personne.',
  },
  sources: { en: 'To try pension splitting: your sources', fr: 'Pour le fractionnement : vos revenus' },
  spouseSources: { en: 'Your spouse’s sources', fr: 'Revenus du conjoint' },
  belowSummary: {
    en: 'You keep all your OAS, and can add %{room} of income before the clawback starts.',
    fr: 'Vous gardez toute votre SV, avec une marge de revenu de %{room} avant la récupération.',
  },
  partialSummary: {
    en: 'You repay %{rate} of your income above %{threshold}.',
    fr: 'Vous remboursez %{rate} de votre revenu au-delà de %{threshold}.',
  },
  fullSummary: {
    en: 'You repay all your OAS, as you would at any income from %{income} up.',
    fr: 'Vous remboursez toute votre SV, comme pour tout revenu de %{income} ou plus.',
  },
  noPensionSummary: {
    en: 'Without OAS, there is nothing to repay.',
    fr: 'Sans pension de la SV, il n’y a rien à rembourser.',
  },
  coupleSummary: {
    en: 'Each of you is tested separately, and repays %{rate} of any income above %{threshold}.',
    fr: 'Chacun rembourse séparément %{rate} de son propre revenu au-delà de %{threshold}.',
  },
  coupleBelowSummary: {
    en: 'Neither of you repays any OAS. Whoever is closer to the clawback can add %{room} of income.',
    fr: 'Aucun de vous ne rembourse de SV. Le plus près du seuil a une marge de revenu de %{room}.',
  },
  splitSummary: {
    en: 'Splitting pension income would cut this to %{amount}, and save %{saving} in all.',
    fr: 'Le fractionnement ramènerait ce montant à %{amount}, pour une économie totale de %{saving}.',
  },
  oasKept: { en: 'OAS kept', fr: 'SV conservée' },
  fullRepaymentIncome: { en: 'Income at which all is repaid', fr: 'Revenu où tout est récupéré' },
  withBestSplit: { en: 'With the best pension split', fr: 'Avec le meilleur fractionnement' },
  splitSavingNote: { en: 'Tax and clawback together', fr: 'Impôt et récupération réunis' },
  incomeAssumption: {
    en: 'RRSP and RRIF withdrawals, grossed-up dividends and taxable gains count as income. TFSA withdrawals don’t.',
    fr: 'Les retraits de REER et de FERR, les dividendes majorés et les gains imposables comptent dans le revenu, mais pas les retraits de CELI.',
  },
  timingAssumption: {
    en: 'The clawback is settled on your %{year} return, where it also lowers taxable income. It then sets what is held back from your OAS from July %{nextYear}.',
    fr: 'La récupération se règle dans la déclaration de %{year}, où elle réduit aussi le revenu imposable. Elle fixe ensuite la retenue sur votre SV dès juillet %{nextYear}.',
  },
});
