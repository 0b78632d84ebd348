import { createRateStep, type LabelledFigure, type Line, type Report } from '@/calculators/model';
import { createGrowthChart, createGrowthTable } from '@/calculators/shared/growth-report';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import type { GrowthProjection } from '@/engine/growth';
import type { RrspValue } from '@/engine/registered/rrsp';
import { asDuration, asMoney } from '@/lib/figure';
import { growthMessages } from '@/locales/calculators/growth';
import { registeredMessages } from '@/locales/calculators/registered/shared';

export const CONTRIBUTION_DISPLAY = { depositsLabel: registeredMessages.contributions };
export const PROJECTION_ASSUMPTIONS = [growthMessages.futureDollarsAssumption, registeredMessages.timingAssumption];

export function createBalanceHeadline({ years, closingBalance }: GrowthProjection): LabelledFigure {
  const label = registeredMessages.balanceAfter({ duration: asDuration(years.length, 'years') });
  return { key: 'finalBalance', label, figure: asMoney(closingBalance) };
}

export function createProjectionFigures({ deposits, growth }: GrowthProjection): LabelledFigure[] {
  return [
    { key: 'totalDeposits', label: registeredMessages.contributions, figure: asMoney(deposits, { decimals: 0 }) },
    { key: 'totalGrowth', label: growthMessages.growth, figure: asMoney(growth, { decimals: 0 }) },
  ];
}

export function createWithdrawalTaxLine({ balance, taxRate, tax }: RrspValue): Line {
  const working = { steps: [createRateStep(taxRate, balance, tax)] };
  return createMoneyLine(registeredMessages, 'taxOnWithdrawals', tax, { role: 'subtract', working });
}

export function createProjectionDetails(projection: GrowthProjection): Pick<Report, 'buildCharts' | 'buildTables'> {
  return {
    buildCharts: () => [createGrowthChart(projection)],
    buildTables: () => [createGrowthTable(projection, CONTRIBUTION_DISPLAY)],
  };
}
