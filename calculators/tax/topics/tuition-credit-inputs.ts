import { defineInputs, provinceInput } from '@/calculators/model';
import { PROVINCE_CODES } from '@/constants/provinces';
import { MONTHS_PER_YEAR } from '@/engine/periods';
import { returnLineNames } from '@/locales/calculators/return-lines';
import { inputMessages } from '@/locales/calculators/tax/return-inputs';
import { messages } from '@/locales/calculators/tax/tuition-credit';
import { reportMessages } from '@/locales/report';
import { provincialTaxTable } from '@/rates/provincial-tax';

const EDUCATION_AMOUNT_PROVINCES = PROVINCE_CODES.filter(
  (province) => province !== 'QC' && provincialTaxTable.provinces[province].educationAmount,
);
const studyMonthsInput = {
  type: 'integer',
  max: MONTHS_PER_YEAR,
  step: 1,
  showWhen: { province: EDUCATION_AMOUNT_PROVINCES },
} as const;
const group = reportMessages.moreOptions;

export const tuitionInputs = defineInputs({
  tuition: {
    type: 'money',
    label: messages.tuition,
    help: messages.tuitionHelp,
    example: 8000,
    quickValues: [2000, 4000, 8000, 15_000, 30_000],
  },
  employmentIncome: {
    type: 'money',
    label: messages.studentIncome,
    example: 22_000,
    quickValues: [0, 10_000, 22_000, 30_000, 50_000],
  },
  province: provinceInput,
  fullTimeStudyMonths: { ...studyMonthsInput, label: inputMessages.fullTimeStudyMonths },
  partTimeStudyMonths: { ...studyMonthsInput, label: inputMessages.partTimeStudyMonths },
  transfersToParent: { type: 'switch', label: messages.transfersToParent, help: messages.transferHelp },
  parentIncome: { type: 'money', label: messages.parentIncome, example: 80_000, showWhen: { transfersToParent: true } },
  otherIncome: { type: 'money', label: returnLineNames.otherIncome, group },
  tuitionCarriedForward: {
    type: 'money',
    label: inputMessages.tuitionCarriedForward,
    help: inputMessages.carriedForwardHelp,
    group,
  },
  provincialTuitionCarriedForward: { type: 'money', label: inputMessages.provincialTuitionCarriedForward, group },
});
