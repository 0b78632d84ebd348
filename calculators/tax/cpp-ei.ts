import { defineCalculator, type Line, type LineChart, provinceInput, type Section } from '@/calculators/model';
import { insertMarkerValue } from '@/calculators/shared/chart-values';
import { getContributionLabels } from '@/calculators/shared/contribution-labels';
import { createWorking } from '@/calculators/shared/derivation-working';
import { employmentIncomeInput } from '@/calculators/shared/income-inputs';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { CHARGE_RATE_GROUPS } from '@/calculators/shared/return-charges';
import { getLineLabel, joinKey } from '@/calculators/shared/return-lines';
import type { ProvinceCode } from '@/constants/provinces';
import {
  calculateContributionYear,
  CONTRIBUTION_KEYS,
  type ContributionKey,
  type ContributionYear,
  listContributionThresholds,
} from '@/engine/contribution-year';
import type { Earner } from '@/engine/contributions';
import type { Derivation } from '@/engine/derivation';
import { addCents, type Cents, toCents, ZERO_CENTS } from '@/engine/money';
import { asMoney } from '@/lib/figure';
import { returnMessages } from '@/locales/calculators/annual-return';
import { returnLineNames } from '@/locales/calculators/return-lines';
import { messages } from '@/locales/calculators/tax/cpp-ei';
import type { Message } from '@/locales/message';

import { personalInputs } from './shared/taxpayer-inputs';

const MIN_CURVE_END = toCents(120_000);

export const cppEi = defineCalculator({
  id: 'cpp-ei',
  inputs: {
    employmentIncome: employmentIncomeInput,
    province: provinceInput,
    secondJobIncome: {
      type: 'money',
      label: messages.secondJobIncome,
      help: messages.secondJobHelp,
      group: messages.otherWork,
    },
    selfEmploymentIncome: { type: 'money', label: returnLineNames.selfEmploymentIncome, group: messages.otherWork },
    age: { ...personalInputs.age, group: messages.ageAndExemptions },
    pensionableMonths: { ...personalInputs.pensionableMonths, group: messages.ageAndExemptions },
    isEiExempt: {
      type: 'switch',
      label: messages.isEiExempt,
      help: messages.isEiExemptHelp,
      group: messages.ageAndExemptions,
    },
  },
  compute({ province, employmentIncome, secondJobIncome, ...earner }) {
    const year = calculateContributionYear(province, [employmentIncome, secondJobIncome], earner);
    const { plan } = getContributionLabels(province);
    const pay = addCents(employmentIncome, secondJobIncome);

    return {
      headline: createMoneyLine(messages, 'total', year.total),
      summary: createSummary(year, plan),
      sideFigures: [
        { key: 'cpp', label: plan, figure: asMoney(year.totals.cpp) },
        createMoneyLine(returnMessages, 'ei', year.totals.ei),
        ...(province === 'QC' ? [createMoneyLine(returnMessages, 'qpip', year.totals.qpip)] : []),
      ],
      notices:
        year.refund > 0 ? [{ tone: 'success', message: messages.refundNotice({ amount: asMoney(year.refund) }) }] : [],
      sections: [
        createOwnSection(year, province),
        createRefundSection(year, province),
        createEmployerSection(year, province),
      ],
      links: [
        {
          calculatorId: 'income-tax',
          values: {
            province,
            employmentIncome: pay,
            selfEmploymentIncome: earner.selfEmploymentIncome,
            age: earner.age,
            pensionableMonths: earner.pensionableMonths,
          },
        },
      ],
      assumptions: [messages.assumption],
      buildCharts: () => (pay > 0 ? [createContributionCurve(province, pay, earner)] : []),
    };
  },
});

function createSummary({ own, employerTotal }: ContributionYear, plan: Message): Message {
  if (own.cppOnSelfEmployment.amount > 0) return messages.selfEmployedSummary({ plan });
  return employerTotal > 0 ? messages.summary({ amount: asMoney(employerTotal) }) : messages.noPensionSummary({ plan });
}

function createContributionLine(key: string, label: Message, value: Derivation<Cents>, program: ContributionKey): Line {
  return {
    key,
    label,
    figure: asMoney(value.amount),
    hideWhenZero: true,
    working: createWorking(value, CHARGE_RATE_GROUPS[program]),
  };
}

function createOwnSection({ own, tiers, total }: ContributionYear, province: ProvinceCode): Section {
  const labels = getContributionLabels(province);
  return {
    title: messages.yourShare,
    lines: [
      createContributionLine('cppFirstTier', labels.cpp, tiers.firstTier, 'cpp'),
      createContributionLine('cpp2', messages.secondTier({ plan: labels.plan }), tiers.secondTier, 'cpp'),
      createContributionLine('cppPayable', getLineLabel('cppPayable', province), own.cppOnSelfEmployment, 'cpp'),
      createContributionLine('ei', labels.ei, own.ei, 'ei'),
      createContributionLine('qpipOnEmployment', labels.qpip, own.qpipOnEmployment, 'qpip'),
      createContributionLine('qpipPayable', returnLineNames.qpipPayable, own.qpipOnSelfEmployment, 'qpip'),
      createMoneyLine(messages, 'total', total, { role: 'total' }),
    ],
  };
}

function createRefundSection({ onEmployment, withheld, refund }: ContributionYear, province: ProvinceCode): Section {
  const lines = CONTRIBUTION_KEYS.map((key): Line => ({
    key: `${key}Overpayment`,
    label: getLineLabel(`${key}Overpayment`, province),
    figure: asMoney(onEmployment[key].overpayment),
    hideWhenZero: true,
    working: {
      steps: [
        { label: messages.withheld, figure: asMoney(withheld[key]) },
        { label: messages.due, figure: asMoney(onEmployment[key].amount) },
      ],
      rateGroup: CHARGE_RATE_GROUPS[key],
    },
  }));
  return {
    title: messages.refundTitle,
    lines: [...lines, createMoneyLine(messages, 'refund', refund, { role: 'total', hideWhenZero: true })],
  };
}

function createEmployerSection({ employer, employerTotal }: ContributionYear, province: ProvinceCode): Section {
  const labels = getContributionLabels(province);
  return {
    title: messages.employerShare,
    lines: [
      ...CONTRIBUTION_KEYS.map((key) =>
        createContributionLine(joinKey('employer', key), labels[key], employer[key], key),
      ),
      createMoneyLine(messages, 'employerTotal', employerTotal, { role: 'total', hideWhenZero: true }),
    ],
  };
}

function createContributionCurve(province: ProvinceCode, pay: Cents, earner: Earner): LineChart {
  const labels = getContributionLabels(province);
  const xValues = insertMarkerValue([ZERO_CENTS, ...listContributionThresholds(province), MIN_CURVE_END], pay);
  const years = xValues.map((salary) =>
    calculateContributionYear(province, [salary], { ...earner, selfEmploymentIncome: ZERO_CENTS }),
  );
  return {
    type: 'line',
    title: messages.curveTitle,
    xAxis: { unit: 'money', label: returnLineNames.employmentIncome },
    yUnit: 'money',
    xValues,
    series: CONTRIBUTION_KEYS.filter((key) => key !== 'qpip' || province === 'QC').map((key) => ({
      label: labels[key],
      values: years.map(({ totals }) => totals[key]),
    })),
    marker: { x: pay, label: messages.you },
  };
}
