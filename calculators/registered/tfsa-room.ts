import { createRateStep, defineCalculator, type Line, type Table } from '@/calculators/model';
import { getCalendarYear } from '@/engine/dates';
import { floorAtZero, sumCents } from '@/engine/money';
import { calculateTfsaRoom, LATEST_TFSA_LIMIT, type TfsaRoom } from '@/engine/registered/tfsa';
import { asCalendarYear, asMoney, asShortMoney } from '@/lib/figure';
import { registeredMessages } from '@/locales/calculators/registered/shared';
import { messages } from '@/locales/calculators/registered/tfsa-room';
import type { Message } from '@/locales/message';
import { reportMessages } from '@/locales/report';
import { registeredAccountsTable } from '@/rates/registered-accounts';

const { tfsa } = registeredAccountsTable;
const yearInput = { type: 'integer', unit: 'calendarYear', min: 1900, max: LATEST_TFSA_LIMIT.year } as const;

export const tfsaRoom = defineCalculator({
  id: 'tfsa-room',
  inputs: {
    birthYear: { ...yearInput, label: messages.birthYear, example: 1990, profile: 'birthYear' },
    contributions: { type: 'money', label: messages.contributions, help: messages.contributionsHelp },
    pastWithdrawals: { type: 'money', label: messages.pastWithdrawals },
    currentWithdrawals: { type: 'money', label: messages.currentWithdrawals },
    firstResidentYear: {
      ...yearInput,
      label: messages.firstResidentYear,
      help: messages.firstResidentYearHelp({ age: tfsa.firstAge }),
      nullable: true,
    },
  },
  compute(values, { today }) {
    const year = Math.min(getCalendarYear(today), LATEST_TFSA_LIMIT.year);
    const result = calculateTfsaRoom({ ...values, year });
    const roomLine: Line = {
      key: 'room',
      label: registeredMessages.roomLeft,
      figure: asMoney(result.room),
      role: 'total',
    };

    return {
      headline:
        result.excess > 0
          ? { key: 'excess', label: registeredMessages.excess, figure: asMoney(result.excess) }
          : roomLine,
      summary: createSummary(result),
      badge: messages.badge({ year }),
      notices:
        year < getCalendarYear(today) ? [{ tone: 'warning', message: messages.uncoveredYearsNotice({ year }) }] : [],
      sections: [
        {
          title: reportMessages.breakdown,
          lines: [
            { key: 'totalLimits', label: messages.totalLimits, figure: asMoney(result.totalLimits) },
            { key: 'pastWithdrawals', label: messages.pastWithdrawals, figure: asMoney(values.pastWithdrawals) },
            {
              key: 'contributions',
              label: messages.contributions,
              figure: asMoney(values.contributions),
              role: 'subtract',
            },
            roomLine,
            {
              key: 'currentWithdrawals',
              label: messages.currentWithdrawals,
              note: messages.currentWithdrawalsNote,
              figure: asMoney(values.currentWithdrawals),
              role: 'info',
              hideWhenZero: true,
            },
            {
              key: 'monthlyTax',
              label: registeredMessages.monthlyTax,
              figure: asMoney(result.monthlyTax),
              role: 'info',
              hideWhenZero: true,
              working: { steps: [createRateStep(tfsa.excessMonthlyTaxRate, result.excess, result.monthlyTax)] },
            },
          ],
        },
      ],
      links: [{ calculatorId: 'tfsa-growth', values: { room: floorAtZero(result.room) } }],
      assumptions: [messages.residenceAssumption],
      buildTables: () => (result.limits.length > 0 ? [createLimitsTable(result)] : []),
    };
  },
});

function createSummary({ excess, monthlyTax, limits, firstYear }: TfsaRoom): Message {
  if (excess > 0) return registeredMessages.excessSummary({ tax: asShortMoney(monthlyTax) });
  const [firstLimit] = limits;
  return firstLimit ? messages.summary({ year: firstLimit.year }) : messages.noRoomSummary({ year: firstYear });
}

function createLimitsTable({ limits }: TfsaRoom): Table {
  const amounts = limits.map(({ amount }) => amount);
  return {
    title: messages.limitsByYear,
    headings: [reportMessages.year, messages.limit, reportMessages.total],
    rows: limits.map(({ year, amount }, index) => ({
      label: asCalendarYear(year),
      cells: [asShortMoney(amount), asShortMoney(sumCents(amounts.slice(0, index + 1)))],
    })),
  };
}
