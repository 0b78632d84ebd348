import type { Report } from '@/calculators/model';
import type { GrowthProjection } from '@/engine/growth';
import type { Cents } from '@/engine/money';
import {
  getExcludedContributions,
  getPlannedAnnualContribution,
  limitToRoom,
  projectAccount,
} from '@/engine/registered/account-growth';
import { asShortMoney } from '@/lib/figure';
import { registeredMessages } from '@/locales/calculators/registered/shared';

import { createBalanceHeadline, createProjectionDetails, createProjectionFigures } from './projection-report';
import { createSavingsPlan, type PlanValues } from './savings-plan';

interface RoomPlanValues extends PlanValues {
  years: number;
  /** Null stands for one year's room. */
  room: Cents | null;
}

/** An RRSP or TFSA projected within its contribution room, and the parts of the report that the two share. */
export function projectWithinRoom(
  values: RoomPlanValues,
  annualRoom: Cents,
): { projection: GrowthProjection; baseReport: Omit<Report, 'sections' | 'summary'> } {
  const plan = createSavingsPlan(values);
  const room = { firstYearRoom: values.room ?? annualRoom, annualRoom };
  const projection = projectAccount(plan, limitToRoom(getPlannedAnnualContribution(plan), values.years, room));
  const excluded = getExcludedContributions(plan, projection);
  return {
    projection,
    baseReport: {
      headline: createBalanceHeadline(projection),
      sideFigures: createProjectionFigures(projection),
      notices:
        excluded > 0
          ? [{ tone: 'warning', message: registeredMessages.roomNotice({ amount: asShortMoney(excluded) }) }]
          : [],
      estimatedInputs: { room: asShortMoney(annualRoom) },
      ...createProjectionDetails(projection),
    },
  };
}
