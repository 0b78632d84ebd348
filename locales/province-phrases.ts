import { defineMessages } from './message';

// Each phrase is stored whole because French prepositions vary by province.
export const inProvince = defineMessages('inProvince', {
  AB: { en: 'in Alberta', fr: 'en Alberta' },
  BC: { en: 'in British Columbia', fr: 'en Colombie-Britannique' },
  MB: { en: 'in Manitoba', fr: 'au Manitoba' },
  NB: { en: 'in New Brunswick', fr: 'au Nouveau-Brunswick' },
  NL: { en: 'in Newfoundland and Labrador', fr: 'à Terre-Neuve-et-Labrador' },
  NS: { en: 'in Nova Scotia', fr: 'en Nouvelle-Écosse' },
  NT: { en: 'in the Northwest Territories', fr: 'dans les Territoires du Nord-Ouest' },
  NU: { en: 'in Nunavut', fr: 'au Nunavut' },
  ON: { en: 'in Ontario', fr: 'en Ontario' },
  PE: { en: 'in Prince Edward Island', fr: 'à l’Île-du-Prince-Édouard' },
  QC: { en: 'in Quebec', fr: 'au Québec' },
  SK: { en: 'in Saskatchewan', fr: 'en Saskatchewan' },
  YT: { en: 'in Yukon', fr: 'au Yukon' },
});

/** For "%{province} tax" and "Impôt %{province}". */
export const ofProvince = defineMessages('ofProvince', {
  AB: { en: 'Alberta', fr: 'de l’Alberta' },
  BC: { en: 'British Columbia', fr: 'de la Colombie-Britannique' },
  MB: { en: 'Manitoba', fr: 'du Manitoba' },
  NB: { en: 'New Brunswick', fr: 'du Nouveau-Brunswick' },
  NL: { en: 'Newfoundland and Labrador', fr: 'de Terre-Neuve-et-Labrador' },
  NS: { en: 'Nova Scotia', fr: 'de la Nouvelle-Écosse' },
  NT: { en: 'Northwest Territories', fr: 'des Territoires du Nord-Ouest' },
  NU: { en: 'Nunavut', fr: 'du Nunavut' },
  ON: { en: 'Ontario', fr: 'de l’Ontario' },
  PE: { en: 'Prince Edward Island', fr: 'de l’Île-du-Prince-Édouard' },
  QC: { en: 'Quebec', fr: 'du Québec' },
  SK: { en: 'Saskatchewan', fr: 'de la Saskatchewan' },
  YT: { en: 'Yukon', fr: 'du Yukon' },
});

/** Names that fit a side figure or a chart legend. */
export const shortProvinceNames = defineMessages('shortProvinceName', {
  AB: { en: 'Alberta', fr: 'Alberta' },
  BC: { en: 'B.C.', fr: 'C.-B.' },
  MB: { en: 'Manitoba', fr: 'Manitoba' },
  NB: { en: 'N.B.', fr: 'N.-B.' },
  NL: { en: 'N.L.', fr: 'T.-N.-L.' },
  NS: { en: 'N.S.', fr: 'N.-É.' },
  NT: { en: 'N.W.T.', fr: 'T.N.-O.' },
  NU: { en: 'Nunavut', fr: 'Nunavut' },
  ON: { en: 'Ontario', fr: 'Ontario' },
  PE: { en: 'P.E.I.', fr: 'Î.-P.-É.' },
  QC: { en: 'Quebec', fr: 'Québec' },
  SK: { en: 'Sask.', fr: 'Sask.' },
  YT: { en: 'Yukon', fr: 'Yukon' },
});
