import { defineMessages } from '@/locales/message';

export const messages = defineMessages('newHomeRebate', {
  priceBasis: { en: 'This price is', fr: 'Ce prix est' },
  beforeTax: { en: 'Before tax', fr: 'Avant taxes' },
  allIn: { en: 'All in', fr: 'Tout compris' },
  priceBasisHelp: {
    en: 'Builders often quote all in: tax added and rebates taken off.',
    fr: 'Les constructeurs annoncent souvent un prix tout compris : taxes ajoutées, remboursements déduits.',
  },
  agreementDate: { en: 'Date the agreement is signed', fr: 'Date de signature du contrat' },
  badge: { en: 'Signed %{date}', fr: 'Signé le %{date}' },
  rebates: { en: 'Total rebates', fr: 'Remboursements' },
  summary: {
    en: 'After tax and rebates, the home costs %{amount}.',
    fr: 'Après taxes et remboursements, l’habitation coûte %{amount}.',
  },
  priceBeforeTax: { en: 'Price before tax', fr: 'Prix avant taxes' },
  salesTax: { en: 'Sales tax', fr: 'Taxes' },
  netTax: { en: 'Tax after rebates', fr: 'Taxes nettes' },
  netPrice: { en: 'Cost after rebates', fr: 'Coût après remboursements' },
  federal: { en: 'Federal new housing rebate', fr: 'Remboursement fédéral pour habitations neuves' },
  federalFirstTime: { en: 'Federal first-time buyer rebate', fr: 'Remboursement fédéral, premier achat' },
  ontario: { en: 'Ontario new housing rebate', fr: 'Remboursement de l’Ontario pour habitations neuves' },
  ontarioFirstTime: { en: 'Ontario first-time buyer top-up', fr: 'Supplément de l’Ontario, premier achat' },
  ontarioEnhanced: { en: 'Ontario enhanced rebate', fr: 'Remboursement bonifié de l’Ontario' },
  ontarioPayment: { en: 'Ontario payment for the federal part', fr: 'Paiement de l’Ontario pour la part fédérale' },
  quebec: { en: 'QST new housing rebate', fr: 'Remboursement de la TVQ pour habitations neuves' },
  novaScotia: { en: 'Nova Scotia first-time buyer rebate', fr: 'Remboursement de la Nouvelle-Écosse, premier achat' },
  offset: { en: 'Less the rebate already counted', fr: 'Moins le remboursement déjà compté' },
  provisionalNotice: {
    en: '%{rebate}: this amount is provisional. Confirm it before you sign.',
    fr: '%{rebate} : ce montant est provisoire. Confirmez-le avant de signer.',
  },
  assumption: {
    en: 'For a new or substantially renovated home bought from a builder as your main home, built within each program’s deadlines. First-time rebates are for citizens and permanent residents. A resale home has no GST or HST, and no rebate.',
    fr: 'Pour une habitation neuve ou ayant subi des rénovations majeures, achetée d’un constructeur comme résidence principale et bâtie dans les délais de chaque programme. Les remboursements pour un premier achat visent les citoyens et résidents permanents. Une revente n’entraîne ni TPS, ni TVH, ni remboursement.',
  },
  saskatchewanNotice: {
    en: 'Saskatchewan’s PST on new construction, and any PST rebate, aren’t included.',
    fr: 'La TVP de la Saskatchewan sur la construction neuve et son éventuel remboursement ne sont pas compris.',
  },
  novaScotiaNotice: {
    en: 'Nova Scotia’s rebate is counted only if you have never owned. If you owned long ago, ask the province whether you qualify.',
    fr: 'Le remboursement de la Nouvelle-Écosse est compté seulement si vous n’avez jamais été propriétaire. Si vous l’avez été il y a longtemps, vérifiez auprès de la province.',
  },
});
