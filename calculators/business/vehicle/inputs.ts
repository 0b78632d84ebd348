import { createOptions, defineInputs, provinceInput, type ValuesOf } from '@/calculators/model';
import { messages } from '@/locales/calculators/business/vehicle-expenses';

const distanceInput = { type: 'integer', suffix: messages.km, max: 1_000_000, halfWidth: true } as const;
const runningCostInput = { type: 'money', showWhen: { situation: 'selfEmployed' }, halfWidth: true } as const;
const OWN_VEHICLE = { situation: 'selfEmployed', ownership: 'owned' };
const LEASED_VEHICLE = { situation: 'selfEmployed', ownership: 'leased' };

export const vehicleInputs = defineInputs({
  situation: {
    type: 'choice',
    label: messages.situation,
    help: messages.situationHelp,
    options: createOptions(['selfEmployed', 'allowance', 'companyCar'], messages),
    default: 'selfEmployed',
    control: 'picker',
  },
  businessKm: { ...distanceInput, label: messages.businessKm, example: 12_000 },
  personalKm: {
    ...distanceInput,
    label: messages.personalKm,
    example: 8000,
    showWhen: { situation: { not: ['allowance'] } },
  },
  fuel: { ...runningCostInput, label: messages.fuel, example: 2800 },
  insurance: { ...runningCostInput, label: messages.insurance, example: 1900 },
  repairs: { ...runningCostInput, label: messages.repairs, example: 1000 },
  registration: { ...runningCostInput, label: messages.registration },
  parking: { ...runningCostInput, label: messages.parking, halfWidth: false },
  ownership: {
    type: 'choice',
    label: messages.ownership,
    options: createOptions(['owned', 'leased'], messages),
    default: 'owned',
    showWhen: { situation: { not: ['allowance'] } },
  },
  interest: { type: 'money', label: messages.interest, showWhen: OWN_VEHICLE },
  depreciation: { type: 'money', label: messages.depreciation, help: messages.depreciationHelp, showWhen: OWN_VEHICLE },
  leasePayments: {
    type: 'money',
    label: messages.leasePayments,
    help: messages.taxIncludedHelp,
    example: 7200,
    showWhen: LEASED_VEHICLE,
  },
  listPrice: { type: 'money', label: messages.listPrice, example: 40_000, showWhen: LEASED_VEHICLE },
  vehicleCost: {
    type: 'money',
    label: messages.vehicleCost,
    help: messages.taxIncludedHelp,
    example: 45_000,
    showWhen: { situation: 'companyCar', ownership: 'owned' },
  },
  monthlyLease: {
    type: 'money',
    label: messages.monthlyLease,
    help: messages.taxIncludedHelp,
    example: 600,
    showWhen: { situation: 'companyCar', ownership: 'leased' },
  },
  monthsAvailable: {
    type: 'integer',
    unit: 'months',
    label: messages.monthsAvailable,
    default: 12,
    min: 1,
    max: 12,
    showWhen: { situation: 'companyCar' },
  },
  province: { ...provinceInput, showWhen: [{ situation: 'allowance' }, LEASED_VEHICLE] },
});

export type VehicleValues = ValuesOf<typeof vehicleInputs>;
