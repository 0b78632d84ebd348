import type { ProvinceCode } from '@/constants/provinces';
import { newHomeRebateTable } from '@/rates/new-home-rebates';

import type { IsoDate } from '../dates';
import { type Cents, getExcess, multiplyCents, subtractCents, sumAmounts, ZERO_CENTS } from '../money';
import { addSalesTax, getSalesTaxRates, GST_ONLY_RATES, type TaxedPurchase } from '../sales-tax';
import { findSmallestInteger } from '../solver';
import { type BuyerHistory, meetsLifetimeTest, meetsLookbackTest } from './buyer';
import { calculateRelief, getPhaseOutFactor, type PhaseOut, type Relief } from './rule-tables';

const programs = newHomeRebateTable;

export interface NewHomeAgreement {
  province: ProvinceCode;
  agreementDate: IsoDate;
  buyer: BuyerHistory;
}

type ProgramName =
  | 'federal'
  | 'federalFirstTime'
  | 'ontario'
  | 'ontarioFirstTime'
  | 'ontarioEnhanced'
  | 'ontarioPayment'
  | 'quebec'
  | 'novaScotia';

export interface NewHomeRebate {
  program: ProgramName;
  /** `relief` applies to `share` × `tax`. */
  share: number;
  tax: Cents;
  relief: Relief;
  /** The rebate of the same tax under another program, which is deducted from the relief. */
  offset: Cents;
  amount: Cents;
}

interface NewHomeCost {
  purchase: TaxedPurchase;
  rebates: readonly NewHomeRebate[];
  totalRebates: Cents;
  netPrice: Cents;
}

interface Claim extends NewHomeAgreement {
  price: Cents;
  federalTax: Cents;
  provincialTax: Cents;
}

interface Program {
  share: number;
  max: number;
  phaseOut?: PhaseOut;
}

function applyProgram(
  program: ProgramName,
  { share, max, phaseOut }: Program,
  tax: Cents,
  price: Cents,
  offset = ZERO_CENTS,
): NewHomeRebate {
  const relief = calculateRelief(multiplyCents(tax, share), max, phaseOut && getPhaseOutFactor(price, phaseOut));
  return { program, share, tax, relief, offset, amount: getExcess(relief.amount, offset) };
}

function isSignedWithin({ agreementDate }: Claim, { from, to }: { from: IsoDate; to: IsoDate }): boolean {
  return agreementDate >= from && agreementDate <= to;
}

function isFirstTimeClaim(claim: Claim): boolean {
  return meetsLookbackTest(claim.buyer) && isSignedWithin(claim, programs.federalFirstTime.agreements);
}

/** The first-time rebate includes the ordinary one and is never smaller. */
function calculateFederalRebate(claim: Claim): NewHomeRebate {
  const program = isFirstTimeClaim(claim) ? 'federalFirstTime' : 'federal';
  return applyProgram(program, programs[program], claim.federalTax, claim.price);
}

function calculateOntarioRebates(claim: Claim, federalRebate: Cents): NewHomeRebate[] {
  const { price, federalTax, provincialTax } = claim;
  const ordinary = applyProgram('ontario', programs.ontario, provincialTax, price);
  // The enhanced rebate is never smaller than the first-time one. Only its part above the ordinary rebate phases out.
  if (isSignedWithin(claim, programs.ontarioEnhanced.agreements)) {
    const topUp = { ...programs.ontarioEnhanced, max: programs.ontarioEnhanced.max - programs.ontario.max };
    const payment = { ...programs.ontarioPayment, phaseOut: programs.ontarioPaymentPhaseOut };
    return [
      ordinary,
      applyProgram('ontarioEnhanced', topUp, subtractCents(provincialTax, ordinary.amount), price),
      applyProgram('ontarioPayment', payment, federalTax, price, federalRebate),
    ];
  }
  if (!isFirstTimeClaim(claim)) return [ordinary];
  return [ordinary, applyProgram('ontarioFirstTime', programs.ontarioFirstTime, provincialTax, price, ordinary.amount)];
}

function calculateProvincialRebates(claim: Claim, federalRebate: Cents): NewHomeRebate[] {
  const { province, buyer, price, provincialTax } = claim;
  if (province === 'ON') return calculateOntarioRebates(claim, federalRebate);
  if (province === 'QC') return [applyProgram('quebec', programs.quebec, provincialTax, price)];
  if (province === 'NS' && meetsLifetimeTest(buyer))
    return [applyProgram('novaScotia', programs.novaScotia, provincialTax, price)];
  return [];
}

/** `price` is before tax. */
export function calculateNewHomeCost(price: Cents, agreement: NewHomeAgreement): NewHomeCost {
  // PST is not charged on the price of a home. Saskatchewan's tax on its construction is not modelled.
  const rates = getSalesTaxRates(agreement.province).filter(({ kind }) => kind !== 'pst');
  const purchase = addSalesTax(price, rates);
  const federalTax = addSalesTax(price, GST_ONLY_RATES).totalTax;
  const claim = { ...agreement, price, federalTax, provincialTax: subtractCents(purchase.totalTax, federalTax) };

  const federalRebate = calculateFederalRebate(claim);
  const rebates = [federalRebate, ...calculateProvincialRebates(claim, federalRebate.amount)];
  const totalRebates = sumAmounts(rebates);
  return { purchase, rebates, totalRebates, netPrice: subtractCents(purchase.total, totalRebates) };
}

/** Recovers the price before tax from a builder's quote, which has tax added and rebates deducted. */
export function findPriceBeforeTax(quote: Cents, agreement: NewHomeAgreement): Cents {
  return (
    findSmallestInteger(ZERO_CENTS, quote, (price) => calculateNewHomeCost(price, agreement).netPrice >= quote) ?? quote
  );
}
