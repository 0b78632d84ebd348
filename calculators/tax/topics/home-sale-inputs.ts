import { defineInputs } from '@/calculators/model';
import { createIsoDate } from '@/engine/dates';
import { messages as gainMessages } from '@/locales/calculators/tax/capital-gains';
import { messages } from '@/locales/calculators/tax/home-sale';
import { topicMessages } from '@/locales/calculators/tax/topics';
import { dispositionsTable } from '@/rates/dispositions';

import { householdInputs } from './shared/household-inputs';

const { taxYear, principalResidence } = dispositionsTable;
const group = messages.costsAndOwnership;

export const homeSaleInputs = defineInputs({
  proceeds: {
    type: 'money',
    label: gainMessages.proceeds,
    example: 750_000,
    quickValues: [400_000, 600_000, 750_000, 1_000_000],
  },
  purchasePrice: { type: 'money', label: messages.purchasePrice, example: 450_000 },
  purchaseDate: { type: 'date', label: messages.purchaseDate, example: createIsoDate(taxYear - 9, 6, 1) },
  saleDate: {
    type: 'date',
    label: messages.saleDate,
    example: createIsoDate(taxYear, 9, 1),
    min: createIsoDate(taxYear, 1, 1),
    max: createIsoDate(taxYear + 1, 12, 31),
  },
  yearsDesignated: {
    type: 'integer',
    label: messages.yearsDesignated,
    help: messages.yearsDesignatedHelp,
    nullable: true,
  },
  sellingCosts: { type: 'money', label: gainMessages.sellingCosts, help: gainMessages.sellingCostsHelp, group },
  improvements: { type: 'money', label: messages.improvements, help: messages.improvementsHelp, group },
  ownershipShare: { type: 'percent', label: topicMessages.ownershipShare, default: 100, quickValues: [50, 100], group },
  hasLifeEvent: {
    type: 'switch',
    label: messages.hasLifeEvent,
    help: messages.lifeEventHelp({ days: principalResidence.flippedIfHeldUnderDays }),
    group,
  },
  ...householdInputs,
});
