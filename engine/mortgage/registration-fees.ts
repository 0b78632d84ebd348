import { PROVINCE_CODES, type ProvinceCode } from '@/constants/provinces';
import { registrationFeeTable } from '@/rates/registration-fees';

import { type Bracket, splitIntoBrackets, sumBracketSlices } from '../brackets';
import type { IsoDate } from '../dates';
import { type Cents, getExcess, maxCents, roundToCents, toCents, ZERO_CENTS } from '../money';
import { addSalesTax, getSalesTaxRates } from '../sales-tax';
import { getEditionInForce } from './rule-tables';
import type { Transfer } from './transfer-tax';

const fees = registrationFeeTable;

/** Amounts are in dollars. A number is a flat fee. */
type Tariff =
  | number
  | { base: number; above: number; unit: number; perUnit: number; max?: number }
  | { brackets: readonly Bracket[]; min: number; roundValueUpTo?: number }
  | { steps: readonly { upTo: number | null; fee: number; rate?: number }[] };

interface Tariffs {
  title: Tariff;
  mortgage: Tariff;
  assurance?: Tariff;
}

export interface Registration extends Pick<Transfer, 'province' | 'city' | 'price' | 'closingDate'> {
  mortgageAmount: Cents;
  /** The value declared at the last transfer. Yukon's assurance fee applies to the increase since. */
  previousValue?: Cents;
}

export interface RegistrationFee {
  kind: 'titleFee' | 'mortgageFee' | 'assuranceFee' | 'administrationFee';
  amount: Cents;
}

const TARIFF_LOOKUPS: Partial<Record<ProvinceCode, (closingDate: IsoDate) => Tariffs>> = {
  AB: () => fees.alberta,
  MB: () => fees.manitoba,
  NB: () => fees.newBrunswick,
  NL: () => {
    const tariff = fees.newfoundlandAndLabrador.perDocument;
    return { title: tariff, mortgage: { ...tariff, max: fees.newfoundlandAndLabradorMortgageCap.max } };
  },
  NT: () => fees.northwestTerritories,
  NU: () => fees.nunavut,
  SK: (closingDate) => ({
    title: fees.saskatchewan.title,
    mortgage: getEditionInForce(fees.saskatchewanMortgage.editions, closingDate),
  }),
  YT: () => ({ ...fees.yukon, mortgage: fees.yukonMortgage }),
};

export const REGISTRATION_FEE_PROVINCES = PROVINCE_CODES.filter((province) => province in TARIFF_LOOKUPS);

function applyTariff(tariff: Tariff, value: Cents): Cents {
  if (value === 0) return ZERO_CENTS;
  if (typeof tariff === 'number') return toCents(tariff);
  if ('steps' in tariff) {
    const step = tariff.steps.find(({ upTo }) => upTo === null || value <= toCents(upTo));
    if (!step) throw new RangeError(`no fee step covers a value of ${value} cents`);
    return roundToCents(toCents(step.fee) + value * (step.rate ?? 0));
  }
  if ('brackets' in tariff) {
    const increment = tariff.roundValueUpTo ? toCents(tariff.roundValueUpTo) : 1;
    const slices = splitIntoBrackets(Math.ceil(value / increment) * increment, tariff.brackets);
    return maxCents(toCents(tariff.min), roundToCents(sumBracketSlices(slices)));
  }
  const unitCount = Math.ceil(getExcess(value, toCents(tariff.above)) / toCents(tariff.unit));
  return toCents(Math.min(tariff.base + tariff.perUnit * unitCount, tariff.max ?? Infinity));
}

export function calculateRegistrationFees(registration: Registration): RegistrationFee[] {
  const { province, city, price, closingDate, mortgageAmount, previousValue = ZERO_CENTS } = registration;
  if (city === 'toronto') {
    const { total } = addSalesTax(toCents(fees.toronto.administrationFeeBeforeTax), getSalesTaxRates(province));
    return [{ kind: 'administrationFee', amount: total }];
  }
  const tariffs = TARIFF_LOOKUPS[province]?.(closingDate);
  if (!tariffs) return [];
  return [
    { kind: 'titleFee', amount: applyTariff(tariffs.title, price) },
    { kind: 'assuranceFee', amount: applyTariff(tariffs.assurance ?? 0, getExcess(price, previousValue)) },
    { kind: 'mortgageFee', amount: applyTariff(tariffs.mortgage, mortgageAmount) },
  ];
}
