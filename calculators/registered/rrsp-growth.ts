import { defineCalculator, provinceInput } from '@/calculators/model';
import {
  annualReturnInput,
  createGrowthLines,
  createTodaysDollarsLine,
  inflationInput,
} from '@/calculators/shared/growth-report';
import { employmentIncomeInput } from '@/calculators/shared/income-inputs';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { ZERO_CENTS } from '@/engine/money';
import { calculateDeductionSaving } from '@/engine/registered/deduction-saving';
import { calculateRrspRoom, calculateRrspValue } from '@/engine/registered/rrsp';
import { asMoney, asRate, asShortMoney } from '@/lib/figure';
import { messages } from '@/locales/calculators/registered/rrsp-growth';
import { registeredMessages } from '@/locales/calculators/registered/shared';
import { reportMessages } from '@/locales/report';
import { registeredAccountsTable } from '@/rates/registered-accounts';

import { CONTRIBUTION_DISPLAY, createWithdrawalTaxLine, PROJECTION_ASSUMPTIONS } from './shared/projection-report';
import { projectWithinRoom } from './shared/room-projection';
import { planInputs } from './shared/savings-plan';
import { createTaxSavedSection } from './shared/tax-saved-section';

export const rrspGrowth = defineCalculator({
  id: 'rrsp-growth',
  inputs: {
    contribution: { ...planInputs.contribution, example: 500, quickValues: [100, 250, 500, 1000] },
    frequency: planInputs.frequency,
    years: planInputs.years,
    balance: planInputs.balance,
    employmentIncome: employmentIncomeInput,
    province: provinceInput,
    annualReturn: annualReturnInput,
    inflation: inflationInput,
    retirementTaxRate: planInputs.retirementTaxRate,
    room: { ...planInputs.room, group: registeredMessages.contributionRoom },
    pensionAdjustment: { ...planInputs.pensionAdjustment, group: registeredMessages.contributionRoom },
  },
  compute(values) {
    const { years, employmentIncome, province, annualReturn, retirementTaxRate, pensionAdjustment } = values;
    const annualRoom = calculateRrspRoom({ earnedIncome: employmentIncome, pensionAdjustment }).newRoom;
    const { projection, baseReport } = projectWithinRoom(values, annualRoom);
    const value = calculateRrspValue(projection.closingBalance, retirementTaxRate);
    const annualContribution = projection.years[0]?.deposits ?? ZERO_CENTS;
    const comparisonValues = { annualContribution, years, employmentIncome, province, annualReturn, retirementTaxRate };

    return {
      ...baseReport,
      summary: messages.summary({ rate: asRate(retirementTaxRate), amount: asMoney(value.afterTax, { decimals: 0 }) }),
      sections: [
        {
          title: reportMessages.breakdown,
          lines: [
            ...createGrowthLines(projection, CONTRIBUTION_DISPLAY),
            createWithdrawalTaxLine(value),
            createMoneyLine(registeredMessages, 'rrspAfterTax', value.afterTax, { role: 'total' }),
            createTodaysDollarsLine(value.afterTax, values.inflation, years),
          ],
        },
        createTaxSavedSection(calculateDeductionSaving(values, 'rrspDeduction', annualContribution)),
      ],
      links: annualContribution > 0 ? [{ calculatorId: 'rrsp-vs-tfsa', values: comparisonValues }] : [],
      assumptions: [
        ...PROJECTION_ASSUMPTIONS,
        messages.roomAssumption({ room: asShortMoney(annualRoom) }),
        messages.ageAssumption({ age: registeredAccountsTable.rrsp.lastAge }),
      ],
    };
  },
});
