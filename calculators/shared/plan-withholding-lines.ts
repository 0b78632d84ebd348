import { createRateStep, type Line, type WorkingStep } from '@/calculators/model';
import type { Cents } from '@/engine/money';
import type { LumpSumWithholding } from '@/engine/payroll/lump-sum';
import { asMoney } from '@/lib/figure';
import { returnMessages } from '@/locales/calculators/annual-return';
import { withholdingMessages } from '@/locales/calculators/plan-withholding';
import type { Message } from '@/locales/message';
import { provinceNames } from '@/locales/provinces';
import { reportMessages } from '@/locales/report';

/** The tax withheld on `base`, the part of an RRSP or RRIF withdrawal that is subject to it. Keyed `withheld`. */
export function createWithheldLine({ federal, quebec, total }: LumpSumWithholding, base: Cents): Line {
  const federalStep = createRateStep(federal.rate, base, federal.amount);
  const steps = quebec
    ? [
        prefixStep(returnMessages.federal, federalStep),
        prefixStep(provinceNames.QC, createRateStep(quebec.rate, base, quebec.amount)),
      ]
    : [federalStep];
  return {
    key: 'withheld',
    label: withholdingMessages.withheld,
    figure: asMoney(total),
    role: 'subtract',
    working: { steps },
  };
}

function prefixStep(prefix: Message, step: WorkingStep): WorkingStep {
  return { ...step, label: reportMessages.labelledValue({ label: prefix, value: step.label }) };
}
