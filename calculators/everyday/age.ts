import { defineCalculator, rejectInput, type TimelineChart } from '@/calculators/model';
import { countDaysBetween, getCalendarYear, type IsoDate } from '@/engine/dates';
import { addCalendarYears, getCalendarSpan } from '@/engine/everyday/calendar-span';
import { MONTHS_PER_YEAR } from '@/engine/periods';
import { asDate, asDuration } from '@/lib/figure';
import { messages } from '@/locales/calculators/everyday/age';
import { dateMessages } from '@/locales/calculators/everyday/dates';
import type { Message } from '@/locales/message';
import { reportMessages } from '@/locales/report';
import { oldAgeSecurityTable } from '@/rates/old-age-security';
import { publicPensionsTable } from '@/rates/public-pensions';
import { registeredAccountsTable } from '@/rates/registered-accounts';

import { asCalendarSpan, asDays, asWeeksAndDays } from './shared/durations';

export const age = defineCalculator({
  id: 'age',
  inputs: {
    birthDate: { type: 'date', label: messages.birthDate, example: '1990-06-15' },
    onDate: { type: 'date', label: messages.onDate, help: messages.onDateHelp },
  },
  compute({ birthDate, onDate }, { today }) {
    const date = onDate ?? today;
    if (birthDate > date) return rejectInput('birthDate', messages.bornLater({ date: asDate(date) }));

    const span = getCalendarSpan(birthDate, date);
    const years = Math.floor(span.months / MONTHS_PER_YEAR);
    const dayCount = countDaysBetween(birthDate, date);
    const nextBirthday = addCalendarYears(birthDate, years + 1);
    const exactAge = asCalendarSpan(span);
    const isBirthdayToday = years > 0 && addCalendarYears(birthDate, years) === today;

    return {
      headline: { key: 'age', label: reportMessages.age, figure: years > 0 ? asDuration(years, 'years') : exactAge },
      summary: messages.summary({ exactAge, date: asDate(date) }),
      badge: null,
      sideFigures: [
        { key: 'nextBirthday', label: messages.nextBirthday, figure: asDate(nextBirthday, 'short') },
        { key: 'daysToBirthday', label: dateMessages.daysToGo, figure: asDays(countDaysBetween(date, nextBirthday)) },
      ],
      notices: isBirthdayToday ? [{ tone: 'success', message: messages.happyBirthday }] : [],
      sections: [
        {
          title: dateMessages.otherUnits,
          lines: [
            { key: 'exactAge', label: messages.exactAge, figure: exactAge },
            { key: 'months', label: dateMessages.inMonths, figure: asDuration(span.months, 'months') },
            { key: 'weeks', label: dateMessages.inWeeks, figure: asWeeksAndDays(dayCount) },
            { key: 'days', label: dateMessages.inDays, figure: asDays(dayCount) },
          ],
        },
      ],
      links: [{ calculatorId: 'tfsa-room', values: { birthYear: getCalendarYear(birthDate) } }],
      assumptions: [
        messages.eligibilityAssumption,
        ...(birthDate.endsWith('-02-29') ? [messages.leapDayAssumption] : []),
      ],
      buildCharts: () => [createMilestoneTimeline(birthDate, today)],
    };
  },
});

function describeTfsaMilestone(birthDate: IsoDate): Message {
  const { firstAge, limits } = registeredAccountsTable.tfsa;
  const launchYear = Math.min(...limits.map(({ year }) => year));
  const precedesLaunch = getCalendarYear(birthDate) + firstAge < launchYear;
  return precedesLaunch ? messages.tfsaLaunchMilestone({ year: launchYear }) : messages.tfsaMilestone;
}

function createMilestoneTimeline(birthDate: IsoDate, today: IsoDate): TimelineChart {
  const { tfsa, rrsp } = registeredAccountsTable;
  const milestones = [
    { years: tfsa.firstAge, detail: describeTfsaMilestone(birthDate) },
    { years: publicPensionsTable.cppTiming.earliestAge, detail: messages.earlyPensionMilestone },
    { years: oldAgeSecurityTable.pensionRules.firstAge, detail: messages.oasMilestone },
    { years: rrsp.lastAge, detail: messages.rrspMilestone({ year: getCalendarYear(birthDate) + rrsp.lastAge }) },
  ];
  return {
    type: 'timeline',
    title: messages.milestones,
    today,
    events: [
      { date: birthDate, label: messages.birth },
      ...milestones.map(({ years, detail }) => ({
        date: addCalendarYears(birthDate, years),
        label: messages.turning({ years }),
        detail,
      })),
    ],
  };
}
