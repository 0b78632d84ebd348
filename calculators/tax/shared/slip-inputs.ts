import { defineInputs } from '@/calculators/model';
import { employmentIncomeInput } from '@/calculators/shared/income-inputs';
import { IN_QUEBEC } from '@/calculators/shared/province-conditions';
import { returnMessages } from '@/locales/calculators/annual-return';
import { returnLineNames as lineNames } from '@/locales/calculators/return-lines';
import { groupNames, inputMessages as messages } from '@/locales/calculators/tax/return-inputs';
import type { Message } from '@/locales/message';
import { taxFormsTable } from '@/rates/tax-forms';

const { t4, rl1 } = taxFormsTable;
const { cpp, qpp, ei, qpip } = returnMessages;
const group = groupNames.slips;
const contributionBox = { type: 'money', nullable: true, halfWidth: true, group } as const;

function createT4BoxLabel(label: Message, boxName: keyof typeof t4.boxes): Message {
  return messages.t4Box({ label, box: t4.boxes[boxName] });
}

/** The boxes that are enough for an answer. A blank amount withheld is estimated. */
export const mainSlipInputs = defineInputs({
  employmentIncome: {
    ...employmentIncomeInput,
    label: createT4BoxLabel(lineNames.employmentIncome, 'employmentIncome'),
    help: messages.allSlipsHelp,
  },
  taxWithheld: {
    type: 'money',
    label: createT4BoxLabel(lineNames.taxWithheld, 'taxWithheld'),
    help: messages.taxWithheldHelp,
    variants: [{ when: IN_QUEBEC, label: createT4BoxLabel(messages.federalTaxWithheld, 'taxWithheld') }],
    nullable: true,
  },
  quebecTaxWithheld: {
    type: 'money',
    label: messages.rl1Box({ label: messages.quebecTaxWithheld, box: rl1.boxes.taxWithheld }),
    showWhen: IN_QUEBEC,
    nullable: true,
  },
});

export const otherSlipInputs = defineInputs({
  quebecEmploymentIncome: {
    type: 'money',
    label: messages.rl1Box({ label: lineNames.employmentIncome, box: rl1.boxes.employmentIncome }),
    help: messages.quebecEmploymentIncomeHelp,
    showWhen: IN_QUEBEC,
    nullable: true,
    group,
  },
  cppWithheld: {
    ...contributionBox,
    label: createT4BoxLabel(cpp, 'cpp'),
    variants: [{ when: IN_QUEBEC, label: createT4BoxLabel(qpp, 'qpp') }],
  },
  cpp2Withheld: {
    ...contributionBox,
    label: createT4BoxLabel(messages.secondTier({ plan: cpp }), 'cpp2'),
    variants: [{ when: IN_QUEBEC, label: createT4BoxLabel(messages.secondTier({ plan: qpp }), 'qpp2') }],
  },
  eiWithheld: { ...contributionBox, label: createT4BoxLabel(ei, 'ei') },
  qpipWithheld: { ...contributionBox, label: createT4BoxLabel(qpip, 'qpip'), showWhen: IN_QUEBEC },
  rppContributions: { type: 'money', label: createT4BoxLabel(lineNames.rppContributions, 'rpp'), group },
  unionDues: { type: 'money', label: createT4BoxLabel(lineNames.unionDues, 'unionDues'), group },
  instalments: {
    type: 'money',
    label: lineNames.instalments,
    variants: [{ when: IN_QUEBEC, label: messages.federalInstalments }],
    group,
  },
  quebecInstalments: { type: 'money', label: messages.quebecInstalments, showWhen: IN_QUEBEC, group },
  workersBenefitAdvances: { type: 'money', label: lineNames.workersBenefitAdvances, group },
});
