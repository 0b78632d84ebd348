import {
  defineCalculator,
  defineInputs,
  type InputValues,
  isRejection,
  provinceInput,
  type Section,
} from '@/calculators/model';
import { createWorking } from '@/calculators/shared/derivation-working';
import { prefixKeys } from '@/calculators/shared/line-keys';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { addCents, divideCents, minCents, sumCents, ZERO_CENTS } from '@/engine/money';
import { MONTHS_PER_YEAR } from '@/engine/periods';
import { getFullAnnualOas } from '@/engine/retirement/oas';
import { calculateOasClawback, OAS_CLAWBACK_THRESHOLD, type OasClawback } from '@/engine/retirement/oas-clawback';
import {
  type Couple,
  evaluatePensionSplit,
  findBestPensionSplit,
  type PensionSplit,
} from '@/engine/retirement/pension-splitting';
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
    const couple = hasPensionIncome(values) ? createCouple(values) : null;
    if (couple && isRejection(couple)) return couple;
    const split = couple && evaluatePensionSplit(couple, findBestPensionSplit(couple));
    const linkValues = { ...values, ...(couple && getItemizedIncomeValues(couple)) };

    return {
      headline: createMoneyLine(householdMessages, 'clawback', clawback),
      summary: hasSpouse ? createCoupleSummary([person, spouse], split) : createSummary(person),
      sideFigures: [
        createMoneyLine(retirementMessages, 'perMonth', divideCents(clawback, MONTHS_PER_YEAR)),
        createMoneyLine(messages, 'oasKept', addCents(person.oasKept, spouse.oasKept)),
      ],
      sections: hasSpouse
        ? [
            createPersonSection('person', person),
            createPersonSection('spouse', spouse),
            ...(split ? [createSplitSection(split)] : []),
          ]
        : [{ ...createPersonSection('person', person), title: reportMessages.breakdown }],
      links: [
        ...(hasSpouse ? [createPensionSplittingLink(linkValues)] : []),
        createRetirementIncomeLink(linkValues, { hasSpouse, splitPension: false }),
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

function createCoupleSummary(results: readonly OasClawback[], split: PensionSplit | null): Message {
  const [pensioner, ...otherPensioners] = results.filter(({ oasReceived }) => oasReceived > 0);
  if (!pensioner) return messages.noPensionSummary;
  if (results.every(({ repayment }) => repayment.amount === 0)) {
    const room = minCents(pensioner.room, ...otherPensioners.map((result) => result.room));
    return messages.coupleBelowSummary({ room: asShortMoney(room) });
  }
  return split && split.change.oasRepayment < 0
    ? messages.splitSummary({
        amount: asShortMoney(split.after.household.oasRepayment),
        saving: asShortMoney(split.saving),
      })
    : messages.coupleSummary({ rate, threshold });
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
  return { title: householdMessages[adult], lines: prefixKeys(adult, lines) };
}

function hasPensionIncome(values: HouseholdValues): boolean {
  return sumCents([values.pensionIncome, values.rrifIncome, values.spousePensionIncome, values.spouseRrifIncome]) > 0;
}

/** Replaces each net income with its unexplained part, so that editing a source on the next screen moves the total. */
function getItemizedIncomeValues({ person, spouse }: Couple): InputValues {
  return {
    netIncome: ZERO_CENTS,
    otherIncome: person.otherIncome ?? ZERO_CENTS,
    spouseNetIncome: ZERO_CENTS,
    spouseOtherIncome: spouse.otherIncome ?? ZERO_CENTS,
  };
}

function createSplitSection({ after, saving }: PensionSplit): Section {
  const lines = [
    {
      ...createMoneyLine(householdMessages, 'clawback', after.household.oasRepayment, { role: 'info' }),
      key: 'clawbackAfterSplit',
    },
    createMoneyLine(householdMessages, 'splitSaving', saving, { role: 'info', note: messages.splitSavingNote }),
  ];
  return { title: messages.withBestSplit, lines };
}
