import { defineMessages } from '@/locales/message';

export const messages = defineMessages('budget', {
  monthlyIncome: { en: 'Monthly take-home pay', fr: 'Salaire net mensuel' },
  monthlyIncomeHelp: {
    en: 'Enter every amount by the month. Divide yearly costs by 12.',
    fr: 'Entrez tous les montants par mois. Divisez les dépenses annuelles par 12.',
  },
  housing: { en: 'Housing', fr: 'Logement' },
  groceries: { en: 'Groceries', fr: 'Épicerie' },
  transport: { en: 'Transportation', fr: 'Transport' },
  bills: { en: 'Bills', fr: 'Factures' },
  debtPayments: { en: 'Debt payments', fr: 'Dettes' },
  otherNeeds: { en: 'Other needs', fr: 'Autres besoins' },
  needs: { en: 'Needs', fr: 'Besoins' },
  wants: { en: 'Wants', fr: 'Envies' },
  wantsHelp: {
    en: 'Restaurants, outings, shopping, subscriptions and travel.',
    fr: 'Restaurants, sorties, magasinage, abonnements et voyages.',
  },
  savings: { en: 'Savings', fr: 'Épargne' },
  leftOver: { en: 'Left each month', fr: 'Reste chaque mois' },
  surplusSummary: {
    en: 'With your planned savings, you could put aside %{amount} a year.',
    fr: 'Avec l’épargne prévue, vous pourriez mettre %{amount} de côté par année.',
  },
  deficitSummary: {
    en: 'Cut %{amount} a month to balance your budget.',
    fr: 'Retranchez %{amount} par mois pour équilibrer votre budget.',
  },
  eachMonth: { en: 'Your month', fr: 'Votre mois' },
  guidelineTable: { en: 'Against the 50/30/20 rule', fr: 'Selon la règle 50/30/20' },
  category: { en: 'Category', fr: 'Catégorie' },
  categoryShare: { en: '%{category} (%{share})', fr: '%{category} (%{share})' },
  you: { en: 'You', fr: 'Vous' },
  guideline: { en: 'Rule', fr: 'Règle' },
  guidelineNote: {
    en: 'A rule of thumb. Needs often take more where housing is expensive.',
    fr: 'C’est un simple repère. Les besoins pèsent souvent plus lourd là où le logement coûte cher.',
  },
});
