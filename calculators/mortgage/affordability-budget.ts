import type { DonutChart, LabelledFigure, Line, Section } from '@/calculators/model';
import type { ProvinceCode } from '@/constants/provinces';
import { calculateReturn } from '@/engine/income-tax';
import { type Cents, divideCents, getRatio, subtractCents, sumCents } from '@/engine/money';
import type { Assessment } from '@/engine/mortgage/qualification';
import type { PaymentPlan } from '@/engine/mortgage/repayment';
import { MONTHS_PER_YEAR } from '@/engine/periods';
import { asMoney, asPercent, asShortMoney } from '@/lib/figure';
import { messages } from '@/locales/calculators/mortgage/affordability';
import { paymentLabels } from '@/locales/calculators/mortgage/repayment';
import { reportMessages } from '@/locales/report';

import { createPaymentSteps } from './shared/repayment-report';

interface Earners {
  province: ProvinceCode;
  income: Cents;
  coBorrowerIncome: Cents;
}

interface BudgetReport {
  section: Section;
  sideFigures: LabelledFigure[];
  charts: DonutChart[];
}

function createTakeHomeLine({ province, income, coBorrowerIncome }: Earners): { line: Line; takeHomePay: Cents } {
  const earners = [income, coBorrowerIncome]
    .filter((salary) => salary > 0)
    .map((salary) => ({
      salary,
      net: calculateReturn({ province, person: { employmentIncome: salary } }).person.afterTaxIncome,
    }));
  const annualNet = sumCents(earners.map(({ net }) => net));
  const takeHomePay = divideCents(annualNet, MONTHS_PER_YEAR);
  const steps = [
    ...earners.map(({ salary, net }) => ({
      label: messages.netOfSalary({ salary: asShortMoney(salary) }),
      figure: asMoney(net),
    })),
    {
      label: reportMessages.quotient({ left: asMoney(annualNet), right: MONTHS_PER_YEAR }),
      figure: asMoney(takeHomePay),
    },
  ];
  return {
    takeHomePay,
    line: { key: 'takeHomePay', label: messages.takeHomePay, figure: asMoney(takeHomePay), working: { steps } },
  };
}

/** What the household really pays: the contract rate and all condo fees, against income after tax. */
export function createBudgetReport(earners: Earners, assessment: Assessment, plan: PaymentPlan): BudgetReport {
  const { household, monthlyPropertyTax, gds, tds } = assessment;
  const { line: takeHomeLine, takeHomePay } = createTakeHomeLine(earners);
  const otherHousingCosts = sumCents([
    monthlyPropertyTax,
    household.monthlyHeating,
    household.monthlyCondoFees,
    household.monthlySiteRent,
  ]);
  const debts = subtractCents(tds.monthlyCosts, gds.monthlyCosts);
  const leftOver = subtractCents(takeHomePay, plan.payment, otherHousingCosts, debts);
  const costs = [
    {
      key: 'payment',
      label: paymentLabels.monthly,
      figure: asMoney(plan.payment),
      working: { steps: createPaymentSteps(plan) },
    },
    { key: 'otherHousingCosts', label: messages.otherHousingCosts, figure: asMoney(otherHousingCosts) },
    { key: 'debts', label: messages.debts, figure: asMoney(debts), hideWhenZero: true },
  ];
  const leftOverLine = { key: 'leftOver', label: messages.leftOver, figure: asMoney(leftOver), role: 'total' } as const;
  const shareLines =
    takeHomePay > 0
      ? [
          {
            key: 'paymentShare',
            label: messages.paymentShare,
            figure: asPercent(getRatio(plan.payment, takeHomePay), { decimals: 0 }),
          },
        ]
      : [];
  const centre = { figure: asMoney(takeHomePay, { decimals: 0 }), label: messages.net };

  return {
    section: {
      title: messages.budget,
      lines: [takeHomeLine, ...costs.map((cost): Line => ({ ...cost, role: 'subtract' })), leftOverLine, ...shareLines],
    },
    sideFigures: shareLines.map((line) => ({ ...line, label: messages.shortShare })),
    charts: leftOver >= 0 ? [{ type: 'donut', title: messages.payUse, slices: [...costs, leftOverLine], centre }] : [],
  };
}
