import { defineInputs } from '@/calculators/model';
import { type DeductionKind, getDeductionLabels } from '@/calculators/pay/shared/deduction-labels';
import { IN_QUEBEC } from '@/calculators/shared/province-conditions';
import { payMessages } from '@/locales/calculators/pay/common';
import { stubMessages } from '@/locales/calculators/pay/stub-check';
import type { Message } from '@/locales/message';

/** A label built from a deduction's name, which differs in Quebec. */
export function createDeductionWording(kind: DeductionKind, template: (params: { name: Message }) => Message) {
  return {
    label: template({ name: kind === 'provincialTax' ? stubMessages.provincialTax : getDeductionLabels('ON')[kind] }),
    variants: [{ when: IN_QUEBEC, label: template({ name: getDeductionLabels('QC')[kind] }) }],
  };
}

const stub = { type: 'money', group: stubMessages.group, nullable: true } as const;

export const stubInputs = defineInputs({
  stubFederalTax: {
    ...stub,
    ...createDeductionWording('federalTax', stubMessages.onStub),
    help: stubMessages.federalTaxHelp,
  },
  stubProvincialTax: { ...stub, ...createDeductionWording('provincialTax', stubMessages.onStub) },
  stubCpp: { ...stub, ...createDeductionWording('cpp', stubMessages.onStub), halfWidth: true },
  stubCpp2: { ...stub, ...createDeductionWording('cpp2', stubMessages.onStub), halfWidth: true },
  stubEi: { ...stub, ...createDeductionWording('ei', stubMessages.onStub), halfWidth: true },
  stubQpip: { ...stub, ...createDeductionWording('qpip', stubMessages.onStub), halfWidth: true, showWhen: IN_QUEBEC },
  stubNetPay: { ...stub, label: stubMessages.onStub({ name: payMessages.netPay }) },
});
