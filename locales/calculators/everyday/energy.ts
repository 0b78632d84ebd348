import { defineMessages } from '@/locales/message';

export const energyMessages = defineMessages('energy', {
  consumption: { en: 'Fuel consumption', fr: 'Consommation de carburant' },
  fuelPrice: { en: 'Price at the pump', fr: 'Prix à la pompe' },
  electricityPrice: { en: 'Electricity price', fr: 'Prix de l’électricité' },
  electricityPriceHelp: {
    en: 'From your bill, with delivery and tax.',
    fr: 'Selon votre facture, livraison et taxes comprises.',
  },
  gasoline: { en: 'Gasoline', fr: 'Essence' },
  diesel: { en: 'Diesel', fr: 'Diesel' },
  daysPerWeek: { en: 'Days a week', fr: 'Jours par semaine' },
  averagePriceNotice: {
    en: 'Electricity is at %{price}, a rough average %{inProvince} from %{date}. The price on your bill may be higher.',
    fr: 'L’électricité est comptée à %{price}, moyenne approximative %{inProvince} en %{date}. Le prix sur votre facture peut être plus élevé.',
  },
  tailpipeAssumption: {
    en: 'CO₂ counts only what leaves the tailpipe.',
    fr: 'Seul le CO₂ émis à l’échappement est compté.',
  },
});
