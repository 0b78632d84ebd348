import {
  defineCalculator,
  defineInputs,
  isRejection,
  provinceInput,
  type Rejection,
  type Section,
} from '@/calculators/model';
import { createWorking } from '@/calculators/shared/derivation-working';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { joinKey } from '@/calculators/shared/return-lines';
import { addCents, divideCents, sumCents } from '@/engine/money';
import { getFullAnnualOas } from '@/engine/retirement/oas';
import { calculateOasClawback, OAS_CLAWBACK_THRESHOLD, type OasClawback } from '@/engine/retirement/oas-clawback';
import { evaluatePensionSplit, findBestPensionSplit } from '@/engine/retirement/pension-splitting';
import { asRate, asShortMoney } from '@/lib/figure';
import { householdMessages } from '@/locales/calculators/retirement/household';
import { messages } from '@/locales/calculators/retirement/oas-clawback';
import { retirementMessages } from '@/locales/calculators/retirement/shared';
import type { Message } from '@/locales/message';
import { reportMessages } from '@/locales/report';
import { oldAgeSecurityTable } from '@/rates/old-age-security';

import { createCouple, getEstimatedOas, type HouseholdValues } from './shared/household';
import {
  ageInput,
  createSpouseInputs,
  drugPlanInput,
  groupInputs,
  netIncomeInput,
  oasReceivedInput,
  otherSourceInputs,
  pensionSourceInputs,
} from './shared/household-inputs';
import { createPensionSplittingLink, createRetirementIncomeLink } from './shared/household-links';

const { recoveryTax, taxYear } = oldAgeSecurityTable;
const threshold = asShortMoney(OAS_CLAWBACK_THRESHOLD);
const rate = asRate(recoveryTax.rate);
const showWhen = { hasSpouse: true };

const personInputs = defineInputs({
  netIncome: { ...netIncomeInput, example: 40_000 },
  age: ageInput,
  oasReceived: oasReceivedInput,
});
const sourceInputs = groupInputs(
  { ...pensionSourceInputs, ...otherSourceInputs },
  { group: messages.sources, showWhen },
);

export const oasClawback = defineCalculator({
  id: 'oas-clawback',
  inputs: {
    ...personInputs,
    netIncome: {
      ...netIncomeInput,
      help: messages.netIncomeHelp({ threshold }),
      variants: [{ when: showWhen, help: messages.coupleNetIncomeHelp({ threshold }) }],
      example: 110_000,
      quickValues: [90_000, 100_000, 120_000, 150_000],
      profile: 'income',
    },
    hasSpouse: { type: 'switch', label: householdMessages.hasSpouse },
    ...createSpouseInputs(personInputs, { group: messages.spouseSources, showWhen }),
    ...sourceInputs,
    province: { ...provinceInput, group: messages.sources, showWhen },
    hasDrugPlan: { ...drugPlanInput, group: messages.sources, showWhen: { ...showWhen, province: 'QC' } },
    ...createSpouseInputs(sourceInputs, { group: messages.spouseSources, showWhen }),
  },
  compute(values) {
    const { hasSpouse } = values;
    const person = calculateOasClawback(values.netIncome, values.oasReceived ?? getFullAnnualOas(values.age));
    const spouse = calculateOasClawback(
      values.spouseNetIncome,
      values.spouseOasReceived ?? getFullAnnualOas(values.spouseAge),
    );
    const clawback = addCents(person.repayment.amount, spouse.repayment.amount);
    const splitSections = createSplitSections(values);
    if (isRejection(splitSections)) return splitSections;

    return {
      headline: createMoneyLine(householdMessages, 'clawback', clawback),
      summary: hasSpouse ? messages.coupleSummary({ rate, threshold }) : createSummary(person),
      sideFigures: [
        createMoneyLine(retirementMessages, 'perMonth', divideCents(clawback, 12)),
        createMoneyLine(messages, 'oasKept', addCents(person.oasKept, spouse.oasKept)),
      ],
      sections: hasSpouse
        ? [createPersonSection('person', person), createPersonSection('spouse', spouse), ...splitSections]
        : [{ ...createPersonSection('person', person), title: reportMessages.breakdown }],
      links: [
        ...(hasSpouse ? [createPensionSplittingLink(values)] : []),
        createRetirementIncomeLink(values, { hasSpouse, splitPension: false }),
      ],
      assumptions: [messages.incomeAssumption, messages.timingAssumption({ year: taxYear, nextYear: taxYear + 1 })],
      estimatedInputs: getEstimatedOas(values),
    };
  },
});

function createSummary({ oasReceived, repayment, oasKept, room, fullRepaymentIncome }: OasClawback): Message {
  if (oasReceived === 0) return messages.noPensionSummary;
  if (repayment.amount === 0) return messages.belowSummary({ room: asShortMoney(room) });
  return oasKept > 0
    ? messages.partialSummary({ rate, threshold })
    : messages.fullSummary({ income: asShortMoney(fullRepaymentIncome) });
}

function createPersonSection(adult: 'person' | 'spouse', result: OasClawback): Section {
  const { oasReceived, repayment, oasKept, room, fullRepaymentIncome } = result;
  const lines = [
    createMoneyLine(householdMessages, 'oasReceived', oasReceived),
    createMoneyLine(householdMessages, 'clawback', repayment.amount, {
      role: 'subtract',
      working: createWorking(repayment, 'oldAgeSecurity'),
    }),
    createMoneyLine(messages, 'oasKept', oasKept, { role: 'total' }),
  ];
  if (oasReceived > 0) {
    lines.push(
      createMoneyLine(householdMessages, 'clawbackRoom', room, { role: 'info', hideWhenZero: true }),
      createMoneyLine(messages, 'fullRepaymentIncome', fullRepaymentIncome, { role: 'info' }),
    );
  }
  return { title: householdMessages[adult], lines: lines.map((line) => ({ ...line, key: joinKey(adult, line.key) })) };
}

function createSplitSections(values: HouseholdValues): Section[] | Rejection {
  if (sumCents([values.pensionIncome, values.rrifIncome, values.spousePensionIncome, values.spouseRrifIncome]) === 0)
    return [];
  const couple = createCouple(values);
  if (isRejection(couple)) return couple;

  const { after, saving } = evaluatePensionSplit(couple, findBestPensionSplit(couple));
  const lines = [
    {
      ...createMoneyLine(householdMessages, 'clawback', after.household.oasRepayment, { role: 'info' }),
      key: 'clawbackAfterSplit',
    },
    createMoneyLine(householdMessages, 'splitSaving', saving, { role: 'info', note: messages.splitSavingNote }),
  ];
  return [{ title: messages.withBestSplit, lines }];
}
