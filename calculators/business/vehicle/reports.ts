import { createRatedLine } from '@/calculators/business/shared/lines';
import type { LabelledFigure, Line, Report } from '@/calculators/model';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import {
  calculateAllowanceTiers,
  calculateCompanyCarBenefit,
  type DistanceCharge,
  getBusinessShare,
  limitYearlyInterest,
  limitYearlyLease,
} from '@/engine/business/vehicle';
import { addCents, type Cents, subtractCents } from '@/engine/money';
import { createRatedAmount } from '@/engine/rated-amount';
import { asMoney, asNumber, asPercent, asUnitPrice } from '@/lib/figure';
import { messages } from '@/locales/calculators/business/vehicle-expenses';
import type { Message } from '@/locales/message';
import { reportMessages } from '@/locales/report';
import { automobileTable } from '@/rates/automobile';

import type { VehicleValues } from './inputs';

const RUNNING_COST_KEYS = ['fuel', 'insurance', 'repairs', 'registration', 'depreciation'] as const;

function describeDistanceCharge({ km, dollarsPerKm }: DistanceCharge): Message {
  return reportMessages.product({ left: asNumber(km, { suffix: messages.km }), right: asUnitPrice(dollarsPerKm) });
}

function createBusinessShareFigure(values: VehicleValues): LabelledFigure {
  return { key: 'businessShare', label: messages.businessShare, figure: asPercent(getBusinessShare(values)) };
}

function createLimitedLine(key: 'interest' | 'leasePayments', allowed: Cents, paid: Cents): Line {
  const note = allowed < paid ? messages.limitedNote({ paid: asMoney(paid) }) : undefined;
  return createMoneyLine(messages, key, allowed, { note, hideWhenZero: true });
}

export function createDeductionReport(values: VehicleValues): Report {
  const interest = limitYearlyInterest(values.interest);
  const lease = limitYearlyLease(values.leasePayments, values.listPrice, values.province);
  const totalCosts = addCents(interest, lease, ...RUNNING_COST_KEYS.map((key) => values[key]));
  const businessPart = createRatedAmount(getBusinessShare(values), totalCosts);
  const totalCostsLine = createMoneyLine(messages, 'totalCosts', totalCosts, { role: 'total' });
  const headline = createMoneyLine(messages, 'deduction', addCents(businessPart.amount, values.parking), {
    role: 'total',
  });

  return {
    headline,
    summary: messages.deductionSummary,
    sideFigures: [createBusinessShareFigure(values), totalCostsLine],
    sections: [
      {
        title: messages.yearlyCosts,
        lines: [
          ...RUNNING_COST_KEYS.map((key) => createMoneyLine(messages, key, values[key], { hideWhenZero: true })),
          createLimitedLine('interest', interest, values.interest),
          createLimitedLine('leasePayments', lease, values.leasePayments),
          totalCostsLine,
        ],
      },
      {
        title: reportMessages.breakdown,
        lines: [
          createRatedLine(messages, 'businessPart', [businessPart]),
          createMoneyLine(messages, 'parking', values.parking, { hideWhenZero: true }),
          headline,
        ],
      },
    ],
    links: values.ownership === 'owned' ? [{ calculatorId: 'cca', values: { assetClass: '10' } }] : [],
    assumptions: [messages.limitsAssumption({ year: automobileTable.taxYear }), messages.salesTaxAssumption],
  };
}

export function createAllowanceReport({ businessKm, province }: VehicleValues): Report {
  const { firstTier, secondTier } = calculateAllowanceTiers(businessKm, province);
  const labels = {
    ...messages,
    firstTier: messages.firstTier({ km: asNumber(automobileTable.allowance.firstTierKm) }),
  };
  const headline = createMoneyLine(labels, 'taxFreeAllowance', addCents(firstTier.amount, secondTier.amount), {
    role: 'total',
  });
  return {
    headline,
    summary: messages.allowanceSummary,
    sections: [
      {
        title: reportMessages.breakdown,
        lines: [
          createMoneyLine(labels, 'firstTier', firstTier.amount, { note: describeDistanceCharge(firstTier) }),
          createMoneyLine(labels, 'secondTier', secondTier.amount, {
            note: describeDistanceCharge(secondTier),
            hideWhenZero: true,
          }),
          headline,
        ],
      },
    ],
  };
}

export function createCompanyCarReport(values: VehicleValues): Report {
  const { fullStandbyCharge, standbyCharge, perKmBenefit, operatingBenefit } = calculateCompanyCarBenefit(values);
  const headline = createMoneyLine(messages, 'taxableBenefit', addCents(standbyCharge, operatingBenefit), {
    role: 'total',
  });
  const reduction = { role: 'subtract', hideWhenZero: true } as const;
  return {
    headline,
    summary: messages.benefitSummary,
    sideFigures: [createBusinessShareFigure(values)],
    sections: [
      {
        title: reportMessages.breakdown,
        lines: [
          createMoneyLine(messages, 'fullStandbyCharge', fullStandbyCharge),
          createMoneyLine(messages, 'standbyReduction', subtractCents(fullStandbyCharge, standbyCharge), reduction),
          createMoneyLine(messages, 'operatingBenefit', perKmBenefit.amount, {
            note: describeDistanceCharge(perKmBenefit),
          }),
          createMoneyLine(messages, 'electionSaving', subtractCents(perKmBenefit.amount, operatingBenefit), {
            ...reduction,
            note: messages.electionNote,
          }),
          headline,
        ],
      },
    ],
    assumptions: [messages.benefitAssumption],
  };
}
