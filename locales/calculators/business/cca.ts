import { defineMessages } from '@/locales/message';

export const messages = defineMessages('cca', {
  assetClass: { en: 'Class', fr: 'Catégorie' },
  classOption: { en: '%{number} · %{name} (%{rate})', fr: '%{number} · %{name} (%{rate})' },
  additions: { en: 'Bought in %{year}', fr: 'Acquisitions de %{year}' },
  additionsHelp: {
    en: 'Include any sales tax that you can’t recover.',
    fr: 'Incluez les taxes que vous ne pouvez pas récupérer.',
  },
  vehicleAdditionsHelp: {
    en: 'The price of one vehicle, before sales tax.',
    fr: 'Le prix d’un seul véhicule, avant taxes.',
  },
  unrecoverableTaxRate: { en: 'Sales tax that you can’t recover', fr: 'Taxes non récupérables' },
  openingBalance: { en: 'Opening balance', fr: 'Solde d’ouverture' },
  openingBalanceHelp: {
    en: 'The undepreciated capital cost (UCC) at the end of last year.',
    fr: 'La fraction non amortie du coût en capital (FNACC) à la fin de l’an dernier.',
  },
  salesGroup: { en: 'Assets sold', fr: 'Biens vendus' },
  disposals: { en: 'Sold in the year', fr: 'Dispositions de l’année' },
  disposalsHelp: {
    en: 'For each asset, the lesser of its sale price and its capital cost.',
    fr: 'Pour chaque bien, le moindre du prix de vente et du coût en capital.',
  },
  isClassEmpty: { en: 'No assets are left in the class', fr: 'Il ne reste aucun bien dans la catégorie' },
  vehicleSold: { en: 'The vehicle was sold in the year', fr: 'Le véhicule a été vendu dans l’année' },
  firstYearGroup: { en: 'First-year rules', fr: 'Règles de la première année' },
  isFromRelatedPerson: {
    en: 'Acquired from a related person or by rollover',
    fr: 'Acquis d’une personne liée ou par roulement',
  },
  proposedWriteOff: {
    en: 'Apply the proposed Productivity Mega Deduction',
    fr: 'Appliquer la mégadéduction à la productivité proposée',
  },
  proposedWriteOffHelp: {
    en: 'A full write-off for property acquired from %{date}. Some vehicles are excluded.',
    fr: 'Déduction complète des biens acquis à compter du %{date}. Certains véhicules sont exclus.',
  },
  proposalNotice: {
    en: 'This result uses a proposed measure. Check that it has become law before you claim it.',
    fr: 'Ce résultat repose sur une mesure proposée. Vérifiez qu’elle a été adoptée avant de la demander.',
  },
  ceilingNotice: {
    en: 'Only the first %{ceiling} of the price, plus tax on it, can be depreciated.',
    fr: 'Seule la première tranche de %{ceiling} du prix, avec ses taxes, est amortissable.',
  },
  passengerVehicleNotice: {
    en: 'A passenger vehicle that cost more than %{ceiling} before tax belongs in class 10.1, where the claim is capped.',
    fr: 'Une voiture de tourisme payée plus de %{ceiling} avant taxes relève de la catégorie 10.1, où la déduction est plafonnée.',
  },
  allowance: { en: 'Maximum CCA', fr: 'DPA maximale' },
  allowanceSummary: {
    en: 'You may claim any amount up to this. The rest stays for later years.',
    fr: 'Vous pouvez déduire jusqu’à ce montant et garder le reste pour plus tard.',
  },
  recapture: { en: 'Recapture', fr: 'Récupération' },
  recaptureSummary: {
    en: 'Sales exceeded the balance, so this amount is added to your income.',
    fr: 'Les dispositions dépassent le solde : ce montant s’ajoute à votre revenu.',
  },
  terminalLoss: { en: 'Terminal loss', fr: 'Perte finale' },
  terminalLossSummary: {
    en: 'No assets are left, so you deduct the whole remaining balance.',
    fr: 'Il ne reste aucun bien : vous déduisez tout le solde.',
  },
  deniedLoss: { en: 'Not deductible after the sale', fr: 'Non déductible après la vente' },
  classRate: { en: 'Class rate', fr: 'Taux de DPA' },
  capitalCost: { en: 'Cost of additions', fr: 'Coût des acquisitions' },
  closingBalance: { en: 'Closing balance', fr: 'Solde de clôture' },
  halfYear: { en: 'The half-year rule applies to additions', fr: 'La règle de la demi-année vise les acquisitions' },
  accelerated: {
    en: 'Additions get the accelerated investment incentive',
    fr: 'Les acquisitions profitent de l’incitatif à l’investissement accéléré',
  },
  fullWriteOff: { en: 'Additions are written off in full', fr: 'Les acquisitions sont déduites en entier' },
  laterYears: { en: 'Claiming the maximum each year', fr: 'En déduisant le maximum chaque année' },
  claim: { en: 'CCA', fr: 'DPA' },
  yearAssumption: {
    en: 'Additions are in use by the end of %{year}, in a 12-month year. With personal use, claim only the business share. CCA can’t create a rental loss.',
    fr: 'Les acquisitions sont en service à la fin de %{year}, dans un exercice de 12 mois. En cas d’usage personnel, ne déduisez que la part professionnelle. La DPA ne peut pas créer de perte de location.',
  },
  scopeAssumption: {
    en: 'These are the federal rules. Straight-line classes 13 and 14 and the extra allowances for some buildings are not covered.',
    fr: 'Ce sont les règles fédérales. Les catégories 13 et 14 (linéaires) et les déductions supplémentaires pour certains bâtiments ne sont pas prises en compte.',
  },
  balance: { en: 'Balance', fr: 'Solde' },
});

export const assetNames = defineMessages('ccaAsset', {
  buildings: { en: 'Buildings', fr: 'Bâtiments' },
  olderBuildings: { en: 'Pre-1988 buildings', fr: 'Bâtiments d’avant 1988' },
  lightBuildings: { en: 'Fences, greenhouses', fr: 'Clôtures, serres' },
  boats: { en: 'Boats', fr: 'Bateaux' },
  equipment: { en: 'Furniture, equipment', fr: 'Mobilier, matériel' },
  aircraft: { en: 'Aircraft', fr: 'Aéronefs' },
  vehicles: { en: 'Vehicles', fr: 'Véhicules' },
  costlyCars: { en: 'Cars over the limit', fr: 'Autos hors plafond' },
  smallTools: { en: 'Small tools, software', fr: 'Outils, logiciels' },
  goodwill: { en: 'Goodwill', fr: 'Achalandage' },
  taxis: { en: 'Taxis, heavy trucks', fr: 'Taxis, camions lourds' },
  paving: { en: 'Roads, parking lots', fr: 'Routes, stationnements' },
  machinery: { en: 'Manufacturing', fr: 'Fabrication' },
  cleanEnergy: { en: 'Clean energy', fr: 'Énergie propre' },
  patents: { en: 'Patents', fr: 'Brevets' },
  networks: { en: 'Network equipment', fr: 'Matériel de réseau' },
  computers: { en: 'Computers', fr: 'Ordinateurs' },
  olderMachinery: { en: 'Machinery, 2016–25', fr: 'Machinerie 2016-2025' },
  zeroEmissionCars: { en: 'Zero-emission cars', fr: 'Autos zéro émission' },
  zeroEmissionTaxis: { en: 'Zero-emission taxis', fr: 'Taxis zéro émission' },
  zeroEmissionEquipment: { en: 'Other zero-emission', fr: 'Engins zéro émission' },
});
