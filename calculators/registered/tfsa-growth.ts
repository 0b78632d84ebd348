import { defineCalculator } from '@/calculators/model';
import {
  annualReturnInput,
  createGrowthLines,
  createTodaysDollarsLine,
  inflationInput,
} from '@/calculators/shared/growth-report';
import { toCents } from '@/engine/money';
import { getPlannedAnnualContribution, limitToRoom, projectAccount } from '@/engine/registered/account-growth';
import { LATEST_TFSA_LIMIT } from '@/engine/registered/tfsa';
import { asShortMoney } from '@/lib/figure';
import { messages } from '@/locales/calculators/registered/tfsa-growth';
import { reportMessages } from '@/locales/report';

import {
  CONTRIBUTION_DISPLAY,
  createBalanceHeadline,
  createProjectionDetails,
  createProjectionFigures,
  createRoomNotices,
  PROJECTION_ASSUMPTIONS,
} from './shared/projection-report';
import { createSavingsPlan, planInputs } from './shared/savings-plan';

export const tfsaGrowth = defineCalculator({
  id: 'tfsa-growth',
  inputs: {
    contribution: { ...planInputs.contribution, example: 500, quickValues: [50, 100, 250, 500] },
    frequency: planInputs.frequency,
    years: planInputs.years,
    balance: planInputs.balance,
    room: planInputs.room,
    annualReturn: annualReturnInput,
    inflation: inflationInput,
  },
  compute(values) {
    const { years, room, inflation } = values;
    const plan = createSavingsPlan(values);
    const annualContribution = getPlannedAnnualContribution(plan);
    const annualRoom = toCents(LATEST_TFSA_LIMIT.amount);
    const accountYears = limitToRoom(annualContribution, years, { firstYearRoom: room ?? annualRoom, annualRoom });
    const projection = projectAccount(plan, accountYears);
    const todaysDollarsLine = createTodaysDollarsLine(projection.closingBalance, inflation, years);

    return {
      headline: createBalanceHeadline(projection),
      summary: messages.summary({ amount: todaysDollarsLine.figure }),
      sideFigures: createProjectionFigures(projection),
      badge: null,
      notices: createRoomNotices(plan, projection),
      sections: [
        {
          title: reportMessages.breakdown,
          lines: [...createGrowthLines(projection, CONTRIBUTION_DISPLAY), todaysDollarsLine],
        },
      ],
      links: [{ calculatorId: 'tfsa-room', values: {} }],
      assumptions: [
        ...PROJECTION_ASSUMPTIONS,
        messages.limitAssumption({ limit: asShortMoney(annualRoom), year: LATEST_TFSA_LIMIT.year }),
      ],
      estimatedInputs: { room: asShortMoney(annualRoom) },
      ...createProjectionDetails(projection),
    };
  },
});
