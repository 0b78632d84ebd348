import { defineCalculator, type Line, type LineChart, type Link, type ValuesOf } from '@/calculators/model';
import { getCalendarYear } from '@/engine/dates';
import { calculateDrivingEnergy } from '@/engine/everyday/energy';
import { type FederalIncentive, getFederalIncentive, getQuebecIncentive } from '@/engine/everyday/ev-incentives';
import { calculateLuxuryTax, calculateVehicleSalesTax, type VehicleSale } from '@/engine/loans/vehicle-tax';
import { addCents, type Cents, multiplyCents, subtractCents, toCents } from '@/engine/money';
import { listIntegers } from '@/engine/numbers';
import { MONTHS_PER_YEAR } from '@/engine/periods';
import { asDate, asDuration, asMoney, asShortMoney, asText, asYearsAndMonths, type Figure } from '@/lib/figure';
import { energyMessages } from '@/locales/calculators/everyday/energy';
import { messages } from '@/locales/calculators/everyday/ev-savings';
import { everydayMessages } from '@/locales/calculators/everyday/shared';
import type { Message } from '@/locales/message';
import { energyTable } from '@/rates/energy';

import { inputs } from './ev-savings-inputs';
import { createDrivingCostLine, createEmissionLine, resolveElectricityPrice } from './shared/energy-lines';
import { createWorkedLine } from './shared/working';

type Values = ValuesOf<typeof inputs>;

interface CostComparison {
  electric: Cents;
  gasoline: Cents;
  lines: Line[];
}

const { from, until, maxPrice } = energyTable.federalEvIncentive;

const FEDERAL_INCENTIVE_NOTES: Record<FederalIncentive['status'], Message> = {
  eligible: messages.eligible,
  outsideProgram: messages.outsideProgram({ from: asDate(from), until: asDate(until) }),
  ineligibleVehicle: messages.ineligibleVehicle,
  abovePriceLimit: messages.abovePriceLimit({ limit: asShortMoney(toCents(maxPrice)) }),
};

export const evSavings = defineCalculator({
  id: 'ev-savings',
  inputs,
  compute(values) {
    const electricity = resolveElectricityPrice(values.electricityPrice, values.province);
    const purchase = comparePurchaseCosts(values);
    const running = compareRunningCosts(values, electricity.price);
    const extraCost = subtractCents(purchase.electric, purchase.gasoline);
    const yearlySavings = subtractCents(running.gasoline, running.electric);
    const netSavings = subtractCents(multiplyCents(yearlySavings, values.yearsKept), extraCost);

    const years = asDuration(values.yearsKept, 'years');
    const netLine = createWorkedLine(
      { key: 'netSavings', label: messages.netSavings({ years }), figure: asMoney(netSavings) },
      [[years, '×', asMoney(yearlySavings)], '−', asMoney(extraCost)],
    );
    const paybackLine = { key: 'payback', label: messages.payback, figure: getPaybackFigure(extraCost, yearlySavings) };
    const emissionLine = createEmissionLine(messages.avoidedEmissions, running.litres, 'gasoline');

    return {
      headline:
        netSavings >= 0
          ? netLine
          : {
              key: 'netExtraCost',
              label: messages.netExtraCost({ years }),
              figure: asMoney(multiplyCents(netSavings, -1)),
            },
      summary: messages.summary({
        electric: asMoney(running.electric, { decimals: 0 }),
        gasoline: asMoney(running.gasoline, { decimals: 0 }),
      }),
      badge: messages.badge({ year: getCalendarYear(values.purchaseDate) }),
      sideFigures: [paybackLine, emissionLine],
      notices: electricity.notices,
      sections: [
        {
          title: messages.atPurchase,
          lines: [
            ...purchase.lines,
            { key: 'extraCost', label: messages.extraCost, figure: asMoney(extraCost), role: 'total' },
          ],
        },
        {
          title: everydayMessages.perYear,
          lines: [
            ...running.lines,
            { key: 'yearlySavings', label: messages.yearlySavings, figure: asMoney(yearlySavings), role: 'total' },
          ],
        },
        { title: everydayMessages.result, lines: [netLine, paybackLine, emissionLine] },
      ],
      estimatedInputs: { electricityPrice: electricity.figure },
      links: listLinks(values),
      assumptions: [messages.purchaseAssumption, messages.steadyPriceAssumption, energyMessages.tailpipeAssumption],
      buildCharts: () => [createCostChart(purchase, running, values.yearsKept)],
    };
  },
});

function getSaleType({ origin }: Values): VehicleSale['saleType'] {
  return origin === 'used' ? 'used' : 'new';
}

function listLinks(values: Values): Link[] {
  const { evPrice, province, consumption, fuelPrice } = values;
  return [
    {
      calculatorId: 'car-loan',
      values: { price: evPrice, province, saleType: getSaleType(values), vehicleType: 'zeroEmission' },
    },
    { calculatorId: 'fuel-cost', values: { consumption, fuelPrice } },
  ];
}

function getPurchaseTax(sale: VehicleSale): Cents {
  const luxuryTax = calculateLuxuryTax(sale);
  return addCents(luxuryTax, calculateVehicleSalesTax(sale, sale.price, luxuryTax).totalTax);
}

function comparePurchaseCosts(values: Values): CostComparison {
  const { evPrice, gasVehiclePrice, province, chargerCost, otherIncentives } = values;
  const saleType = getSaleType(values);
  const evTax = getPurchaseTax({ province, saleType, price: evPrice, vehicleType: 'zeroEmission' });
  const gasVehicleTax = getPurchaseTax({ province, saleType, price: gasVehiclePrice, vehicleType: 'passenger' });
  const federalIncentive = getFederalIncentive(values);
  const quebecIncentive = getQuebecIncentive(values);
  return {
    electric: subtractCents(
      addCents(evPrice, evTax, chargerCost),
      federalIncentive.amount,
      quebecIncentive,
      otherIncentives,
    ),
    gasoline: addCents(gasVehiclePrice, gasVehicleTax),
    lines: [
      createDifferenceLine('priceDifference', evPrice, gasVehiclePrice),
      createDifferenceLine('taxDifference', evTax, gasVehicleTax),
      createOptionalLine('chargerCost', chargerCost),
      {
        key: 'federalIncentive',
        label: messages.federalIncentive,
        note: FEDERAL_INCENTIVE_NOTES[federalIncentive.status],
        figure: asMoney(federalIncentive.amount),
        role: 'subtract',
      },
      createOptionalLine('quebecIncentive', quebecIncentive, 'subtract'),
      createOptionalLine('otherIncentives', otherIncentives, 'subtract'),
    ],
  };
}

function compareRunningCosts(values: Values, homePrice: number): CostComparison & { litres: number } {
  const { yearlyDistance, evConsumption, publicShare, gasUpkeep, evUpkeep } = values;
  const fuel = calculateDrivingEnergy(yearlyDistance, values.consumption, values.fuelPrice);
  const homeCharging = calculateDrivingEnergy(yearlyDistance * (1 - publicShare), evConsumption, homePrice);
  const publicCharging = calculateDrivingEnergy(yearlyDistance * publicShare, evConsumption, values.publicPrice);
  return {
    electric: addCents(homeCharging.cost, publicCharging.cost, evUpkeep),
    gasoline: addCents(fuel.cost, gasUpkeep),
    litres: fuel.quantity,
    lines: [
      createDrivingCostLine('fuelCost', messages.avoidedFuel, fuel, 'fuel'),
      createOptionalLine('gasUpkeep', gasUpkeep),
      {
        ...createDrivingCostLine('homeCharging', messages.homeCharging, homeCharging, 'electricity'),
        role: 'subtract',
      },
      {
        ...createDrivingCostLine('publicCharging', messages.publicCharging, publicCharging, 'electricity'),
        role: 'subtract',
      },
      createOptionalLine('evUpkeep', evUpkeep, 'subtract'),
    ],
  };
}

function createDifferenceLine(key: 'priceDifference' | 'taxDifference', electric: Cents, gasoline: Cents): Line {
  const figure = asMoney(subtractCents(electric, gasoline));
  return createWorkedLine({ key, label: messages[key], figure }, [asMoney(electric), '−', asMoney(gasoline)]);
}

function createOptionalLine(
  key: 'chargerCost' | 'quebecIncentive' | 'otherIncentives' | 'gasUpkeep' | 'evUpkeep',
  amount: Cents,
  role?: 'subtract',
): Line {
  return { key, label: messages[key], figure: asMoney(amount), role, hideWhenZero: true };
}

/** The time from which the electric vehicle stays the cheaper one. */
function getPaybackFigure(extraCost: Cents, yearlySavings: Cents): Figure {
  if (extraCost <= 0 && yearlySavings >= 0) return asText('immediate', messages.immediate);
  if (yearlySavings <= 0) return asText('never', messages.never);
  return asYearsAndMonths(Math.ceil((MONTHS_PER_YEAR * extraCost) / yearlySavings));
}

function createCostChart(purchase: CostComparison, running: CostComparison, yearCount: number): LineChart {
  const years = listIntegers(0, yearCount);
  const listTotals = (vehicle: 'electric' | 'gasoline') =>
    years.map((year) => purchase[vehicle] + running[vehicle] * year);
  return {
    type: 'line',
    title: messages.cumulativeCost,
    xAxis: { unit: 'years', label: everydayMessages.elapsedTime },
    yUnit: 'money',
    xValues: years,
    series: [
      { label: messages.electricVehicle, values: listTotals('electric') },
      { label: messages.gasVehicle, values: listTotals('gasoline') },
    ],
  };
}
