import { defineInputs, resolveAmount, type ValuesOf } from '@/calculators/model';
import { addCents, type Cents, multiplyCents, toCents } from '@/engine/money';
import type { Applicant } from '@/engine/mortgage/affordability';
import { MONTHS_PER_YEAR } from '@/engine/periods';
import { asRate, asShortMoney } from '@/lib/figure';
import { purchaseMessages } from '@/locales/calculators/mortgage/purchase';
import { qualificationMessages as messages } from '@/locales/calculators/mortgage/qualification';
import { mortgageRulesTable } from '@/rates/mortgage-rules';

import { getCompounding, type rateTypeInputs } from './loan-inputs';
import { condoFeesInput, propertyTaxInput } from './purchase-inputs';

const { debtService, heatingEstimate } = mortgageRulesTable;
const suffix = purchaseMessages.perMonth;

export const incomeInput = {
  type: 'money',
  label: messages.income,
  profile: 'income',
  example: 120_000,
  quickValues: [60_000, 90_000, 120_000, 160_000, 200_000],
} as const;

export const householdInputs = defineInputs({
  propertyTax: propertyTaxInput,
  heating: {
    type: 'money',
    label: messages.heating,
    help: messages.heatingHelp({ amount: asShortMoney(toCents(heatingEstimate.monthlyForCondo)) }),
    suffix,
    default: heatingEstimate.monthly,
  },
  coBorrowerIncome: {
    type: 'money',
    label: messages.coBorrowerIncome,
    profile: 'spouseIncome',
    group: messages.incomeGroup,
  },
  rentalIncome: { type: 'money', label: messages.rentalIncome, suffix, group: messages.incomeGroup },
  rentalIncomeShare: {
    type: 'percent',
    label: messages.rentalIncomeShare,
    help: messages.rentalIncomeShareHelp,
    default: 50,
    showWhen: { rentalIncome: { atLeast: 1 } },
    group: messages.incomeGroup,
  },
  debtPayments: {
    type: 'money',
    label: messages.debtPayments,
    help: messages.debtPaymentsHelp,
    suffix,
    group: messages.costsGroup,
  },
  cardBalances: {
    type: 'money',
    label: messages.cardBalances,
    help: messages.cardBalancesHelp({ share: asRate(debtService.revolvingBalanceShare) }),
    group: messages.costsGroup,
  },
  condoFees: { ...condoFeesInput, group: messages.costsGroup },
  siteRent: { type: 'money', label: messages.siteRent, suffix, group: messages.costsGroup },
});

type HouseholdValues = ValuesOf<typeof householdInputs> & { income: Cents };

export function sumQualifyingIncome(values: HouseholdValues): Cents {
  return addCents(
    values.income,
    values.coBorrowerIncome,
    multiplyCents(values.rentalIncome, MONTHS_PER_YEAR * values.rentalIncomeShare),
  );
}

export function createApplicant(
  values: HouseholdValues & ValuesOf<typeof rateTypeInputs> & { rate: number },
): Applicant {
  const annualIncome = sumQualifyingIncome(values);
  return {
    rate: values.rate,
    compounding: getCompounding(values),
    getHousehold: (price) => ({
      annualIncome,
      annualPropertyTax: resolveAmount(values.propertyTax, price),
      monthlyHeating: values.heating,
      monthlyCondoFees: values.condoFees,
      monthlySiteRent: values.siteRent,
      monthlyDebtPayments: values.debtPayments,
      revolvingBalances: values.cardBalances,
    }),
  };
}
