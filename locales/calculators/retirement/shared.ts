import { defineMessages } from '@/locales/message';

export const retirementMessages = defineMessages('retirement', {
  monthlyPension: { en: 'Monthly pension', fr: 'Pension mensuelle' },
  perMonth: { en: 'Per month', fr: 'Par mois' },
  perYear: { en: 'Per year', fr: 'Par année' },
  lifespan: { en: 'Plan to live to age', fr: 'Âge que vous prévoyez atteindre' },
  ageTooLow: { en: 'Enter an age above %{age}.', fr: 'Entrez un âge supérieur à %{age} ans.' },
  startAge: { en: 'Age when payments start', fr: 'Âge au début des versements' },
  startAt: { en: 'Start at %{age}', fr: 'Début à %{age} ans' },
  startAgeTooLate: {
    en: 'The CPP pension stops growing at %{age}.',
    fr: 'La pension du RPC cesse d’augmenter à %{age} ans.',
  },
  byStartAge: { en: 'Monthly amount by starting age', fr: 'Montant mensuel selon l’âge de début' },
  deferralIncrease: { en: 'Increase for waiting', fr: 'Majoration pour report' },
  pensionAt65: { en: 'Monthly pension at %{age}', fr: 'Pension mensuelle à %{age} ans' },
  qppPensionAt65: { en: 'Monthly pension at %{age}', fr: 'Rente mensuelle à %{age} ans' },
  cppStatementHelp: {
    en: 'The estimate in your My Service Canada Account.',
    fr: 'L’estimation donnée dans Mon dossier Service Canada.',
  },
  qppStatementHelp: {
    en: 'The estimate on your Retraite Québec statement of participation.',
    fr: 'L’estimation de votre relevé de participation de Retraite Québec.',
  },
  quarter: { en: 'Payment period', fr: 'Période de versement' },
  Q1: { en: 'January to March %{year}', fr: 'Janvier à mars %{year}' },
  Q2: { en: 'April to June %{year}', fr: 'Avril à juin %{year}' },
  Q3: { en: 'July to September %{year}', fr: 'Juillet à septembre %{year}' },
  Q4: { en: 'October to December %{year}', fr: 'Octobre à décembre %{year}' },
  estimatedQuarterNotice: {
    en: 'This period’s amounts are estimated from the announced increase. Earlier periods use published amounts.',
    fr: 'Les montants de cette période sont estimés d’après la hausse annoncée. Ceux des périodes précédentes sont officiels.',
  },
  residenceYears: { en: 'Adult years in Canada by age %{age}', fr: 'Années de vie adulte au Canada à %{age} ans' },
  ageOrOlder: { en: '%{age} or older', fr: '%{age} ans ou plus' },
  indexedAssumption: {
    en: 'Amounts are before tax and in today’s dollars. Payments rise with inflation.',
    fr: 'Les montants sont avant impôt et en dollars d’aujourd’hui. Les versements suivent l’inflation.',
  },
});
