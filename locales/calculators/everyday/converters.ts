import { defineMessages } from '@/locales/message';

export const messages = defineMessages('converter', {
  length: { en: 'Length', fr: 'Longueur' },
  weight: { en: 'Weight', fr: 'Poids' },
  temperature: { en: 'Temperature', fr: 'Température' },
  area: { en: 'Area', fr: 'Superficie' },
  volume: { en: 'Volume', fr: 'Volume' },
  speed: { en: 'Speed', fr: 'Vitesse' },
  fuelEconomy: { en: 'Fuel economy', fr: 'Consommation' },
  summary: { en: '%{amount} = %{converted}', fr: '%{amount} = %{converted}' },
  allUnits: { en: 'In every unit', fr: 'Dans toutes les unités' },
  unit: { en: 'Unit', fr: 'Unité' },
  equivalent: { en: 'Equivalent', fr: 'Équivalent' },
  feetAndInches: { en: 'Feet and inches', fr: 'Pieds et pouces' },
  plusInches: { en: 'Plus inches', fr: 'Pouces en plus' },
  poundsAndOunces: { en: 'Pounds and ounces', fr: 'Livres et onces' },
  plusOunces: { en: 'Plus ounces', fr: 'Onces en plus' },
  commonLengths: { en: 'Common lengths', fr: 'Longueurs courantes' },
  groceryWeights: { en: 'At the grocery store', fr: 'À l’épicerie' },
  ovenTemperatures: { en: 'Oven temperatures', fr: 'Températures du four' },
  homeSizes: { en: 'Home sizes', fr: 'Superficies de logements' },
  kitchenMeasures: { en: 'In the kitchen', fr: 'Dans la cuisine' },
  usSpeedLimits: { en: 'US speed limits', fr: 'Limites de vitesse aux États-Unis' },
  commonRatings: { en: 'Common ratings', fr: 'Cotes courantes' },
  belowAbsoluteZero: {
    en: 'Nothing is colder than absolute zero. Enter %{min} or more.',
    fr: 'Rien n’est plus froid que le zéro absolu. Entrez au moins %{min}.',
  },
  gallonAssumption: {
    en: 'Canada’s gallon is the imperial one, %{imperial}. A US gallon is %{us}.',
    fr: 'Le gallon canadien est le gallon impérial, de %{imperial}. Le gallon américain (US) contient %{us}.',
  },
  cupAssumption: {
    en: 'A Canadian cup is %{canadian}. A US cup is %{us}.',
    fr: 'La tasse canadienne contient %{canadian}; la tasse américaine, %{us}.',
  },
  mpgAssumption: {
    en: 'Canadian ratings in miles per gallon use the larger imperial gallon, so they read higher than US ratings.',
    fr: 'Les cotes canadiennes en milles au gallon utilisent le gallon impérial, plus grand : elles dépassent donc les cotes américaines.',
  },
});
