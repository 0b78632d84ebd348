import { defineCalculator, type Notice, provinceInput } from '@/calculators/model';
import {
  annualReturnInput,
  createGrowthChart,
  createGrowthLines,
  createGrowthTable,
  createTodaysDollarsLine,
  inflationInput,
} from '@/calculators/shared/growth-report';
import { IN_QUEBEC } from '@/calculators/shared/province-conditions';
import { toCents } from '@/engine/money';
import {
  getExcludedContributions,
  getPlannedAnnualContribution,
  projectAccount,
} from '@/engine/registered/account-growth';
import { calculateRespYears, type RespPlan } from '@/engine/registered/resp';
import { asMoney, asShortMoney } from '@/lib/figure';
import { growthMessages } from '@/locales/calculators/growth';
import { messages } from '@/locales/calculators/registered/resp';
import { registeredMessages } from '@/locales/calculators/registered/shared';
import { reportMessages } from '@/locales/report';
import { registeredAccountsTable } from '@/rates/registered-accounts';

import { createGrantNotices, createGrantSection, createUnusedRoomInput, validateUnusedRoom } from './resp-grants';
import { CONTRIBUTION_DISPLAY, createProjectionFigures, PROJECTION_ASSUMPTIONS } from './shared/projection-report';
import { createSavingsPlan, planInputs } from './shared/savings-plan';

const {
  resp: { lifetimeLimit },
  cesg,
  additionalCesg,
  qesi,
  taxYear,
} = registeredAccountsTable;
const ADDITIONAL_GRANT_INCOME_LIMIT = toCents(Math.max(...additionalCesg.tiers.map(({ upTo }) => upTo ?? 0)));
const LIMIT_NOTICE: Notice = {
  tone: 'warning',
  message: messages.limitNotice({ limit: asShortMoney(toCents(lifetimeLimit)) }),
};
const group = messages.earlierYears;

export const resp = defineCalculator({
  id: 'resp',
  inputs: {
    contribution: { ...planInputs.contribution, example: 2500, quickValues: [100, 500, 1000, 2500, 5000] },
    frequency: { ...planInputs.frequency, default: 'yearly' },
    childAge: { type: 'integer', label: messages.childAge, max: cesg.lastAge, default: 0, step: 1 },
    province: provinceInput,
    familyIncome: {
      type: 'money',
      label: messages.familyIncome,
      help: messages.familyIncomeHelp({ limit: asShortMoney(ADDITIONAL_GRANT_INCOME_LIMIT) }),
      nullable: true,
      profile: 'familyIncome',
    },
    annualReturn: annualReturnInput,
    inflation: inflationInput,
    balance: { ...planInputs.balance, group },
    pastContributions: { type: 'money', label: registeredMessages.pastContributions, max: lifetimeLimit, group },
    pastContributionYears: {
      type: 'integer',
      label: messages.pastContributionYears({ amount: asShortMoney(toCents(cesg.lateStart.minPerYear)) }),
      max: cesg.lateStart.age,
      showWhen: {
        pastContributions: {
          atLeast: toCents(cesg.lateStart.minPerYear),
          atMost: toCents(cesg.lateStart.minTotal) - 1,
        },
      },
      group,
    },
    cesgReceived: { type: 'money', label: messages.cesgReceived, max: cesg.lifetimeMax, group },
    cesgUnusedRoom: createUnusedRoomInput('cesg'),
    qesiReceived: {
      type: 'money',
      label: messages.qesiReceived,
      max: qesi.lifetimeMax,
      showWhen: IN_QUEBEC,
      group,
    },
    qesiUnusedRoom: { ...createUnusedRoomInput('qesi'), showWhen: IN_QUEBEC },
  },
  compute(values) {
    const savingsPlan = createSavingsPlan(values);
    const respPlan: RespPlan = {
      ...values,
      plannedAnnualContribution: getPlannedAnnualContribution(savingsPlan),
      cesg: { received: values.cesgReceived, unusedRoom: values.cesgUnusedRoom },
      qesi: values.province === 'QC' ? { received: values.qesiReceived, unusedRoom: values.qesiUnusedRoom } : null,
    };
    const rejection = validateUnusedRoom('cesg', respPlan) ?? validateUnusedRoom('qesi', respPlan);
    if (rejection) return rejection;

    const years = calculateRespYears(respPlan);
    const projection = projectAccount(savingsPlan, years.accountYears);
    const { closingBalance, grants } = projection;

    return {
      headline: { key: 'finalBalance', label: messages.headline, figure: asMoney(closingBalance) },
      summary: messages.summary({ age: cesg.lastAge, grants: asShortMoney(grants) }),
      sideFigures: [
        ...createProjectionFigures(projection),
        { key: 'totalGrants', label: growthMessages.grants, figure: asMoney(grants, { decimals: 0 }) },
      ],
      notices: [
        ...(getExcludedContributions(savingsPlan, projection) > 0 ? [LIMIT_NOTICE] : []),
        ...createGrantNotices(respPlan, years),
      ],
      sections: [
        {
          title: reportMessages.breakdown,
          lines: [
            ...createGrowthLines(projection, CONTRIBUTION_DISPLAY),
            createTodaysDollarsLine(closingBalance, values.inflation, projection.years.length),
          ],
        },
        createGrantSection(respPlan, years, grants),
      ],
      assumptions: [
        ...PROJECTION_ASSUMPTIONS,
        messages.grantAssumption({ year: taxYear }),
        ...(respPlan.qesi && values.familyIncome !== null ? [messages.qesiLimitsAssumption] : []),
        messages.otherGrantsAssumption,
      ],
      buildCharts: () => [createGrowthChart(projection)],
      // A row is labelled with the age reached in its year, and the first year is that of childAge.
      buildTables: () => [
        createGrowthTable(projection, { startAge: values.childAge - 1, depositsLabel: messages.depositsWithGrants }),
      ],
    };
  },
});
