import { defineMessages } from '@/locales/message';

export const bodyMessages = defineMessages('body', {
  units: { en: 'Units', fr: 'Unités' },
  metric: { en: 'cm and kg', fr: 'cm et kg' },
  imperial: { en: 'Feet and pounds', fr: 'Pieds et livres' },
  height: { en: 'Height', fr: 'Taille' },
  weight: { en: 'Weight', fr: 'Poids' },
  heightFeet: { en: 'Height, feet', fr: 'Taille, pieds' },
  heightInches: { en: 'Inches', fr: 'Pouces' },
  heightOutOfRange: {
    en: 'That makes %{height}. Enter a height from %{min} to %{max}.',
    fr: 'Cela donne %{height}. Entrez une taille de %{min} à %{max}.',
  },
  sex: { en: 'Sex', fr: 'Sexe' },
  female: { en: 'Female', fr: 'Femme' },
  male: { en: 'Male', fr: 'Homme' },
});
