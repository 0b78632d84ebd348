import { defineMessages } from '@/locales/message';

export const messages = defineMessages('overtime', {
  monday: { en: 'Monday', fr: 'Lundi' },
  tuesday: { en: 'Tuesday', fr: 'Mardi' },
  wednesday: { en: 'Wednesday', fr: 'Mercredi' },
  thursday: { en: 'Thursday', fr: 'Jeudi' },
  friday: { en: 'Friday', fr: 'Vendredi' },
  saturday: { en: 'Saturday', fr: 'Samedi' },
  sunday: { en: 'Sunday', fr: 'Dimanche' },
  compressedWeek: { en: 'Scheduled for a four-day week', fr: 'Horaire de quatre jours par semaine' },
  date: { en: 'Week of', fr: 'Semaine visée' },
  contractWeeklyHours: { en: 'Your contract’s regular week', fr: 'Semaine normale selon votre contrat' },
  contractHelp: {
    en: 'Counts only if it is shorter than the law’s.',
    fr: 'Ne compte que si elle est plus courte que celle de la loi.',
  },
  contractMultiplier: { en: 'Your contract’s overtime multiple', fr: 'Multiplicateur prévu à votre contrat' },
  contractMultiplierHelp: {
    en: '1.5 for time and a half, 2 for double time.',
    fr: '1,5 pour le taux et demi, 2 pour le taux double.',
  },
  salary: { en: 'Yearly pay without this overtime', fr: 'Salaire annuel sans ces heures' },
  salaryHelp: { en: 'Sets the tax on the overtime.', fr: 'Sert à calculer l’impôt sur ces heures.' },
  overtimePay: { en: 'Overtime pay', fr: 'Paie des heures sup.' },
  overtimeHours: { en: 'Overtime', fr: 'Heures sup.' },
  weekTotal: { en: 'Week’s pay', fr: 'Paie totale' },
  weeklySummary: {
    en: 'Your overtime %{inJurisdiction} starts after %{weekly} in a week.',
    fr: 'Vos heures supplémentaires %{inJurisdiction} commencent après %{weekly} par semaine.',
  },
  dailySummary: {
    en: 'Your overtime %{inJurisdiction} starts after %{daily} in a day or %{weekly} in a week, whichever gives more.',
    fr: 'Vos heures supplémentaires %{inJurisdiction} commencent après %{daily} par jour ou %{weekly} par semaine, selon le plus avantageux.',
  },
  minimumWageBasis: {
    en: 'The law %{inJurisdiction} requires only %{multiplier} times the minimum wage for overtime. If you already earn more, your regular rate applies.',
    fr: 'La loi %{inJurisdiction} n’exige que %{multiplier} fois le salaire minimum pour ces heures. Si vous gagnez déjà plus, votre taux habituel s’applique.',
  },
  weekSection: { en: 'A week of %{hours}', fr: 'Une semaine de %{hours}' },
  regularPay: { en: 'Regular hours', fr: 'Heures normales' },
  overtimeRatePay: { en: 'Overtime hours', fr: 'Heures supplémentaires' },
  keptSection: { en: 'What you keep of the overtime', fr: 'Ce que vous gardez de ces heures' },
  acrossCanada: { en: 'Legal minimum for this week across Canada', fr: 'Minimum légal pour cette semaine au Canada' },
  averagingAssumption: {
    en: 'Assumes no agreement to average hours or bank overtime.',
    fr: 'Aucune entente ne prévoit l’étalement des heures ou leur mise en banque.',
  },
  taxAssumption: {
    en: 'Tax is what the overtime adds to a %{year} return with %{salary} of pay. More may be withheld from the cheque.',
    fr: 'L’impôt est celui que ces heures ajoutent à une déclaration de %{year} avec un salaire de %{salary}. La retenue sur la paie peut être plus élevée.',
  },
});
