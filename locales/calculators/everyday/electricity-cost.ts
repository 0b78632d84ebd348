import { defineMessages } from '@/locales/message';

export const messages = defineMessages('electricityCost', {
  power: { en: 'Power', fr: 'Puissance' },
  powerHelp: {
    en: 'On the appliance’s label, or volts × amps.',
    fr: 'Sur l’étiquette de l’appareil, ou volts × ampères.',
  },
  hoursPerDay: { en: 'Use per day', fr: 'Utilisation par jour' },
  applianceCount: { en: 'Number of appliances', fr: 'Nombre d’appareils' },
  monthlyCost: { en: 'Monthly cost', fr: 'Coût mensuel' },
  perDayOfUse: { en: 'Per day of use', fr: 'Par jour d’usage' },
  summary: { en: 'That’s %{energy} a year, at %{price}.', fr: 'Cela représente %{energy} par année, à %{price}.' },
  energyUsed: { en: 'Energy used', fr: 'Énergie consommée' },
  cost: { en: 'Cost', fr: 'Coût' },
  acrossCanada: { en: 'A year at average prices, %{date}', fr: 'Un an aux prix moyens, %{date}' },
  fullPowerAssumption: {
    en: 'The appliance draws full power for those hours, all year. One with a thermostat runs only part of the time.',
    fr: 'L’appareil fonctionne à pleine puissance pendant ces heures, toute l’année. Avec un thermostat, il consomme moins.',
  },
  singlePriceAssumption: {
    en: 'Fixed charges are left out. With tiers or time-of-use prices, enter the price that applies to this use.',
    fr: 'Les frais fixes sont exclus. Si votre tarif varie selon la tranche ou l’heure, entrez le prix qui s’applique à cet usage.',
  },
});
