import {
  createRateStep,
  defineCalculator,
  type LabelledFigure,
  type Line,
  type Link,
  type Section,
} from '@/calculators/model';
import { type Cents, getExcess, minCents, subtractCents, toCents } from '@/engine/money';
import { calculateRrspExcessTax, calculateRrspRoom, type RrspRoom } from '@/engine/registered/rrsp';
import { asDate, asMoney, asShortMoney } from '@/lib/figure';
import { messages } from '@/locales/calculators/registered/rrsp-room';
import { registeredMessages } from '@/locales/calculators/registered/shared';
import type { Message } from '@/locales/message';
import { reportMessages } from '@/locales/report';
import { registeredAccountsTable } from '@/rates/registered-accounts';

import { planInputs } from './shared/savings-plan';

const { rrsp, rrspDeadline, rrspExcess, taxYear } = registeredAccountsTable;
const CUSHION = toCents(rrspExcess.cushion);
const DEADLINE_FIGURE: LabelledFigure = {
  key: 'deadline',
  label: messages.deadline,
  figure: asDate(rrspDeadline.date, 'short'),
};

export const rrspRoom = defineCalculator({
  id: 'rrsp-room',
  inputs: {
    year: {
      type: 'choice',
      label: messages.year,
      options: rrsp.limits.map(({ year }) => ({
        value: String(year),
        label: reportMessages.verbatim({ value: year }),
      })),
      default: String(taxYear),
    },
    earnedIncome: {
      type: 'money',
      label: messages.earnedIncome({ year: taxYear - 1 }),
      variants: rrsp.limits.map(({ year }) => ({
        when: { year: String(year) },
        label: messages.earnedIncome({ year: year - 1 }),
      })),
      help: messages.earnedIncomeHelp,
      example: 80_000,
      quickValues: [50_000, 80_000, 120_000, 200_000],
      profile: 'income',
    },
    pensionAdjustment: planInputs.pensionAdjustment,
    unusedRoom: { type: 'money', label: messages.unusedRoom, help: messages.unusedRoomHelp },
    contributions: { type: 'money', label: messages.contributions, help: messages.contributionsHelp },
  },
  compute(values) {
    const { earnedIncome, pensionAdjustment, unusedRoom, contributions } = values;
    const year = Number(values.year);
    const room = calculateRrspRoom({ ...values, year });
    const excess = getExcess(contributions, room.deductionLimit);
    const roomLine: Line = {
      key: 'room',
      label: registeredMessages.roomLeft,
      figure: asMoney(subtractCents(room.deductionLimit, contributions)),
      role: 'total',
    };
    const growthLink: Link = {
      calculatorId: 'rrsp-growth',
      values: {
        employmentIncome: earnedIncome,
        room: getExcess(room.deductionLimit, contributions),
        pensionAdjustment,
      },
    };
    const taxSavingsLink: Link = {
      calculatorId: 'rrsp-tax-savings',
      values: {
        employmentIncome: earnedIncome,
        rrspRoom: room.deductionLimit,
        rrspDeduction: minCents(contributions, room.deductionLimit),
      },
    };

    return {
      headline: excess > 0 ? createExcessLine(excess) : roomLine,
      summary:
        excess > 0 ? createExcessSummary(excess) : messages.summary({ limit: asShortMoney(room.deductionLimit), year }),
      sideFigures: [
        { key: 'newRoom', label: messages.newRoom, figure: asMoney(room.newRoom) },
        ...(year === taxYear ? [DEADLINE_FIGURE] : []),
      ],
      badge: reportMessages.taxYearBadge({ year }),
      sections: [
        {
          title: reportMessages.breakdown,
          lines: [
            ...createNewRoomLines(room, earnedIncome, year),
            { key: 'unusedRoom', label: messages.unusedRoom, figure: asMoney(unusedRoom) },
            {
              key: 'deductionLimit',
              label: messages.deductionLimit,
              figure: asMoney(room.deductionLimit),
              role: 'total',
            },
            { key: 'contributions', label: messages.contributions, figure: asMoney(contributions), role: 'subtract' },
            roomLine,
          ],
        },
        ...(excess > 0 ? [createExcessSection(excess)] : []),
      ],
      links: year === taxYear ? [taxSavingsLink, growthLink] : [growthLink],
      assumptions: [
        messages.assessmentAssumption,
        ...(excess > 0 ? [messages.cushionAssumption({ cushion: asShortMoney(CUSHION) })] : []),
      ],
    };
  },
});

function createNewRoomLines(room: RrspRoom, earnedIncome: Cents, year: number): Line[] {
  const steps = [
    createRateStep(rrsp.earnedIncomeRate, earnedIncome, room.incomeShare),
    { label: messages.dollarLimit({ year }), figure: asMoney(room.dollarLimit) },
  ];
  return [
    {
      key: 'earnedRoom',
      label: messages.earnedRoom,
      figure: asMoney(room.earnedRoom),
      working: { steps, rateGroup: 'accountLimits' },
    },
    {
      key: 'pensionAdjustment',
      label: registeredMessages.pensionAdjustment,
      figure: asMoney(subtractCents(room.earnedRoom, room.newRoom)),
      role: 'subtract',
      hideWhenZero: true,
    },
  ];
}

function createExcessLine(excess: Cents): Line {
  return { key: 'excess', label: registeredMessages.excess, figure: asMoney(excess), role: 'info' };
}

function createExcessSummary(excess: Cents): Message {
  const { taxableExcess, monthlyTax } = calculateRrspExcessTax(excess);
  return taxableExcess > 0
    ? registeredMessages.excessSummary({ tax: asShortMoney(monthlyTax) })
    : messages.cushionSummary({ cushion: asShortMoney(CUSHION) });
}

function createExcessSection(excess: Cents): Section {
  const { taxableExcess, monthlyTax } = calculateRrspExcessTax(excess);
  return {
    title: registeredMessages.excess,
    lines: [
      { key: 'cushion', label: messages.cushion, figure: asMoney(CUSHION), role: 'info' },
      {
        key: 'monthlyTax',
        label: registeredMessages.monthlyTax,
        figure: asMoney(monthlyTax),
        role: 'info',
        working: { steps: [createRateStep(rrspExcess.monthlyTaxRate, taxableExcess, monthlyTax)] },
      },
    ],
  };
}
