import { createOptions, defineCalculator, type Report, type TimelineChart } from '@/calculators/model';
import { countDaysBetween, type IsoDate } from '@/engine/dates';
import { calculatePregnancyDates, type Pregnancy } from '@/engine/everyday/pregnancy';
import { DAYS_PER_WEEK } from '@/engine/periods';
import { asDate, asNumber } from '@/lib/figure';
import { dateMessages } from '@/locales/calculators/everyday/dates';
import { messages } from '@/locales/calculators/everyday/due-date';
import type { Message } from '@/locales/message';
import { reportMessages } from '@/locales/report';
import { healthTable } from '@/rates/health';

import { asDays, asWeeksAndDays } from './shared/durations';

/** How long after the due date the pregnancy is still reported as in progress. */
const MAX_OVERDUE_DAYS = 14;

export const dueDate = defineCalculator({
  id: 'due-date',
  inputs: {
    method: {
      type: 'choice',
      label: messages.method,
      control: 'picker',
      options: createOptions(['lastPeriod', 'conception', 'knownDueDate'], messages),
      default: 'lastPeriod',
    },
    lastPeriod: {
      type: 'date',
      label: messages.lastPeriodStart,
      example: { daysFromToday: -115 },
      showWhen: { method: 'lastPeriod' },
    },
    conception: {
      type: 'date',
      label: messages.conception,
      example: { daysFromToday: -101 },
      showWhen: { method: 'conception' },
    },
    knownDueDate: {
      type: 'date',
      label: messages.knownDueDate,
      example: { daysFromToday: 165 },
      showWhen: { method: 'knownDueDate' },
    },
    cycleDays: {
      type: 'integer',
      unit: 'days',
      label: messages.cycleLength,
      default: healthTable.pregnancy.assumedCycleDays,
      min: 20,
      max: 45,
      step: 1,
      showWhen: { method: 'lastPeriod' },
    },
  },
  compute(values, { today }) {
    const { method } = values;
    const pregnancy = calculatePregnancyDates(method, values[method], values.cycleDays);
    const headline = { key: 'dueDate', label: messages.dueDate, figure: asDate(pregnancy.dueDate) };
    return {
      headline,
      ...describeProgress(pregnancy, today),
      badge: null,
      sections: [
        {
          title: reportMessages.breakdown,
          lines: [
            { key: method, label: messages[method], figure: asDate(values[method], 'short') },
            {
              key: 'standardDays',
              label: messages.standardLength,
              figure: { ...asDays(pregnancy.standardDays), signed: true },
              hideWhenZero: true,
            },
            {
              key: 'cycleAdjustment',
              label: messages.cycleAdjustment,
              figure: { ...asDays(pregnancy.cycleAdjustment), signed: true },
              hideWhenZero: true,
            },
            { ...headline, role: 'total' },
          ],
        },
      ],
      links: [{ calculatorId: 'parental-leave', values: { claimDate: pregnancy.dueDate } }],
      assumptions: [messages.estimateAssumption, messages.weekCountAssumption],
      buildCharts: () => [createTimeline(pregnancy, today)],
    };
  },
});

function describeProgress(pregnancy: Pregnancy, today: IsoDate): Pick<Report, 'summary' | 'sideFigures'> {
  const { gestationStart, secondTrimesterStart, thirdTrimesterStart } = pregnancy;
  const daysToGo = countDaysBetween(today, pregnancy.dueDate);
  if (daysToGo < -MAX_OVERDUE_DAYS) return { summary: messages.pastSummary({ days: asDays(-daysToGo) }) };
  if (today < gestationStart) return { summary: messages.futureSummary({ date: asDate(gestationStart) }) };

  const trimester = [gestationStart, secondTrimesterStart, thirdTrimesterStart].filter(
    (start) => start <= today,
  ).length;
  const elapsedDays = countDaysBetween(gestationStart, today);
  return {
    summary: messages.progressSummary({ progress: asWeeksAndDays(elapsedDays) }),
    sideFigures: [
      { key: 'completedWeeks', label: dateMessages.weeks, figure: asNumber(Math.floor(elapsedDays / DAYS_PER_WEEK)) },
      { key: 'trimester', label: messages.trimester, figure: asNumber(trimester) },
      daysToGo < 0
        ? { key: 'daysOverdue', label: messages.overdue, figure: asDays(-daysToGo) }
        : { key: 'daysToGo', label: dateMessages.daysToGo, figure: asDays(daysToGo) },
    ],
  };
}

function createTimeline(pregnancy: Pregnancy, today: IsoDate): TimelineChart {
  const createEvent = (date: IsoDate, label: Message) => ({
    date,
    label,
    detail: messages.atWeeks({ weeks: asWeeksAndDays(countDaysBetween(pregnancy.gestationStart, date)) }),
  });
  return {
    type: 'timeline',
    title: messages.timeline,
    today,
    events: [
      { date: pregnancy.gestationStart, label: messages.firstTrimester },
      createEvent(pregnancy.secondTrimesterStart, messages.secondTrimester),
      createEvent(pregnancy.thirdTrimesterStart, messages.thirdTrimester),
      { ...createEvent(pregnancy.dueDate, messages.dueDate), highlighted: true },
    ],
  };
}
