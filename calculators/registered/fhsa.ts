import { defineCalculator, type Notice, provinceInput, rejectInput } from '@/calculators/model';
import { annualReturnInput, createGrowthLines } from '@/calculators/shared/growth-report';
import { employmentIncomeInput } from '@/calculators/shared/income-inputs';
import { getCalendarYear } from '@/engine/dates';
import { type Cents, sumCents, toCents } from '@/engine/money';
import {
  getExcludedContributions,
  getPlannedAnnualContribution,
  projectAccount,
} from '@/engine/registered/account-growth';
import { calculateDeductionSaving } from '@/engine/registered/deduction-saving';
import { getFhsaClosingYear, limitToFhsaRoom } from '@/engine/registered/fhsa';
import { asMoney, asShortMoney } from '@/lib/figure';
import { messages } from '@/locales/calculators/registered/fhsa';
import { registeredMessages } from '@/locales/calculators/registered/shared';
import { reportMessages } from '@/locales/report';
import { registeredAccountsTable } from '@/rates/registered-accounts';

import {
  CONTRIBUTION_DISPLAY,
  createBalanceHeadline,
  createProjectionDetails,
  createProjectionFigures,
  PROJECTION_ASSUMPTIONS,
} from './shared/projection-report';
import { createSavingsPlan, planInputs } from './shared/savings-plan';
import { createTaxSavedSection } from './shared/tax-saved-section';

const rules = registeredAccountsTable.fhsa;
const showWhen = { isAlreadyOpen: true };

export const fhsa = defineCalculator({
  id: 'fhsa',
  inputs: {
    contribution: {
      ...planInputs.contribution,
      example: rules.annualLimit,
      quickValues: [250, 500, 4000, rules.annualLimit],
    },
    frequency: { ...planInputs.frequency, default: 'yearly' },
    years: {
      ...planInputs.years,
      label: messages.years,
      max: rules.maxYearsOpen + 1,
      default: 5,
      quickValues: [2, 3, 5, 10],
    },
    employmentIncome: employmentIncomeInput,
    province: provinceInput,
    annualReturn: annualReturnInput,
    isAlreadyOpen: { type: 'switch', label: messages.isAlreadyOpen },
    openingYear: {
      type: 'integer',
      label: messages.openingYear,
      unit: 'calendarYear',
      min: rules.firstYear,
      max: 2100,
      example: rules.firstYear,
      showWhen,
    },
    balance: { ...planInputs.balance, showWhen },
    pastContributions: {
      type: 'money',
      label: registeredMessages.pastContributions,
      max: rules.lifetimeLimit,
      showWhen,
    },
    unusedRoom: {
      type: 'money',
      label: messages.unusedRoom,
      help: messages.unusedRoomHelp({ max: asShortMoney(toCents(rules.maxCarryForward)) }),
      showWhen,
    },
  },
  compute(values, { today }) {
    const { years, isAlreadyOpen, openingYear } = values;
    const currentYear = getCalendarYear(today);
    if (isAlreadyOpen && openingYear >= currentYear)
      return rejectInput('openingYear', messages.openingYearTooLate({ year: currentYear }));
    const closingYear = getFhsaClosingYear(isAlreadyOpen ? openingYear : currentYear);
    if (currentYear + years - 1 > closingYear)
      return rejectInput('years', messages.pastClosingYear({ year: closingYear }));

    const plan = createSavingsPlan(values);
    const accountYears = limitToFhsaRoom(getPlannedAnnualContribution(plan), years, values);
    const projection = projectAccount(plan, accountYears);
    const yearlySavings = accountYears.map(({ contribution }) =>
      calculateDeductionSaving(values, 'fhsaDeduction', contribution),
    );
    const taxSaved = sumCents(yearlySavings.map(({ saving }) => saving));

    return {
      headline: createBalanceHeadline(projection),
      summary: messages.summary,
      sideFigures: [
        ...createProjectionFigures(projection),
        { key: 'taxSaved', label: registeredMessages.taxSaved, figure: asMoney(taxSaved, { decimals: 0 }) },
      ],
      notices: createLimitNotices(getExcludedContributions(plan, projection)),
      sections: [
        { title: reportMessages.breakdown, lines: createGrowthLines(projection, CONTRIBUTION_DISPLAY) },
        ...yearlySavings.slice(0, 1).map(createTaxSavedSection),
      ],
      links: [
        {
          calculatorId: 'home-buyers-plan',
          values: { province: values.province, employmentIncome: values.employmentIncome },
        },
      ],
      assumptions: [
        ...PROJECTION_ASSUMPTIONS,
        messages.rulesAssumption({ years: rules.maxYearsOpen, age: rules.lastAge }),
      ],
      ...createProjectionDetails(projection),
    };
  },
});

function createLimitNotices(excluded: Cents): Notice[] {
  if (excluded === 0) return [];
  const annual = asShortMoney(toCents(rules.annualLimit));
  const lifetime = asShortMoney(toCents(rules.lifetimeLimit));
  return [{ tone: 'warning', message: messages.limitNotice({ annual, lifetime, excluded: asShortMoney(excluded) }) }];
}
