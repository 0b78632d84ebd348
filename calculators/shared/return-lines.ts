import type { Line, Working } from '@/calculators/model';
import type { ProvinceCode } from '@/constants/provinces';
import type { LineId, ReturnLine, ReturnPart } from '@/engine/income-tax';
import { negateCents } from '@/engine/money';
import { asMoney } from '@/lib/figure';
import { returnMessages } from '@/locales/calculators/annual-return';
import { returnLineNames } from '@/locales/calculators/return-lines';
import type { Message } from '@/locales/message';
import { ofProvince } from '@/locales/province-phrases';
import type { RateGroupId } from '@/rates/rate-groups';

import { getContributionLabels } from './contribution-labels';
import { createWorking } from './derivation-working';

export type Government = 'federal' | 'provincial';

const RATE_GROUPS: Partial<Record<LineId, RateGroupId>> = {
  basicCredit: 'personalAmounts',
  ageCredit: 'personalAmounts',
  spouseCredit: 'personalAmounts',
  dependantCredit: 'personalAmounts',
  pensionCredit: 'personalAmounts',
  disabilityCredit: 'personalAmounts',
  scheduleBCredit: 'personalAmounts',
  taxableDividends: 'dividendsAndGains',
  taxableCapitalGains: 'dividendsAndGains',
  dividendCredit: 'dividendsAndGains',
  payrollCredits: 'pensionPlan',
  enhancedCppDeduction: 'pensionPlan',
  selfEmployedCppDeduction: 'pensionPlan',
  cppPayable: 'pensionPlan',
  selfEmployedQpipDeduction: 'parentalInsurance',
  qpipPayable: 'parentalInsurance',
  oasRepayment: 'oldAgeSecurity',
};

/** `joinKey('federal', 'bracketTax')` is `federalBracketTax`. */
export function joinKey(prefix: string | undefined, key: string): string {
  return prefix ? `${prefix}${key.charAt(0).toUpperCase()}${key.slice(1)}` : key;
}

export function getLineLabel(id: LineId, province: ProvinceCode): Message {
  const name = returnLineNames[id];
  return typeof name === 'function'
    ? name({ plan: getContributionLabels(province).plan, ofProvince: ofProvince[province] })
    : name;
}

function getReturnLineLabel({ id, operands }: ReturnLine, province: ProvinceCode): Message {
  const hasEmploymentAmount = operands.some((operand) => operand.kind === 'term' && operand.id === 'employmentAmount');
  if (!hasEmploymentAmount) return getLineLabel(id, province);
  return province === 'QC' ? returnMessages.quebecEmploymentCredits : returnMessages.employmentCredits;
}

/** A report line with its working, keyed by the line's id. `government` prefixes the key. */
export function createReturnLine(line: ReturnLine, province: ProvinceCode, government?: Government): Line {
  return {
    key: joinKey(government, line.id),
    label: getReturnLineLabel(line, province),
    figure: asMoney(line.amount),
    role: line.isSubtracted ? 'subtract' : undefined,
    working: createWorking(
      line,
      line.id === 'bracketTax' && government ? `${government}Brackets` : RATE_GROUPS[line.id],
    ),
  };
}

/** The working of a part's total: its brackets, then one step for each other line. */
export function createPartWorking(
  { lines }: ReturnPart,
  province: ProvinceCode,
  rateGroup?: RateGroupId,
): Working | undefined {
  const steps = lines.flatMap((line) => {
    if (line.id === 'bracketTax') return createWorking(line)?.steps ?? [];
    const amount = line.isSubtracted ? negateCents(line.amount) : line.amount;
    return [{ label: getReturnLineLabel(line, province), figure: asMoney(amount) }];
  });
  return steps.length > 0 ? { steps, rateGroup } : undefined;
}
