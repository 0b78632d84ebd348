import { defineCalculator, type LineChart, provinceInput, rejectInput, type Table } from '@/calculators/model';
import { type Cents, subtractCents } from '@/engine/money';
import { listIntegers } from '@/engine/numbers';
import { MONTHS_PER_YEAR } from '@/engine/periods';
import {
  adjustForStartAge,
  calculateCumulativeValue,
  createStatedEntitlement,
  findBreakEvenAge,
  getPensionPlanId,
  listStartAges,
  type TimedPension,
} from '@/engine/retirement/pension-timing';
import { asMoney, asNumber, asRate, asText, asYearsAndMonths } from '@/lib/figure';
import { returnMessages } from '@/locales/calculators/annual-return';
import { messages } from '@/locales/calculators/retirement/cpp-start-age';
import { retirementMessages } from '@/locales/calculators/retirement/shared';
import type { Message } from '@/locales/message';
import { reportMessages } from '@/locales/report';
import { publicPensionsTable } from '@/rates/public-pensions';

import { pensionInputs, validateStartAge } from './shared/pension-plan';

const { earliestAge, normalAge } = publicPensionsTable.cppTiming;

interface StartOption extends TimedPension {
  lifetimeValue: Cents;
}

export const cppStartAge = defineCalculator({
  id: 'cpp-start-age',
  inputs: {
    monthlyAt65: pensionInputs.monthlyAt65,
    earlierAge: { ...pensionInputs.startAge, label: messages.earlierAge, default: earliestAge },
    laterAge: { ...pensionInputs.startAge, label: messages.laterAge },
    lifespan: pensionInputs.lifespan,
    realReturn: { type: 'percent', label: messages.realReturn, help: messages.realReturnHelp, default: 0 },
    province: provinceInput,
  },
  compute({ monthlyAt65, earlierAge, laterAge, lifespan, realReturn, province }) {
    const plan = getPensionPlanId(province);
    const rejection = validateStartAge('earlierAge', earlierAge, plan) ?? validateStartAge('laterAge', laterAge, plan);
    if (rejection) return rejection;
    if (laterAge <= earlierAge) return rejectInput('laterAge', retirementMessages.ageTooLow({ age: earlierAge }));

    const createOption = (startAge: number): StartOption => {
      const pension = adjustForStartAge(createStatedEntitlement(plan, monthlyAt65), startAge);
      return { ...pension, lifetimeValue: calculateCumulativeValue(pension, lifespan * MONTHS_PER_YEAR, realReturn) };
    };
    const earlier = createOption(earlierAge);
    const later = createOption(laterAge);
    const [winner, loser] = later.lifetimeValue > earlier.lifetimeValue ? [later, earlier] : [earlier, later];
    const options = listStartAges(plan).map(createOption);
    const best = options.reduce((bestOption, option) =>
      option.lifetimeValue > bestOption.lifetimeValue ? option : bestOption,
    );
    const breakEvenAge = findBreakEvenAge(earlier, later, realReturn);

    return {
      headline: {
        key: 'breakEvenAge',
        label: messages.breakEvenAge,
        figure: breakEvenAge === null ? asText('never', messages.never) : asYearsAndMonths(breakEvenAge),
      },
      summary: messages.summary({
        lifespan,
        plan: returnMessages[plan],
        age: winner.startAge,
        amount: asMoney(subtractCents(winner.lifetimeValue, loser.lifetimeValue), { decimals: 0 }),
      }),
      sideFigures: [
        { key: 'earlierMonthly', label: messages.atAge({ age: earlierAge }), figure: asMoney(earlier.monthly) },
        { key: 'laterMonthly', label: messages.atAge({ age: laterAge }), figure: asMoney(later.monthly) },
        { key: 'bestAge', label: messages.bestAge, figure: asNumber(best.startAge) },
      ],
      badge: null,
      sections: [
        {
          title: messages.totalBy({ age: lifespan }),
          lines: [
            { key: 'laterTotal', label: getStartLabel(later), figure: asMoney(later.lifetimeValue) },
            {
              key: 'earlierTotal',
              label: getStartLabel(earlier),
              figure: asMoney(earlier.lifetimeValue),
              role: 'subtract',
            },
            {
              key: 'gain',
              label: messages.gain,
              figure: asMoney(subtractCents(later.lifetimeValue, earlier.lifetimeValue)),
              role: 'total',
            },
          ],
          note: realReturn > 0 ? messages.discountNote({ age: earliestAge, rate: asRate(realReturn) }) : undefined,
        },
      ],
      assumptions: [retirementMessages.indexedAssumption, messages.scopeAssumption({ age: normalAge })],
      buildCharts: () => [createCumulativeChart([earlier, later], lifespan, realReturn)],
      buildTables: () => [createOptionsTable(options, best, lifespan)],
    };
  },
});

function getStartLabel({ startAge }: TimedPension): Message {
  return retirementMessages.startAt({ age: startAge });
}

function createCumulativeChart(pensions: readonly TimedPension[], lifespan: number, realRate: number): LineChart {
  const ages = listIntegers(earliestAge, lifespan);
  return {
    type: 'line',
    title: messages.totalReceived,
    xAxis: { unit: 'number', label: reportMessages.age },
    yUnit: 'money',
    xValues: ages,
    series: pensions.map((pension) => ({
      label: getStartLabel(pension),
      values: ages.map((age) => calculateCumulativeValue(pension, age * MONTHS_PER_YEAR, realRate)),
    })),
  };
}

function createOptionsTable(options: readonly StartOption[], best: StartOption, lifespan: number): Table {
  return {
    title: messages.everyAge,
    headings: [reportMessages.age, retirementMessages.perMonth, messages.totalBy({ age: lifespan })],
    rows: options.map((option) => ({
      label: asNumber(option.startAge),
      cells: [asMoney(option.monthly), asMoney(option.lifetimeValue, { decimals: 0 })],
      highlighted: option === best,
    })),
  };
}
