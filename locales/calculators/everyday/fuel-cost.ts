import { defineMessages } from '@/locales/message';

export const messages = defineMessages('fuelCost', {
  mode: { en: 'Kind of travel', fr: 'Type de déplacement' },
  trip: { en: 'One trip', fr: 'Trajet unique' },
  commute: { en: 'Commute', fr: 'Trajet régulier' },
  distance: { en: 'Distance, one way', fr: 'Distance, aller simple' },
  roundTrip: { en: 'Round trip', fr: 'Aller-retour' },
  weeksPerYear: { en: 'Weeks a year', fr: 'Semaines par année' },
  extras: { en: 'Tolls and parking', fr: 'Péages et stationnement' },
  dailyExtras: { en: 'Tolls and parking, per day', fr: 'Péages et stationnement, par jour' },
  fuel: { en: 'Fuel', fr: 'Carburant' },
  totalDistance: { en: 'Total distance', fr: 'Distance totale' },
  tripCost: { en: 'Trip cost', fr: 'Coût du trajet' },
  yearlyCost: { en: 'Yearly cost', fr: 'Coût annuel' },
  yearlyShare: { en: 'Per person, per year', fr: 'Par personne, par année' },
  per100Km: { en: 'Per 100 km', fr: 'Aux 100 km' },
  emissions: { en: 'CO₂', fr: 'CO₂' },
  tripSummary: {
    en: 'Driving %{distance} costs %{total} in all.',
    fr: 'Parcourir %{distance} coûte %{total} en tout.',
  },
  commuteSummary: {
    en: 'Driving %{distance} a year costs %{total} in all.',
    fr: 'Parcourir %{distance} par année coûte %{total} en tout.',
  },
  otherVehicles: { en: 'Fuel cost in other vehicles', fr: 'Le carburant selon le véhicule' },
  runningCostAssumption: {
    en: 'Insurance, upkeep and depreciation are left out. Cold weather and city driving use more fuel.',
    fr: 'L’assurance, l’entretien et la dépréciation sont exclus. Le froid et la conduite en ville augmentent la consommation.',
  },
});
