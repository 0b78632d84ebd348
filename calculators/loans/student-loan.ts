import { defineCalculator, type Line, provinceInput, rejectInput } from '@/calculators/model';
import { primeRateInput } from '@/calculators/shared/prime-rate';
import { PROVINCE_CODES } from '@/constants/provinces';
import { combineLoans, getProvincialStudentLoanRate } from '@/engine/loans/student-loan';
import { calculateTermLoan } from '@/engine/loans/term-loan';
import type { Cents } from '@/engine/money';
import { asMoney, asRate } from '@/lib/figure';
import { messages } from '@/locales/calculators/loans/student-loan';
import { inProvince } from '@/locales/province-phrases';
import { loansTable } from '@/rates/loans';

import { termInput } from './shared/loan-inputs';
import { createCostSection, createLedgerReport, createPaymentFigure } from './shared/loan-report';

const { federalStudentLoan, provincialStudentLoans, studentLoanTerms } = loansTable;
const { defaultMonths, maxMonths, withoutFederalLoan, withoutProvincialLoan } = studentLoanTerms;
const PRIME_BASED_PROVINCES = PROVINCE_CODES.filter((code) => provincialStudentLoans[code].marginOverPrime !== null);
const HAS_PROVINCIAL_LOAN = { province: { not: withoutProvincialLoan } };

export const studentLoan = defineCalculator({
  id: 'student-loan',
  inputs: {
    province: { ...provinceInput, help: messages.provinceHelp },
    federalBalance: {
      type: 'money',
      label: messages.federalBalance,
      example: 18_000,
      showWhen: { province: { not: withoutFederalLoan } },
    },
    provincialBalance: {
      type: 'money',
      label: messages.provincialBalance,
      example: 10_000,
      showWhen: HAS_PROVINCIAL_LOAN,
    },
    termMonths: { ...termInput, default: defaultMonths, max: maxMonths, quickValues: [60, defaultMonths, maxMonths] },
    primeRate: { ...primeRateInput, showWhen: { province: PRIME_BASED_PROVINCES } },
    provincialRate: {
      type: 'percent',
      label: messages.provincialRate,
      help: messages.provincialRateHelp,
      nullable: true,
      showWhen: HAS_PROVINCIAL_LOAN,
    },
  },
  compute({ province, federalBalance, provincialBalance, termMonths, primeRate, provincialRate }) {
    if (federalBalance + provincialBalance === 0) {
      return rejectInput(
        withoutFederalLoan.includes(province) ? 'provincialBalance' : 'federalBalance',
        messages.noBalance,
      );
    }
    const standardRate = getProvincialStudentLoanRate(province, primeRate);
    const appliedRate = provincialRate ?? standardRate;
    const federal = calculateTermLoan({ principal: federalBalance, annualRate: federalStudentLoan.rate, termMonths });
    const provincial = calculateTermLoan({ principal: provincialBalance, annualRate: appliedRate, termMonths });
    const combined = combineLoans(federal, provincial);
    const headline = createPaymentFigure(combined.payment);
    const assumesResidence = provincialRate === null && provincialStudentLoans[province].requiresResidence;

    return {
      ...createLedgerReport(combined),
      headline,
      badge: messages.badge({ year: loansTable.taxYear }),
      notices: assumesResidence
        ? [{ tone: 'info', message: messages.residenceNotice({ inProvince: inProvince[province] }) }]
        : [],
      sections: [
        {
          title: messages.paymentByLoan,
          lines: [
            createLoanLine('federalPayment', federal.payment, federalStudentLoan.rate),
            createLoanLine('provincialPayment', provincial.payment, appliedRate),
            { ...headline, role: 'total' },
          ],
        },
        createCostSection(combined),
      ],
      estimatedInputs: { provincialRate: asRate(standardRate) },
      assumptions: [messages.gracePeriodAssumption, messages.assistanceAssumption],
    };
  },
});

function createLoanLine(key: 'federalPayment' | 'provincialPayment', payment: Cents, rate: number): Line {
  const note = rate === 0 ? messages.interestFree : messages.atRate({ rate: asRate(rate) });
  return { key, label: messages[key], figure: asMoney(payment), note, hideWhenZero: true };
}
