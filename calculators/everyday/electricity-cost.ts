import { type BarChart, defineCalculator, provinceInput } from '@/calculators/model';
import { PROVINCE_CODES, type ProvinceCode } from '@/constants/provinces';
import { calculateApplianceEnergy, getAverageElectricityPrice } from '@/engine/everyday/energy';
import { divideCents, roundToCents } from '@/engine/money';
import { MONTHS_PER_YEAR } from '@/engine/periods';
import { asDate, asDuration, asMoney, asNumber } from '@/lib/figure';
import { messages } from '@/locales/calculators/everyday/electricity-cost';
import { everydayMessages } from '@/locales/calculators/everyday/shared';
import { unitSymbols } from '@/locales/calculators/everyday/units';
import { provinceNames } from '@/locales/provinces';
import { reportMessages } from '@/locales/report';
import { energyTable } from '@/rates/energy';

import { daysPerWeekInput, electricityPriceInput } from './shared/energy-inputs';
import { resolveElectricityPrice } from './shared/energy-lines';
import { asMeasure } from './shared/figures';
import { createWorkedLine } from './shared/working';

export const electricityCost = defineCalculator({
  id: 'electricity-cost',
  inputs: {
    watts: {
      type: 'decimal',
      label: messages.power,
      help: messages.powerHelp,
      suffix: unitSymbols.watt,
      example: 1500,
      max: 100_000,
      quickValues: [10, 100, 500, 1500, 5000],
    },
    hoursPerDay: {
      type: 'decimal',
      unit: 'hours',
      label: messages.hoursPerDay,
      example: 4,
      max: 24,
      quickValues: [0.5, 1, 4, 8, 24],
    },
    daysPerWeek: { ...daysPerWeekInput, default: 7 },
    province: provinceInput,
    electricityPrice: electricityPriceInput,
    applianceCount: {
      type: 'integer',
      label: messages.applianceCount,
      default: 1,
      min: 1,
      max: 999,
      step: 1,
      group: reportMessages.moreOptions,
    },
  },
  compute({ watts, hoursPerDay, daysPerWeek, province, electricityPrice, applianceCount }) {
    const electricity = resolveElectricityPrice(electricityPrice, province);
    const energy = calculateApplianceEnergy(watts * applianceCount, hoursPerDay, daysPerWeek);
    const yearlyCost = roundToCents(energy.yearlyKwh * electricity.price);
    const dailyKwh = asMeasure(energy.dailyKwh, 'kilowattHour', 3);
    const yearlyKwh = asMeasure(energy.yearlyKwh, 'kilowattHour');

    const dailyLine = createWorkedLine(
      {
        key: 'dailyCost',
        label: messages.perDayOfUse,
        figure: asMoney(roundToCents(energy.dailyKwh * electricity.price)),
      },
      [dailyKwh, '×', electricity.figure],
    );
    const monthlyLine = createWorkedLine(
      {
        key: 'monthlyCost',
        label: everydayMessages.perMonth,
        figure: asMoney(divideCents(yearlyCost, MONTHS_PER_YEAR)),
      },
      [asMoney(yearlyCost), '÷', asNumber(MONTHS_PER_YEAR)],
    );
    const yearlyLine = createWorkedLine(
      { key: 'yearlyCost', label: everydayMessages.perYear, figure: asMoney(yearlyCost) },
      [yearlyKwh, '×', electricity.figure],
    );

    return {
      headline: { ...monthlyLine, label: messages.monthlyCost },
      summary: messages.summary({ energy: yearlyKwh, price: electricity.figure }),
      badge: null,
      sideFigures: [dailyLine, yearlyLine],
      notices: electricity.notices,
      sections: [
        {
          title: messages.energyUsed,
          lines: [
            createWorkedLine({ key: 'dailyKwh', label: messages.perDayOfUse, figure: dailyKwh }, [
              asMeasure(energy.kilowatts, 'kilowatt', 4),
              '×',
              asDuration(hoursPerDay, 'hours'),
            ]),
            createWorkedLine({ key: 'yearlyKwh', label: everydayMessages.perYear, figure: yearlyKwh }, [
              dailyKwh,
              '×',
              asDuration(energy.daysPerYear, 'days'),
            ]),
          ],
        },
        { title: messages.cost, lines: [dailyLine, monthlyLine, yearlyLine] },
      ],
      estimatedInputs: { electricityPrice: electricity.figure },
      assumptions: [messages.fullPowerAssumption, messages.singlePriceAssumption],
      buildCharts: () => [createProvinceChart(energy.yearlyKwh, province)],
    };
  },
});

function createProvinceChart(yearlyKwh: number, ownProvince: ProvinceCode): BarChart {
  const ranking = [...PROVINCE_CODES].sort((a, b) => getAverageElectricityPrice(a) - getAverageElectricityPrice(b));
  return {
    type: 'bars',
    title: messages.acrossCanada({ date: asDate(energyTable.electricity.asOf, 'monthYear') }),
    bars: ranking.map((province) => ({
      label: provinceNames[province],
      figure: asMoney(roundToCents(yearlyKwh * getAverageElectricityPrice(province))),
      highlighted: province === ownProvince,
    })),
  };
}
