import { defineMessages } from '@/locales/message';

export const messages = defineMessages('cppStartAge', {
  earlierAge: { en: 'Start at age', fr: 'Commencer à l’âge de' },
  laterAge: { en: 'Or wait until age', fr: 'Ou attendre l’âge de' },
  realReturn: { en: 'Yearly return above inflation', fr: 'Rendement annuel après inflation' },
  realReturnHelp: {
    en: 'If you would invest the payments. It favours starting early.',
    fr: 'Si vous comptez placer les versements. Plus il est élevé, plus il est avantageux de commencer tôt.',
  },
  breakEvenAge: { en: 'Break-even age', fr: 'Report rentable à' },
  never: { en: 'Never', fr: 'Aucun âge' },
  summary: {
    en: 'If you live to %{lifespan}, starting %{plan} at %{age} is worth %{amount} more.',
    fr: 'Si vous vivez jusqu’à %{lifespan} ans, demander le %{plan} à %{age} ans rapporte %{amount} de plus.',
  },
  atAge: { en: 'At %{age}', fr: 'À %{age} ans' },
  bestAge: { en: 'Best age', fr: 'Meilleur âge' },
  totalBy: { en: 'Total by age %{age}', fr: 'Total à %{age} ans' },
  gain: { en: 'Gain from waiting', fr: 'Gain lié au report' },
  totalReceived: { en: 'Total received', fr: 'Total reçu' },
  everyAge: { en: 'Every starting age', fr: 'Tous les âges de début' },
  discountNote: {
    en: 'Totals are discounted to age %{age} at %{rate} a year.',
    fr: 'Les totaux sont actualisés à %{age} ans, au taux de %{rate} par année.',
  },
  scopeAssumption: {
    en: 'Your pension at %{age} is held fixed. Years worked or not worked meanwhile, GIS and the OAS clawback can change the answer.',
    fr: 'Le montant à %{age} ans reste fixe. Les années travaillées ou non d’ici là, le SRG et la récupération de la SV peuvent changer la réponse.',
  },
});
