// Figures that are published separately but move together, so an update to one table must reach the other.
import { expect, test } from 'vitest';

import { contributionsTable } from './contributions';
import { employerTaxTable } from './employer-taxes';
import { federalTaxTable } from './federal-tax';
import { payrollRulesTable } from './payroll-rules';
import { provincialTaxTable } from './provincial-tax';
import { quebecTaxTable } from './quebec-tax';
import { registeredAccountsTable } from './registered-accounts';
import { salesTaxTable } from './sales-tax';
import { vehicleTaxTable } from './vehicle-taxes';

function listFirstTwoCeilings(brackets: readonly { upTo: number | null }[]) {
  return brackets.slice(0, 2).map(({ upTo }) => upTo);
}

test.each(['basicAmount', 'ageAmount', 'employmentAmount', 'disabilityAmount', 'childDisability'] as const)(
  'Yukon’s %s equals the federal one',
  (groupName) => {
    expect(provincialTaxTable.provinces.YT[groupName]).toEqual({
      ...federalTaxTable[groupName],
      source: expect.anything(),
      confidence: expect.anything(),
    });
  },
);

test('the additional CESG’s income limits are the first two federal bracket ceilings', () => {
  expect(listFirstTwoCeilings(registeredAccountsTable.additionalCesg.tiers)).toEqual(
    listFirstTwoCeilings(federalTaxTable.tax.brackets),
  );
});

test('the additional QESI’s income limits are the first two Quebec bracket ceilings', () => {
  expect(listFirstTwoCeilings(registeredAccountsTable.additionalQesi.tiers)).toEqual(
    listFirstTwoCeilings(quebecTaxTable.tax.brackets),
  );
});

test('Quebec’s labour standards levy has the QPIP earnings ceiling', () => {
  expect(employerTaxTable.quebecLabourStandards.maxPayPerEmployee).toBe(contributionsTable.qpip.maxInsurable);
});

test('Quebec’s flat rate on a bonus applies up to its basic personal amount', () => {
  expect(payrollRulesTable.quebecFormula.smallBonus.annualPayUpTo).toBe(quebecTaxTable.basicAmount.max);
});

test('a private vehicle sale in Quebec is taxed at the QST rate', () => {
  expect(vehicleTaxTable.privateSale.rates.QC).toBe(salesTaxTable.rates.provinces.QC.qst);
});
