import { defineCalculator } from '@/calculators/model';
import {
  annualReturnInput,
  createGrowthLines,
  createTodaysDollarsLine,
  inflationInput,
} from '@/calculators/shared/growth-report';
import { toCents } from '@/engine/money';
import { LATEST_TFSA_LIMIT } from '@/engine/registered/tfsa';
import { asShortMoney } from '@/lib/figure';
import { messages } from '@/locales/calculators/registered/tfsa-growth';
import { reportMessages } from '@/locales/report';

import { CONTRIBUTION_DISPLAY, PROJECTION_ASSUMPTIONS } from './shared/projection-report';
import { projectWithinRoom } from './shared/room-projection';
import { planInputs } from './shared/savings-plan';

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
    const annualRoom = toCents(LATEST_TFSA_LIMIT.amount);
    const { projection, baseReport } = projectWithinRoom(values, annualRoom);
    const todaysDollarsLine = createTodaysDollarsLine(projection.closingBalance, values.inflation, values.years);

    return {
      ...baseReport,
      summary: messages.summary({ amount: todaysDollarsLine.figure }),
      badge: null,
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
    };
  },
});
