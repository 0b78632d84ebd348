import type { IsoDate } from '../dates';
import { addCents, type Cents, subtractCents } from '../money';
import type { PayInput, PayTerms } from './pay-input';
import { projectPayYear, sumCheques } from './pay-year';
import type { Paycheque } from './paycheque';

export interface BonusEffect {
  /** The cheque that carries the bonus, as it would be without it. */
  regularCheque: Paycheque;
  bonusCheque: Paycheque;
  taxWithheld: Cents;
  netNow: Cents;
  /** The change in the year's remaining cheques, whose contributions reach their maximums sooner. */
  laterChange: Cents;
}

function sumIncomeTaxes({ federalTax, provincialTax }: Paycheque): Cents {
  return addCents(federalTax.amount, provincialTax.amount);
}

/** The bonus goes on the first cheque dated `bonusDate` or later, or else on the last one. */
export function calculateBonusEffect(
  terms: PayTerms,
  payDates: readonly IsoDate[],
  bonusDate: IsoDate,
  payment: Pick<PayInput, 'bonus' | 'bonusRrsp'>,
): BonusEffect {
  const bonusIndex = Math.min(payDates.filter((date) => date < bonusDate).length, payDates.length - 1);
  const [regularCheque, ...laterRegularCheques] = projectPayYear(terms, payDates).slice(bonusIndex);
  const [bonusCheque, ...laterCheques] = projectPayYear(regularCheque?.input ?? terms, payDates.slice(bonusIndex), {
    0: payment,
  });
  if (!regularCheque || !bonusCheque) throw new RangeError('payDates is empty');

  const getNetPay = ({ netPay }: Paycheque) => netPay;
  return {
    regularCheque,
    bonusCheque,
    taxWithheld: subtractCents(sumIncomeTaxes(bonusCheque), sumIncomeTaxes(regularCheque)),
    netNow: subtractCents(bonusCheque.netPay, regularCheque.netPay),
    laterChange: subtractCents(sumCheques(laterCheques, getNetPay), sumCheques(laterRegularCheques, getNetPay)),
  };
}
