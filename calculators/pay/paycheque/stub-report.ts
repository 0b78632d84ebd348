import type { Line, Notice, Section } from '@/calculators/model';
import { getDeductionLabels } from '@/calculators/pay/shared/deduction-labels';
import type { Paycheque } from '@/engine/payroll';
import { checkStub, isDiscrepancy, type StubCause, type StubFinding } from '@/engine/payroll/stub-check';
import { asMoney, asText } from '@/lib/figure';
import { payMessages } from '@/locales/calculators/pay/common';
import { stubMessages as messages } from '@/locales/calculators/pay/stub-check';
import type { Message } from '@/locales/message';

import type { PaychequeValues } from './inputs';

function describeCause(cause: StubCause): Message {
  if (cause.kind === 'otherPeriodCount') return messages.otherPeriodCount({ total: cause.periodsPerYear });
  if (!('amount' in cause)) return messages[cause.kind];
  // Earnings inferred from a rounded contribution are only accurate to about a dollar.
  return messages[cause.kind]({ amount: asMoney(cause.amount, { decimals: cause.kind === 'higherEarnings' ? 0 : 2 }) });
}

function explainFinding({ grouping, cause }: StubFinding): Message | null {
  if (!cause) return grouping && messages[grouping];
  const reason = describeCause(cause);
  return grouping ? messages.groupingAndCause({ grouping: messages[grouping], cause: reason }) : reason;
}

function createFindingLine(finding: StubFinding, label: Message): Line {
  const { line, stubAmount, difference } = finding;
  const cause = explainFinding(finding);
  return {
    key: `${line}Difference`,
    label,
    figure: difference === 0 ? asText('match', messages.matches) : asMoney(difference, { signed: true }),
    role: 'info',
    note: cause ? messages.stubShows({ amount: asMoney(stubAmount), cause }) : undefined,
  };
}

/** Both lists are empty until a stub figure is entered. */
export function createStubReport(
  cheque: Paycheque,
  values: PaychequeValues,
): { notices: Notice[]; sections: Section[] } {
  const findings = checkStub(cheque, {
    federalTax: values.stubFederalTax,
    provincialTax: values.stubProvincialTax,
    cpp: values.stubCpp,
    cpp2: values.stubCpp2,
    ei: values.stubEi,
    qpip: values.stubQpip,
    netPay: values.stubNetPay,
  });
  if (findings.length === 0) return { notices: [], sections: [] };

  const labels = { ...getDeductionLabels(values.province), netPay: payMessages.netPay };
  const count = findings.filter(isDiscrepancy).length;
  return {
    notices: [
      count === 0
        ? { tone: 'success', message: messages.allMatch }
        : { tone: 'warning', message: messages.someDiffer({ count }) },
    ],
    sections: [
      { title: messages.section, lines: findings.map((finding) => createFindingLine(finding, labels[finding.line])) },
    ],
  };
}
