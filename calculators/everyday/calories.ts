import {
  createOptions,
  defineCalculator,
  isRejection,
  type Line,
  type Notice,
  rejectInput,
  type WorkingStep,
} from '@/calculators/model';
import { type Body, calculateCalorieNeeds, calculateCalorieTarget } from '@/engine/everyday/health';
import { convertUnits } from '@/engine/everyday/units';
import { asDuration, asNumber, type NumericFigure } from '@/lib/figure';
import { activityDescriptions, messages } from '@/locales/calculators/everyday/calories';
import { everydayMessages } from '@/locales/calculators/everyday/shared';
import type { Message } from '@/locales/message';
import { reportMessages } from '@/locales/report';
import { healthTable } from '@/rates/health';

import { bodyInputs, getBodyLinkValues, readBody, sexInput } from './shared/body';
import { asMeasure } from './shared/figures';
import { createStep, createWorkedLine } from './shared/working';

const { perKg, perCm, perYearOfAge, minStudiedAge, maxStudiedAge } = healthTable.calories;

const ACTIVITY_LEVELS = ['sedentary', 'light', 'moderate', 'veryActive', 'extraActive'] as const;
const POUNDS_PER_WEEK = { gentle: 0.5, steady: 1 };
const GOAL_SIGNS = { lose: -1, maintain: 0, gain: 1 };

export const calories = defineCalculator({
  id: 'calories',
  inputs: {
    ...bodyInputs,
    sex: sexInput,
    age: {
      type: 'integer',
      unit: 'years',
      label: reportMessages.age,
      example: 35,
      min: minStudiedAge,
      max: 110,
      profile: 'age',
    },
    activity: {
      type: 'choice',
      label: messages.activity,
      control: 'tiles',
      options: ACTIVITY_LEVELS.map((value) => ({
        value,
        label: messages[value],
        description: activityDescriptions[value],
      })),
      default: 'light',
    },
    goal: {
      type: 'choice',
      label: messages.goal,
      options: createOptions(['lose', 'maintain', 'gain'], messages),
      default: 'maintain',
    },
    pace: {
      type: 'choice',
      label: messages.pace,
      options: [createPaceOption('gentle'), createPaceOption('steady')],
      default: 'steady',
      showWhen: { goal: ['lose', 'gain'] },
    },
  },
  compute(values) {
    const body = readBody(values);
    if (isRejection(body)) return body;

    const { sex, age, activity } = values;
    const profile = { ...body, sex, age, activity };
    const needs = calculateCalorieNeeds(profile);
    if (needs.resting <= 0) return rejectInput('age', messages.outsideEquation);

    const goal = calculateCalorieTarget(profile, GOAL_SIGNS[values.goal] * POUNDS_PER_WEEK[values.pace]);
    const daily = asCalories(needs.daily);
    const adjustment = goal.target - daily.value;
    const restingLine: Line = {
      key: 'resting',
      label: messages.resting,
      figure: asCalories(needs.resting),
      working: { steps: listRestingSteps(body, age, needs.terms) },
    };
    const dailyLine = createWorkedLine({ key: 'daily', label: messages.daily, figure: daily }, [
      asNumber(needs.resting),
      '×',
      asNumber(needs.activityFactor, { maxDecimals: 3 }),
    ]);
    const targetLine: Line = { key: 'target', label: messages.target, figure: asCalories(goal.target), role: 'total' };

    const notices: Notice[] = [];
    if (goal.isDeficitRefused) notices.push({ tone: 'warning', message: messages.underweightNotice });
    if (goal.isRaisedToMinimum)
      notices.push({ tone: 'warning', message: messages.minimumNotice({ minimum: targetLine.figure }) });
    if (age > maxStudiedAge) notices.push({ tone: 'info', message: messages.ageNotice({ maxStudiedAge }) });

    return {
      headline: targetLine,
      summary: describeTarget(daily, adjustment),
      badge: null,
      sideFigures: [restingLine, dailyLine],
      notices,
      sections: [
        {
          title: reportMessages.breakdown,
          lines: [
            restingLine,
            dailyLine,
            {
              key: 'adjustment',
              label: messages.adjustment,
              figure: { ...asCalories(adjustment), signed: true },
              hideWhenZero: true,
            },
            targetLine,
          ],
        },
      ],
      links: [{ calculatorId: 'bmi', values: { ...getBodyLinkValues(values), sex } }],
      assumptions: [
        messages.scopeAssumption,
        messages.paceAssumption,
        everydayMessages.source({ source: messages.equationSource }),
      ],
      buildCharts: () => [
        {
          type: 'bars',
          title: messages.byActivity,
          bars: ACTIVITY_LEVELS.map((level) => ({
            label: messages[level],
            figure: asCalories(calculateCalorieNeeds({ ...profile, activity: level }).daily),
            highlighted: level === activity,
          })),
        },
      ],
    };
  },
});

function asCalories(kilocalories: number): NumericFigure {
  return asMeasure(Math.round(kilocalories), 'kilocalorie');
}

function describeTarget(daily: NumericFigure, adjustment: number): Message {
  if (adjustment === 0) return messages.summary({ daily });
  const summarize = adjustment < 0 ? messages.deficitSummary : messages.surplusSummary;
  return summarize({ daily, difference: asCalories(Math.abs(adjustment)) });
}

function createPaceOption<Pace extends keyof typeof POUNDS_PER_WEEK>(value: Pace) {
  const pounds = POUNDS_PER_WEEK[value];
  const kilograms = convertUnits(pounds, 'pound', 'kilogram').value;
  return {
    value,
    label: messages.paceOption({ pounds: asMeasure(pounds, 'pound'), kilograms: asMeasure(kilograms, 'kilogram') }),
  };
}

function listRestingSteps(
  body: Body,
  age: number,
  terms: ReturnType<typeof calculateCalorieNeeds>['terms'],
): WorkingStep[] {
  return [
    createStep([asNumber(perKg), '×', asMeasure(body.weightKg, 'kilogram', 3)], asNumber(terms.weight)),
    createStep([asNumber(perCm), '×', asMeasure(body.heightCm, 'centimetre')], asNumber(terms.height)),
    createStep([asNumber(perYearOfAge), '×', asDuration(age, 'years')], asNumber(terms.age)),
    { label: messages.sexConstant, figure: asNumber(terms.sex) },
  ];
}
