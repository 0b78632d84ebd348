import { defineMessages } from './message';

/** Wording that the reports of every category share. */
export const reportMessages = defineMessages('report', {
  verbatim: { en: '%{value}', fr: '%{value}' },
  product: { en: '%{left} × %{right}', fr: '%{left} × %{right}' },
  quotient: { en: '%{left} ÷ %{right}', fr: '%{left} ÷ %{right}' },
  difference: { en: '%{left} − %{right}', fr: '%{left} − %{right}' },
  sum: { en: '%{left} + %{right}', fr: '%{left} + %{right}' },
  labelledValue: { en: '%{label}: %{value}', fr: '%{label} : %{value}' },
  taxYearBadge: { en: 'Tax year %{year}', fr: 'Année d’imposition %{year}' },
  province: { en: 'Province or territory', fr: 'Province ou territoire' },
  breakdown: { en: 'Breakdown', fr: 'Détail du calcul' },
  total: { en: 'Total', fr: 'Total' },
  year: { en: 'Year', fr: 'Année' },
  age: { en: 'Age', fr: 'Âge' },
  yes: { en: 'Yes', fr: 'Oui' },
  no: { en: 'No', fr: 'Non' },
  moreOptions: { en: 'More options', fr: 'Autres options' },
  assumptions: { en: 'Assumptions', fr: 'Hypothèses' },
  inputsHeading: { en: 'Figures used', fr: 'Données utilisées' },
  listCell: { en: '%{row} %{number} · %{column}', fr: '%{row} %{number} · %{column}' },
  disclaimer: {
    en: 'An estimate for information only. Tuque is independent of any government. Before a major decision, consult a professional.',
    fr: 'Estimation fournie à titre indicatif. Tuque n’est liée à aucun gouvernement. Avant une décision importante, consultez un professionnel.',
  },
});
