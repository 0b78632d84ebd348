import type { ProvinceCode } from '@/constants/provinces';
import { landTransferTable } from '@/rates/land-transfer';

import { type Bracket, type BracketSlice, splitIntoBrackets, sumBracketSlices } from '../brackets';
import type { IsoDate } from '../dates';
import { type Cents, maxCents, roundToCents, toCents, toDollars } from '../money';
import { type BuyerHistory, meetsLifetimeTest, meetsLookbackTest } from './buyer';
import { calculateQuebecCredit, getQuebecBrackets, type QuebecCredit } from './quebec-transfer-duty';
import { calculateRelief, getEditionInForce, getPhaseOutFactor, type Relief } from './rule-tables';

const { britishColumbia, foreignBuyers, manitoba, newBrunswick, novaScotia, ontario, princeEdwardIsland, toronto } =
  landTransferTable;

type City = 'toronto' | 'montreal' | 'quebecCity' | 'halifax' | 'metroVancouver' | 'otherTaxedDistrict' | 'other';

export interface Transfer {
  province: ProvinceCode;
  city: City;
  price: Cents;
  closingDate: IsoDate;
  buyer: BuyerHistory;
  newBuild: boolean;
  /** The share of the home that first-time buyers acquire. Defaults to 1. */
  firstTimeShare?: number;
  /** A foreign buyer; in Nova Scotia, anyone who lives outside the province. */
  nonResident?: boolean;
  assessedValue?: Cents;
  /** The rate of a Nova Scotia municipality other than Halifax. */
  deedTransferRate?: number;
  /** The rate that a Quebec municipality sets on the top of the value. */
  municipalTopRate?: number;
}

export interface Levy {
  kind: 'provincialTax' | 'municipalTax' | 'provincialNonResidentTax' | 'municipalNonResidentTax';
  slices: readonly BracketSlice[];
  amount: Cents;
}

export interface TransferRebate extends Relief {
  kind: 'provincialRebate' | 'municipalRebate' | 'firstTimeExemption' | 'newBuildExemption';
}

export interface TransferTaxes {
  taxes: readonly Levy[];
  rebates: readonly TransferRebate[];
  nonResidentTaxes: readonly Levy[];
  /** Paid through the tax return, so it does not reduce the amount billed. */
  quebecCredit: QuebecCredit | null;
}

type ProvincialRule = (transfer: Transfer) => Partial<TransferTaxes>;

function createLevy(kind: Levy['kind'], base: Cents, schedule: readonly Bracket[] | number): Levy {
  const slices = splitIntoBrackets(base, typeof schedule === 'number' ? [{ upTo: null, rate: schedule }] : schedule);
  return { kind, slices, amount: roundToCents(sumBracketSlices(slices)) };
}

function getAssessedBase({ price, assessedValue = price }: Transfer): Cents {
  return maxCents(price, assessedValue);
}

function getEligibleShare({ buyer, nonResident, firstTimeShare = 1 }: Transfer): number {
  return meetsLifetimeTest(buyer) && !nonResident ? firstTimeShare : 0;
}

function applyOntarioRules(transfer: Transfer): Partial<TransferTaxes> {
  const { price, city, closingDate, nonResident } = transfer;
  const share = getEligibleShare(transfer);
  const tax = createLevy('provincialTax', price, ontario.brackets);
  const taxes = [tax];
  const rebates: TransferRebate[] = [
    { kind: 'provincialRebate', ...calculateRelief(tax.amount, ontario.firstTimeRebateMax, share) },
  ];
  const nonResidentTaxes = [createLevy('provincialNonResidentTax', price, foreignBuyers.ontarioRate)];
  if (city === 'toronto') {
    const cityTax = createLevy('municipalTax', price, getEditionInForce(toronto.editions, closingDate).brackets);
    taxes.push(cityTax);
    rebates.push({ kind: 'municipalRebate', ...calculateRelief(cityTax.amount, toronto.firstTimeRebateMax, share) });
    nonResidentTaxes.push(createLevy('municipalNonResidentTax', price, foreignBuyers.torontoRate));
  }
  return { taxes, rebates, nonResidentTaxes: nonResident ? nonResidentTaxes : [] };
}

function applyBritishColumbiaRules(transfer: Transfer): Partial<TransferTaxes> {
  const { price, city, nonResident, newBuild } = transfer;
  const { firstTimeExemption, newBuildExemption } = britishColumbia;
  const tax = createLevy('provincialTax', price, britishColumbia.brackets);
  if (nonResident) {
    const additionalTax = createLevy('provincialNonResidentTax', price, foreignBuyers.britishColumbiaRate);
    return { taxes: [tax], nonResidentTaxes: city === 'other' ? [] : [additionalTax] };
  }

  const firstTimeFactor = getEligibleShare(transfer) * getPhaseOutFactor(price, firstTimeExemption);
  const firstTimeRelief = calculateRelief(tax.amount, firstTimeExemption.max, firstTimeFactor);
  const newBuildRelief = calculateRelief(tax.amount, null, newBuild ? getPhaseOutFactor(price, newBuildExemption) : 0);
  // A buyer may claim only one of the two.
  const rebate: TransferRebate =
    newBuildRelief.amount > firstTimeRelief.amount
      ? { kind: 'newBuildExemption', ...newBuildRelief }
      : { kind: 'firstTimeExemption', ...firstTimeRelief };
  return { taxes: [tax], rebates: [rebate] };
}

function applyQuebecRules(transfer: Transfer): Partial<TransferTaxes> {
  const base = getAssessedBase(transfer);
  const duty = createLevy('municipalTax', base, getQuebecBrackets(transfer));
  return {
    taxes: [duty],
    quebecCredit: meetsLookbackTest(transfer.buyer) ? calculateQuebecCredit(duty.amount, base) : null,
  };
}

function applyNovaScotiaRules(transfer: Transfer): Partial<TransferTaxes> {
  const {
    price,
    city,
    nonResident,
    deedTransferRate = landTransferTable.novaScotiaMunicipalities.usualRate,
  } = transfer;
  return {
    taxes: [createLevy('municipalTax', price, city === 'halifax' ? novaScotia.halifaxRate : deedTransferRate)],
    nonResidentTaxes: nonResident
      ? [createLevy('provincialNonResidentTax', getAssessedBase(transfer), novaScotia.nonResidentRate)]
      : [],
  };
}

function applyNewBrunswickRules(transfer: Transfer): Partial<TransferTaxes> {
  const tax = createLevy('provincialTax', getAssessedBase(transfer), newBrunswick.rate);
  // The tax is rounded to the dollar.
  const amount = toCents(Math.round(toDollars(sumBracketSlices(tax.slices))));
  return { taxes: [{ ...tax, amount }] };
}

function applyPrinceEdwardIslandRules(transfer: Transfer): Partial<TransferTaxes> {
  const base = getAssessedBase(transfer);
  const tax = createLevy(
    'provincialTax',
    base,
    base > toCents(princeEdwardIsland.exemptUpTo) ? princeEdwardIsland.rate : 0,
  );
  const doAllBuyersQualify = getEligibleShare(transfer) === 1;
  return {
    taxes: [tax],
    rebates: [{ kind: 'firstTimeExemption', ...calculateRelief(tax.amount, null, doAllBuyersQualify ? 1 : 0) }],
  };
}

/** The other provinces and the territories charge registration fees only. */
const PROVINCIAL_RULES: Partial<Record<ProvinceCode, ProvincialRule>> = {
  BC: applyBritishColumbiaRules,
  MB: ({ price }) => ({ taxes: [createLevy('provincialTax', price, manitoba.brackets)] }),
  NB: applyNewBrunswickRules,
  NS: applyNovaScotiaRules,
  ON: applyOntarioRules,
  PE: applyPrinceEdwardIslandRules,
  QC: applyQuebecRules,
};

export function calculateTransferTaxes(transfer: Transfer): TransferTaxes {
  return {
    taxes: [],
    rebates: [],
    nonResidentTaxes: [],
    quebecCredit: null,
    ...PROVINCIAL_RULES[transfer.province]?.(transfer),
  };
}
