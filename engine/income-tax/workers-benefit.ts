import type { ProvinceCode } from '@/constants/provinces';
import { federalTaxTable } from '@/rates/federal-tax';

import { toCents } from '../money';
import { sumBy } from '../numbers';
import { MONTHS_PER_YEAR, WEEKS_PER_YEAR } from '../periods';
import { calculateWorkCredit } from './credit-formulas';
import { countChildrenUnder, type Family, type Filer, getFamilyType, selectAdult } from './family';
import type { Taxpayer } from './household';
import type { Ledger } from './ledger';
import { getWorkIncome } from './rules';

const { minimumAge, maxStudyWeeks } = federalTaxTable.workersBenefitEligibility;

export function getWorkersBenefitRates(province: ProvinceCode) {
  const { standard } = federalTaxTable.workersBenefit;
  const ratesByProvince: Partial<Record<ProvinceCode, typeof standard>> = federalTaxTable.workersBenefit;
  return ratesByProvince[province] ?? standard;
}

export function isFullTimeStudent({ fullTimeStudyMonths = 0 }: Taxpayer): boolean {
  return (fullTimeStudyMonths * WEEKS_PER_YEAR) / MONTHS_PER_YEAR > maxStudyWeeks;
}

function getSecondEarnerExemption({ filers }: Family, maxDollars: number): number {
  const { taxpayer, netIncome } = selectAdult(filers, (filer) => -getWorkIncome(filer.taxpayer));
  return Math.min(toCents(maxDollars), getWorkIncome(taxpayer), netIncome);
}

/** Schedule 6. The first eligible adult claims the basic benefit; each claims their own disability supplement. */
export function postWorkersBenefit(refundable: Ledger, family: Family, filer: Filer): void {
  const hasChildren = countChildrenUnder(family, minimumAge) > 0;
  const isCouple = family.filers.length === 2;
  const eligibleFilers = family.filers.filter(
    ({ taxpayer }) =>
      hasChildren || (!isFullTimeStudent(taxpayer) && (isCouple || (taxpayer.age ?? minimumAge) >= minimumAge)),
  );
  if (!eligibleFilers.includes(filer)) return;

  const rates = getWorkersBenefitRates(family.household.province);
  const familyType = getFamilyType(eligibleFilers.length, hasChildren);
  const testedIncome =
    eligibleFilers.length === 2
      ? family.netIncome - getSecondEarnerExemption(family, rates.secondEarnerExemption)
      : filer.netIncome;

  if (filer === eligibleFilers[0]) {
    const workIncome = sumBy(eligibleFilers, ({ taxpayer }) => getWorkIncome(taxpayer));
    refundable.add('workersBenefit', calculateWorkCredit(rates.basic[familyType], workIncome, testedIncome));
  }
  if (filer.taxpayer.hasDisability) {
    const rule = rates.disability[familyType];
    const areBothDisabled = eligibleFilers.filter(({ taxpayer }) => taxpayer.hasDisability).length === 2;
    const reductionRate = areBothDisabled ? rates.sharedDisabilityReductionRate : rule.reductionRate;
    refundable.add(
      'workersDisabilitySupplement',
      calculateWorkCredit({ ...rule, reductionRate }, getWorkIncome(filer.taxpayer), testedIncome),
    );
  }
}
