import { defineMessages } from '../message';

export const aboutMessages = defineMessages('about', {
  title: { en: 'About Tuque', fr: 'À propos de Tuque' },
  purpose: { en: 'Versions, sources, privacy and disclaimer', fr: 'Versions, sources, confidentialité et avis' },
  appVersion: { en: 'App version %{version}', fr: 'Version de l’application : %{version}' },
  rateVersion: {
    en: 'Rate table %{version}, tax year %{year}',
    fr: 'Table de taux %{version}, année d’imposition %{year}',
  },
  privacy: { en: 'Privacy', fr: 'Confidentialité' },
  privacyOnDevice: {
    en: 'Every calculation runs on this device. Your figures and scenarios leave it only when you share them or make a backup. There is no account.',
    fr: 'Tous les calculs se font sur cet appareil. Vos chiffres et vos scénarios n’en sortent que si vous les partagez ou faites une sauvegarde. Aucun compte n’est requis.',
  },
  privacyRequests: {
    en: 'Tuque contacts its own server only to refresh exchange rates and to confirm a Remove Ads purchase. The server keeps a scrambled form of the purchase email, never the address itself.',
    fr: 'Tuque ne communique avec son serveur que pour actualiser les taux de change et confirmer l’achat qui retire les publicités. Le serveur conserve une empreinte du courriel d’achat, jamais l’adresse elle-même.',
  },
  sources: { en: 'Data sources', fr: 'Sources des données' },
  taxSources: {
    en: 'Tax, payroll and benefits: Canada Revenue Agency, Revenu Québec, Finances Québec, Retraite Québec, and Employment and Social Development Canada.',
    fr: 'Impôt, paie et prestations : Agence du revenu du Canada, Revenu Québec, Finances Québec, Retraite Québec, et Emploi et Développement social Canada.',
  },
  propertySources: {
    en: 'Mortgages and homes: Canada Mortgage and Housing Corporation, the Office of the Superintendent of Financial Institutions, the Financial Consumer Agency of Canada, provinces and cities.',
    fr: 'Hypothèques et habitation : Société canadienne d’hypothèques et de logement, Bureau du surintendant des institutions financières, Agence de la consommation en matière financière du Canada, provinces et villes.',
  },
  everydaySources: {
    en: 'Exchange rates: Bank of Canada. Consumer Price Index: Statistics Canada. Weight classes: Health Canada. Employment standards: federal, provincial and territorial law.',
    fr: 'Taux de change : Banque du Canada. Indice des prix à la consommation : Statistique Canada. Catégories de poids : Santé Canada. Normes du travail : lois fédérales, provinciales et territoriales.',
  },
  disclaimer: { en: 'Disclaimer', fr: 'Avis' },
  disclaimerText: {
    en: 'Results are estimates for information only, not tax, legal, financial or medical advice. Consult a professional before you decide.',
    fr: 'Les résultats sont des estimations fournies à titre indicatif, et non des conseils fiscaux, juridiques, financiers ou médicaux. Consultez un professionnel avant de prendre une décision.',
  },
  independence: {
    en: 'Tuque is independent. It has no government affiliation, and none of these organizations endorses it.',
    fr: 'Tuque est une application indépendante, sans lien avec un gouvernement. Aucun de ces organismes ne la cautionne.',
  },
});
