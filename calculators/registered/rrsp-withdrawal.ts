import { defineCalculator, provinceInput } from '@/calculators/model';
import { employmentIncomeInput } from '@/calculators/shared/income-inputs';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { createWithheldLine } from '@/calculators/shared/plan-withholding-lines';
import { createDifferenceLines } from '@/calculators/shared/return-difference';
import { addAmounts, compareReturns } from '@/engine/income-tax';
import { getRatio, negateCents, subtractCents } from '@/engine/money';
import { calculateLumpSumWithholding } from '@/engine/payroll/lump-sum';
import { asMoney, asPercent, asShortMoney } from '@/lib/figure';
import { withholdingMessages } from '@/locales/calculators/plan-withholding';
import { messages } from '@/locales/calculators/registered/rrsp-withdrawal';
import { returnLineNames } from '@/locales/calculators/return-lines';
import { reportMessages } from '@/locales/report';
import { oldAgeSecurityTable } from '@/rates/old-age-security';

const { firstAge } = oldAgeSecurityTable.pensionRules;

export const rrspWithdrawal = defineCalculator({
  id: 'rrsp-withdrawal',
  inputs: {
    amount: {
      type: 'money',
      label: messages.amount,
      example: 10_000,
      quickValues: [2000, 5000, 10_000, 15_000, 25_000],
    },
    employmentIncome: employmentIncomeInput,
    otherIncome: { type: 'money', label: returnLineNames.otherIncome, help: messages.otherIncomeHelp },
    province: provinceInput,
    age: {
      type: 'integer',
      label: reportMessages.age,
      help: messages.ageHelp({ age: firstAge }),
      max: 120,
      nullable: true,
      profile: 'age',
    },
    oasPension: {
      type: 'money',
      label: returnLineNames.oasPension,
      help: messages.oasPensionHelp,
      showWhen: { age: { atLeast: firstAge } },
    },
  },
  compute({ amount, province, ...person }) {
    const household = { province, person };
    const comparison = compareReturns(household, addAmounts(household, { otherIncome: amount }));
    const taxOwed = comparison.change.netCharges;
    const withholding = calculateLumpSumWithholding(amount, province, 'registeredPlan');
    const withheldLine = createWithheldLine(withholding, amount);
    const cashReceived = subtractCents(amount, withholding.total);
    const balanceOwing = subtractCents(taxOwed, withholding.total);
    const cash = asShortMoney(cashReceived);

    return {
      headline: createMoneyLine(messages, 'amountKept', subtractCents(amount, taxOwed)),
      summary:
        balanceOwing > 0
          ? messages.owingSummary({ cash, amount: asShortMoney(balanceOwing) })
          : messages.refundSummary({ cash, amount: asShortMoney(negateCents(balanceOwing)) }),
      sideFigures: [
        withheldLine,
        { key: 'taxRate', label: messages.taxRate, figure: asPercent(getRatio(taxOwed, amount)) },
      ],
      sections: [
        {
          title: messages.atWithdrawal,
          lines: [
            createMoneyLine(messages, 'amount', amount),
            withheldLine,
            createMoneyLine(withholdingMessages, 'cashReceived', cashReceived, { role: 'total' }),
          ],
        },
        {
          title: messages.atFiling,
          lines: [
            ...createDifferenceLines(comparison, { direction: 'cost' }),
            createMoneyLine(messages, 'taxOwed', taxOwed, { role: 'total' }),
            { ...withheldLine, working: undefined },
            {
              key: 'balanceOwing',
              label: balanceOwing < 0 ? messages.refund : messages.balanceOwing,
              figure: asMoney(balanceOwing),
              role: 'total',
            },
          ],
        },
      ],
      assumptions: [messages.roomAssumption, messages.scopeAssumption],
    };
  },
});
