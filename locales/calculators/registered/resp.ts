import { defineMessages } from '@/locales/message';

export const messages = defineMessages('resp', {
  childAge: { en: 'Age the child turns this year', fr: 'Âge atteint par l’enfant cette année' },
  familyIncome: { en: 'Family net income', fr: 'Revenu familial net' },
  familyIncomeHelp: {
    en: 'Incomes up to %{limit} get an additional grant.',
    fr: 'Un revenu d’au plus %{limit} donne droit à une subvention supplémentaire.',
  },
  earlierYears: { en: 'Earlier years and catching up', fr: 'Années passées et rattrapage' },
  pastContributionYears: {
    en: 'Earlier years with %{amount} or more contributed',
    fr: 'Années passées avec au moins %{amount} de cotisations',
  },
  cesg: { en: 'CESG', fr: 'SCEE' },
  qesi: { en: 'QESI', fr: 'IQEE' },
  cesgReceived: { en: 'CESG already received', fr: 'SCEE déjà reçue' },
  qesiReceived: { en: 'QESI already received', fr: 'IQEE déjà reçu' },
  unusedRoom: { en: 'Unused %{grant} room', fr: 'Droits inutilisés (%{grant})' },
  unusedRoomHelp: {
    en: '%{amount} for each earlier year since birth, less the basic grant received.',
    fr: '%{amount} par année passée depuis la naissance, moins le montant de base reçu.',
  },
  unusedRoomTooHigh: {
    en: 'A child of this age has at most %{amount} of unused room.',
    fr: 'À cet âge, les droits inutilisés sont d’au plus %{amount}.',
  },
  headline: { en: 'Saved for school', fr: 'Épargne-études' },
  summary: {
    en: 'That is the balance at the end of the year the child turns %{age}, with %{grants} in new grants.',
    fr: 'C’est le solde à la fin de l’année des %{age} ans de l’enfant, dont %{grants} en nouvelles subventions.',
  },
  depositsWithGrants: { en: 'Deposits, grants', fr: 'Dépôts et subv.' },
  grantsToCome: { en: 'Grants to come', fr: 'Subventions à venir' },
  cesgBasic: { en: 'Canada Education Savings Grant (CESG)', fr: 'Subvention canadienne pour l’épargne-études (SCEE)' },
  cesgAdditional: { en: 'Additional CESG', fr: 'SCEE supplémentaire' },
  qesiBasic: { en: 'Quebec Education Savings Incentive (QESI)', fr: 'Incitatif québécois à l’épargne-études (IQEE)' },
  qesiAdditional: { en: 'Additional QESI', fr: 'Majoration de l’IQEE' },
  grantRule: {
    en: '%{rate} of contributions, up to %{annual} a year, or %{catchUp} with unused room',
    fr: '%{rate} des cotisations, jusqu’à %{annual} par année, ou %{catchUp} avec des droits inutilisés',
  },
  thisYear: { en: 'This year', fr: 'Cette année' },
  lifetimeMax: { en: 'Lifetime maximum, additional grant included', fr: 'Maximum à vie, supplément compris' },
  firstYearGrants: { en: 'Of which this year', fr: 'Dont cette année' },
  limitNotice: {
    en: 'Contributions stop at the lifetime limit of %{limit} per child.',
    fr: 'Les cotisations cessent au plafond à vie de %{limit} par enfant.',
  },
  lateStartNotice: {
    en: 'No grant is paid from the year the child turns %{age} unless %{total} in all, or %{perYear} in each of %{years} years, went in before then.',
    fr: 'Dès l’année de ses %{age} ans, l’enfant n’a plus droit aux subventions, sauf si %{total} au total, ou %{perYear} par année pendant %{years} ans, ont été versés avant.',
  },
  catchUpNotice: {
    en: 'Missed some years? Enter the unused grant room under “Earlier years and catching up” to get grants on more of this contribution.',
    fr: 'Des années sans cotiser? Entrez les droits inutilisés sous « Années passées et rattrapage » pour obtenir plus de subventions.',
  },
  grantAssumption: {
    en: 'Grants are added at the end of each year, using the %{year} income limits. Grants and growth are taxed in the student’s hands when withdrawn.',
    fr: 'Les subventions sont ajoutées à la fin de chaque année, selon les seuils de revenu de %{year}. Au retrait, l’étudiant est imposé sur les subventions et le rendement.',
  },
  qesiLimitsAssumption: {
    en: 'The income limits for the additional QESI are provisional.',
    fr: 'Les seuils de revenu de la majoration de l’IQEE sont provisoires.',
  },
  otherGrantsAssumption: {
    en: 'Leaves out the Canada Learning Bond and British Columbia’s grant, which need no contribution.',
    fr: 'Le Bon d’études canadien et la subvention de la Colombie-Britannique, versés sans cotisation, sont exclus.',
  },
});
