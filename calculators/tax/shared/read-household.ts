import { rejectInput, type Rejection, type ValuesOf } from '@/calculators/model';
import { getChildCareLimit, getMaxPensionSplit, type Household, type Taxpayer } from '@/engine/income-tax';
import { estimateWithholding } from '@/engine/income-tax/withholding-estimate';
import { addCents } from '@/engine/money';
import { MONTHS_PER_YEAR } from '@/engine/periods';
import { asMoney, asShortMoney, type Figure } from '@/lib/figure';
import { inputMessages as messages } from '@/locales/calculators/tax/return-inputs';

import { type returnInputs, taxpayerInputs } from './return-inputs';
import { getSpouseKey, readSpouseValues } from './spouse-inputs';

export type ReturnValues = ValuesOf<typeof returnInputs>;

interface AdultEntry {
  values: ValuesOf<typeof taxpayerInputs>;
  getInputKey: (key: string) => string;
}

export interface HouseholdReading {
  household: Household;
  estimatedInputs: Record<string, Figure>;
  /** True for each adult who has employment income and left the tax withheld blank. */
  isWithholdingEstimated: Record<'person' | 'spouse', boolean>;
}

function validateAdult({ values, getInputKey }: AdultEntry): Rejection | undefined {
  const maxSplit = getMaxPensionSplit(values);
  if (values.pensionSplit > maxSplit) {
    const max = asShortMoney(maxSplit);
    return rejectInput(getInputKey('pensionSplit'), messages.pensionSplitTooHigh({ max }), {
      label: messages.useAmount({ amount: max }),
      value: maxSplit,
    });
  }
  if (values.exemptCapitalGains > values.capitalGains) {
    return rejectInput(getInputKey('exemptCapitalGains'), messages.exceedsCapitalGains);
  }
  if (values.fullTimeStudyMonths + values.partTimeStudyMonths > MONTHS_PER_YEAR) {
    return rejectInput(getInputKey('partTimeStudyMonths'), messages.tooManyStudyMonths);
  }
  return undefined;
}

function validateFamily(values: ReturnValues): Rejection | undefined {
  if (values.pensionSplit > 0 && values.spousePensionSplit > 0) {
    return rejectInput('spousePensionSplit', messages.onlyOneSpouse);
  }
  if (values.isFirstHomeBuyer && values.spouseIsFirstHomeBuyer) {
    return rejectInput('spouseIsFirstHomeBuyer', messages.onlyOneSpouse);
  }
  if (values.childCareExpenses > 0 && getChildCareLimit(values.children) === 0) {
    return rejectInput('childCareExpenses', messages.childCareNeedsChild);
  }
  if (values.unsubsidizedChildCare > values.childCareExpenses) {
    return rejectInput('unsubsidizedChildCare', messages.exceedsChildCare);
  }
  return undefined;
}

function readAdult({ values, getInputKey }: AdultEntry, { province, publicDrugPlan }: ReturnValues) {
  const estimate = estimateWithholding(province, values, values.cppWithheld);
  const taxpayer: Taxpayer = {
    ...values,
    taxWithheld: values.taxWithheld ?? estimate.taxWithheld,
    quebecTaxWithheld: values.quebecTaxWithheld ?? estimate.quebecTaxWithheld,
    cppWithheld: addCents(values.cppWithheld ?? estimate.cppWithheld, values.cpp2Withheld ?? estimate.cpp2Withheld),
    eiWithheld: values.eiWithheld ?? estimate.eiWithheld,
    qpipWithheld: values.qpipWithheld ?? estimate.qpipWithheld,
    drugPlanMonths: publicDrugPlan ? values.drugPlanMonths : 0,
  };
  const isTaxBlank = values.taxWithheld === null || (province === 'QC' && values.quebecTaxWithheld === null);
  return {
    taxpayer,
    estimatedInputs: Object.fromEntries(
      Object.entries({ ...estimate, quebecEmploymentIncome: values.employmentIncome }).map(([key, amount]) => [
        getInputKey(key),
        asMoney(amount),
      ]),
    ),
    isWithholdingEstimated: isTaxBlank && values.employmentIncome > 0,
  };
}

export function readHousehold(values: ReturnValues): HouseholdReading | Rejection {
  const personEntry: AdultEntry = { values, getInputKey: (key) => key };
  const spouseEntry = values.hasSpouse
    ? { values: readSpouseValues(taxpayerInputs, values), getInputKey: getSpouseKey }
    : undefined;
  const rejection = validateAdult(personEntry) ?? (spouseEntry && validateAdult(spouseEntry)) ?? validateFamily(values);
  if (rejection) return rejection;

  const { province, children, childCareExpenses, unsubsidizedChildCare, livesAlone } = values;
  const person = readAdult(personEntry, values);
  const spouse = spouseEntry && readAdult(spouseEntry, values);
  return {
    household: {
      province,
      person: person.taxpayer,
      spouse: spouse?.taxpayer,
      children,
      childCareExpenses,
      unsubsidizedChildCare,
      livesAlone,
    },
    estimatedInputs: { ...person.estimatedInputs, ...spouse?.estimatedInputs },
    isWithholdingEstimated: { person: person.isWithholdingEstimated, spouse: spouse?.isWithholdingEstimated === true },
  };
}
