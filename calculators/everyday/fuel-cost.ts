import { type BarChart, createOptions, defineCalculator, type Line, type Link } from '@/calculators/model';
import { insertMarkerValue } from '@/calculators/shared/chart-values';
import { calculateDrivingEnergy, type DrivingEnergy } from '@/engine/everyday/energy';
import { addCents, type Cents, divideCents, multiplyCents } from '@/engine/money';
import { MONTHS_PER_YEAR, WEEKS_PER_YEAR } from '@/engine/periods';
import { asMoney, asNumber } from '@/lib/figure';
import { energyMessages } from '@/locales/calculators/everyday/energy';
import { messages } from '@/locales/calculators/everyday/fuel-cost';
import { everydayMessages } from '@/locales/calculators/everyday/shared';
import { unitSymbols } from '@/locales/calculators/everyday/units';
import type { Message } from '@/locales/message';
import { reportMessages } from '@/locales/report';

import { consumptionInput, daysPerWeekInput, fuelPriceInput } from './shared/energy-inputs';
import { createDrivingCostLine, createEmissionLine } from './shared/energy-lines';
import { asMeasure } from './shared/figures';
import { createShareFigure, createSplitSections, peopleInput } from './shared/split';
import { createWorkedLine } from './shared/working';

export const fuelCost = defineCalculator({
  id: 'fuel-cost',
  inputs: {
    mode: {
      type: 'choice',
      label: messages.mode,
      options: createOptions(['trip', 'commute'], messages),
      default: 'trip',
    },
    distance: {
      type: 'decimal',
      label: messages.distance,
      suffix: unitSymbols.kilometre,
      example: 40,
      max: 20_000,
      quickValues: [10, 25, 50, 250, 500],
    },
    roundTrip: { type: 'switch', label: messages.roundTrip, default: true },
    daysPerWeek: { ...daysPerWeekInput, default: 5, showWhen: { mode: 'commute' } },
    weeksPerYear: {
      type: 'integer',
      label: messages.weeksPerYear,
      default: 48,
      min: 1,
      max: WEEKS_PER_YEAR,
      step: 1,
      showWhen: { mode: 'commute' },
    },
    consumption: consumptionInput,
    fuelPrice: fuelPriceInput,
    people: peopleInput,
    extras: {
      type: 'money',
      label: messages.extras,
      variants: [{ when: { mode: 'commute' }, label: messages.dailyExtras }],
      max: 100_000,
      group: reportMessages.moreOptions,
    },
    fuel: {
      type: 'choice',
      label: messages.fuel,
      options: createOptions(['gasoline', 'diesel'], energyMessages),
      default: 'gasoline',
      group: reportMessages.moreOptions,
    },
  },
  compute(values) {
    const { distance, consumption, fuelPrice, people, fuel } = values;
    const isCommute = values.mode === 'commute';
    const tripCount = isCommute ? values.daysPerWeek * values.weeksPerYear : 1;
    const legCount = tripCount * (values.roundTrip ? 2 : 1);
    const energy = calculateDrivingEnergy(distance * legCount, consumption, fuelPrice);
    const extras = multiplyCents(values.extras, tripCount);
    const total = addCents(energy.cost, extras);

    const distanceLine = createWorkedLine(
      { key: 'totalDistance', label: messages.totalDistance, figure: asMeasure(energy.distance, 'kilometre') },
      [asNumber(legCount), '×', asMeasure(distance, 'kilometre')],
    );
    const totalLine: Line = {
      key: 'total',
      label: isCommute ? messages.yearlyCost : messages.tripCost,
      figure: asMoney(total),
      role: 'total',
    };
    const litres = { key: 'litres', label: messages.fuel, figure: asMeasure(energy.quantity, 'litre', 1) };
    const emissionLine = createEmissionLine(messages.emissions, energy.quantity, fuel);
    const monthlyLine = createAverageLine('monthlyCost', everydayMessages.perMonth, total, MONTHS_PER_YEAR);
    const share = { ...createShareFigure(total, people), ...(isCommute && { label: messages.yearlyShare }) };
    const summarize = isCommute ? messages.commuteSummary : messages.tripSummary;

    return {
      headline: people > 1 ? share : totalLine,
      summary: summarize({ distance: distanceLine.figure, total: totalLine.figure }),
      badge: null,
      sideFigures: [
        isCommute
          ? monthlyLine
          : {
              key: 'costPer100Km',
              label: messages.per100Km,
              figure: asMoney(calculateDrivingEnergy(100, consumption, fuelPrice).cost),
            },
        litres,
        emissionLine,
      ],
      sections: [
        {
          title: reportMessages.breakdown,
          lines: [
            distanceLine,
            createDrivingCostLine('fuelCost', messages.fuel, energy, 'fuel'),
            createWorkedLine({ key: 'extras', label: messages.extras, figure: asMoney(extras), hideWhenZero: true }, [
              asNumber(tripCount),
              '×',
              asMoney(values.extras),
            ]),
            totalLine,
            ...(isCommute
              ? [monthlyLine, createAverageLine('dailyCost', everydayMessages.perDay, total, tripCount)]
              : []),
            emissionLine,
          ],
        },
        ...createSplitSections(total, people),
      ],
      links: listLinks(energy, isCommute),
      assumptions: [messages.runningCostAssumption, energyMessages.tailpipeAssumption],
      buildCharts: () => [createConsumptionChart(energy)],
    };
  },
});

function listLinks(energy: DrivingEnergy, isYearly: boolean): Link[] {
  const { distance, consumptionPer100Km: consumption, centsPerUnit: fuelPrice } = energy;
  return [
    {
      calculatorId: 'ev-savings',
      values: { consumption, fuelPrice, ...(isYearly && { yearlyDistance: Math.round(distance) }) },
    },
    { calculatorId: 'fuel-economy', values: { amount: consumption, from: 'litresPer100Km', to: 'usMpg' } },
  ];
}

function createAverageLine(key: string, label: Message, total: Cents, periodCount: number): Line {
  const figure = asMoney(divideCents(total, periodCount));
  return createWorkedLine({ key, label, figure, role: 'info' }, [asMoney(total), '÷', asNumber(periodCount)]);
}

function createConsumptionChart({ distance, consumptionPer100Km, centsPerUnit }: DrivingEnergy): BarChart {
  const ratings = insertMarkerValue<number>(consumptionInput.quickValues, consumptionPer100Km);
  return {
    type: 'bars',
    title: messages.otherVehicles,
    bars: ratings.map((rating) => ({
      label: reportMessages.verbatim({ value: asMeasure(rating, 'litresPer100Km') }),
      figure: asMoney(calculateDrivingEnergy(distance, rating, centsPerUnit).cost),
      highlighted: rating === consumptionPer100Km,
    })),
  };
}
