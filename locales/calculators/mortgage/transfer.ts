import { defineMessages } from '@/locales/message';

export const transferMessages = defineMessages('landTransfer', {
  city: { en: 'Municipality', fr: 'Municipalité' },
  toronto: { en: 'Toronto', fr: 'Toronto' },
  montreal: { en: 'Montréal', fr: 'Montréal' },
  quebecCity: { en: 'Québec City', fr: 'Québec' },
  halifax: { en: 'Halifax', fr: 'Halifax' },
  metroVancouver: { en: 'Metro Vancouver', fr: 'Grand Vancouver' },
  otherTaxedDistrict: { en: 'Another taxed district', fr: 'Un autre district visé' },
  other: { en: 'Elsewhere in the province', fr: 'Ailleurs dans la province' },
  district: { en: 'Regional district', fr: 'District régional' },
  districtHelp: {
    en: 'The foreign buyer tax also covers Capital, Fraser Valley, Central Okanagan and Nanaimo.',
    fr: 'La taxe des acheteurs étrangers vise aussi Capital, Fraser Valley, Central Okanagan et Nanaimo.',
  },
  firstTimeShare: { en: 'Share bought by first-time buyers', fr: 'Part des premiers acheteurs' },
  firstTimeShareHelp: {
    en: 'Lower it if a co-buyer has owned before.',
    fr: 'Réduisez-la si un coacheteur a déjà été propriétaire.',
  },
  ontarioFirstTimeShareHelp: {
    en: 'Lower it if a co-buyer, such as a parent, has owned before. It is zero if your spouse has owned a home since you became spouses.',
    fr: 'Réduisez-la si un coacheteur, un parent par exemple, a déjà été propriétaire. Elle est nulle si votre conjoint l’a été durant votre union.',
  },
  foreignBuyer: { en: 'Foreign buyer', fr: 'Acheteur étranger' },
  foreignBuyerHelp: { en: 'Neither a citizen nor a permanent resident.', fr: 'Ni citoyen ni résident permanent.' },
  outsideNovaScotia: { en: 'Living outside Nova Scotia', fr: 'Non-résident de la Nouvelle-Écosse' },
  outsideNovaScotiaHelp: {
    en: 'Canadians too, unless you are moving there.',
    fr: 'Canadiens compris, sauf si vous vous y installez.',
  },
  assessedValue: { en: 'Assessed value, if higher', fr: 'Évaluation foncière, si plus élevée' },
  quebecAssessedValueHelp: {
    en: 'Multiply it by the town’s comparative factor first.',
    fr: 'Multipliez-la d’abord par le facteur comparatif de la ville.',
  },
  deedTransferRate: { en: 'Municipal rate', fr: 'Taux municipal' },
  deedTransferRateHelp: {
    en: 'Most charge %{rate}; some charge less.',
    fr: 'La plupart exigent %{rate}; certaines, moins.',
  },
  municipalTopRate: { en: 'Municipal rate above %{threshold}', fr: 'Taux municipal au-delà de %{threshold}' },
  municipalTopRateHelp: {
    en: 'Many towns charge %{rate}. Check with yours.',
    fr: 'Bien des villes exigent %{rate}. Vérifiez auprès de la vôtre.',
  },
  previousValue: { en: 'Value at the last sale', fr: 'Valeur à la dernière vente' },
  previousValueHelp: {
    en: 'The assurance fee is on the increase. Leave blank to use the whole price.',
    fr: 'Le droit d’assurance porte sur la hausse. Laissez vide pour le calculer sur tout le prix.',
  },

  transferCosts: {
    en: 'Transfer tax and registration, less rebates',
    fr: 'Droits de mutation et d’inscription, moins les allègements',
  },
  typicalFees: {
    en: 'Typical legal, title and inspection fees',
    fr: 'Honoraires, assurance titres et inspection habituels',
  },
  provincialTax: { en: 'Provincial transfer tax', fr: 'Droits de mutation provinciaux' },
  municipalTax: { en: 'Municipal transfer tax', fr: 'Droits de mutation municipaux' },
  billedLater: { en: 'Billed a few weeks after closing', fr: 'Facturés quelques semaines après l’achat' },
  provincialNonResidentTax: { en: 'Provincial non-resident tax', fr: 'Impôt provincial des non-résidents' },
  municipalNonResidentTax: { en: 'Municipal non-resident tax', fr: 'Impôt municipal des non-résidents' },
  provincialRebate: { en: 'Provincial first-time rebate', fr: 'Remboursement provincial, premier achat' },
  municipalRebate: { en: 'Municipal first-time rebate', fr: 'Remboursement municipal, premier achat' },
  firstTimeExemption: { en: 'First-time buyer exemption', fr: 'Exonération pour un premier achat' },
  newBuildExemption: { en: 'Newly built home exemption', fr: 'Exonération pour habitation neuve' },
  titleFee: { en: 'Title registration', fr: 'Inscription du titre' },
  mortgageFee: { en: 'Mortgage registration', fr: 'Inscription de l’hypothèque' },
  assuranceFee: { en: 'Assurance fund fee', fr: 'Droit du fonds d’assurance' },
  administrationFee: { en: 'City administration fee, with HST', fr: 'Frais d’administration, TVH comprise' },
  eligibleTax: { en: 'Tax that qualifies', fr: 'Montant admissible' },
  reliefMax: { en: 'Limited to', fr: 'Limité à' },
  quebecCredit: { en: 'Quebec first-home credit', fr: 'Crédit pour l’accès à la propriété' },
  quebecCreditNote: { en: 'Paid to you later by Revenu Québec', fr: 'Versé plus tard par Revenu Québec' },
  creditReduction: { en: 'Less %{rate} × %{excess}', fr: 'Moins %{rate} × %{excess}' },

  earlierThresholds: {
    en: 'The city’s upper brackets are those of %{year}. If they have been indexed since, your bill will be slightly lower.',
    fr: 'Les tranches supérieures de la ville sont celles de %{year}. Si elles ont été indexées depuis, votre facture sera un peu moins élevée.',
  },
  lifetimeTestNotMet: {
    en: 'First-time relief %{inProvince} is only for people who have never owned their home.',
    fr: 'L’allègement pour un premier achat %{inProvince} est réservé aux personnes qui n’ont jamais été propriétaires de leur résidence.',
  },
  proratedTorontoRebate: {
    en: 'Toronto’s rebate is reduced here by the same share as Ontario’s. Have your lawyer confirm it.',
    fr: 'Le remboursement de Toronto est réduit ici dans la même proportion que celui de l’Ontario. Faites-le confirmer par votre avocat.',
  },
  foreignBuyerBan: {
    en: 'A federal ban on most purchases by non-Canadians was set to end on %{date}. Check whether it applies to you.',
    fr: 'L’interdiction fédérale de la plupart des achats par des non-Canadiens devait prendre fin le %{date}. Vérifiez si elle vous concerne.',
  },
  residentialAssumption: {
    en: 'For a house or condo bought at market value. For a new home, use the price before sales tax.',
    fr: 'Pour une maison ou une copropriété achetée à sa valeur marchande. Pour une habitation neuve, utilisez le prix avant taxes.',
  },
  rebateAssumption: {
    en: 'Rebates assume a citizen or permanent resident who moves in and meets the province’s residency conditions.',
    fr: 'Les remboursements supposent un citoyen ou résident permanent qui emménage et remplit les conditions de résidence de la province.',
  },
  registrationAssumption: {
    en: 'Land registry fees %{inProvince} aren’t included. They appear on your legal bill.',
    fr: 'Les frais du registre foncier %{inProvince} ne sont pas compris. Ils figurent sur la facture du notaire ou de l’avocat.',
  },
  nunavutAssumption: {
    en: 'Nunavut’s fees are an estimate: published tariffs disagree.',
    fr: 'Les frais du Nunavut sont estimatifs : les tarifs publiés ne concordent pas.',
  },
});
