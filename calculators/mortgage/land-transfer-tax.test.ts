import { describe, expect, test } from 'vitest';

import type { RequestInputs } from '@/dev/calc/request-inputs';
import { calculate, calculateValues } from '@/test/support/calculate';

const ID = 'land-transfer-tax';

function calculateTransfer(province: string, price: number, inputs: RequestInputs = {}) {
  return calculateValues(ID, { province, price, closingDate: '2026-06-01', ...inputs });
}

describe('Ontario', () => {
  test('charges by bracket', () => {
    // 275 + 1,950 + 2,250 + 2% × 250,000
    expect(calculateTransfer('ON', 650_000).total).toBe(9475);
  });

  // 61,475 on the first 3,000,000, then 1,000,000 at 2.5% provincially, and at 3.5% or 4.4% in the city.
  test.each([
    ['2026-03-31', 96_475],
    ['2026-04-01', 105_475],
  ])('Toronto closing on %s charges %d on 4,000,000', (closingDate, municipalTax) => {
    expect(calculateTransfer('ON', 4_000_000, { city: 'toronto', closingDate })).toMatchObject({
      provincialTax: 86_475,
      municipalTax,
    });
  });

  test('the province and Toronto have different rebates', () => {
    expect(calculateTransfer('ON', 750_000, { city: 'toronto', buyer: 'neverOwned' })).toMatchObject({
      provincialRebate: 4000,
      municipalRebate: 4475,
    });
  });

  test.each([
    [{ buyer: 'notRecentOwner' }, 0],
    [{ buyer: 'neverOwned', firstTimeShare: 50 }, 2000],
    [{ buyer: 'neverOwned', nonResident: true }, 0],
  ])('%o has a rebate of %d', (inputs, rebates) => {
    expect(calculateTransfer('ON', 750_000, inputs).rebates).toBe(rebates);
  });

  test('a partial share of the Toronto rebate comes with a notice', () => {
    const { values, text } = calculate(ID, { city: 'toronto', buyer: 'neverOwned', firstTimeShare: 50 });
    expect(values.municipalRebate).toBe(2237.5);
    expect(text).toContain('Have your lawyer confirm it');
  });

  test('a foreign buyer in Toronto pays 25% and a further 10%', () => {
    expect(calculateTransfer('ON', 1_000_000, { city: 'toronto', nonResident: true }).nonResidentTax).toBe(350_000);
  });
});

describe('British Columbia', () => {
  test.each([
    [400_000, 6000],
    [835_000, 8000],
    [847_500, 4000],
    [860_000, 0],
  ])('the first-time exemption on %d is %d', (price, rebates) => {
    expect(calculateTransfer('BC', price, { buyer: 'neverOwned' }).rebates).toBe(rebates);
  });

  test('a first-time buyer of a new home gets only the larger exemption', () => {
    // 2,000 + 2% × 600,000
    expect(calculateTransfer('BC', 800_000, { buyer: 'neverOwned', newBuild: true })).toMatchObject({
      rebates: 14_000,
      total: 0,
    });
  });

  test.each([
    ['metroVancouver', 200_000],
    ['other', 0],
  ])('a foreign buyer in %s pays an additional %d on 1,000,000', (city, nonResidentTax) => {
    expect(calculateTransfer('BC', 1_000_000, { city, nonResident: true }).nonResidentTax).toBe(nonResidentTax);
  });
});

describe('Quebec', () => {
  // 2026: 314.50 + 2,521 + 1.5% × 85,000. 2027: 322 + 2,582 + 1.5% × 77,400.
  test.each([
    ['2026-12-31', 4110.5],
    ['2027-01-01', 4065],
  ])('a closing on %s owes %d on 400,000', (closingDate, total) => {
    expect(calculateTransfer('QC', 400_000, { closingDate }).total).toBe(total);
  });

  test('a blank closing date means today', () => {
    expect(calculateValues(ID, { province: 'QC', price: 400_000 }, { today: '2027-01-07' }).total).toBe(4065);
  });

  // 5,610.50 on the first 500,000. Montréal then charges 1.5% to 552,300 and 2% above.
  test.each([
    [{ city: 'montreal' }, 9349],
    [{ city: 'quebecCity' }, 10_610.5],
    [{ municipalTopRate: 3 }, 11_610.5],
  ])('%o owes %d on 700,000', (inputs, total) => {
    expect(calculateTransfer('QC', 700_000, inputs).total).toBe(total);
  });

  test('a 2027 closing in Montréal says that the upper brackets are those of 2026', () => {
    expect(calculate(ID, { province: 'QC', city: 'montreal', closingDate: '2027-03-01' }).text).toContain(
      'those of 2026',
    );
  });

  // The duty is 7,110.50 on 600,000, and above 8,500 on the others: 5,875 − 2.35% of the value above 750,000.
  test.each([
    [600_000, 5527.63],
    [850_000, 3525],
    [1_000_000, 0],
  ])('the first-home credit on %d is %d', (price, quebecCredit) => {
    expect(calculateTransfer('QC', price, { buyer: 'notRecentOwner' }).quebecCredit).toBe(quebecCredit);
  });

  test('the credit does not reduce the amount billed', () => {
    expect(calculateTransfer('QC', 400_000, { buyer: 'neverOwned' })).toMatchObject({ total: 4110.5, netCost: 0 });
  });
});

describe('other taxes', () => {
  test.each([
    // 300 + 600 + 750 + 2% × 200,000
    ['MB', 400_000, {}, 5650],
    ['NB', 300_049, {}, 3000],
    ['NB', 300_000, { assessedValue: 350_000 }, 3500],
    ['NS', 400_000, { city: 'halifax' }, 6000],
    ['NS', 400_000, { deedTransferRate: 1 }, 4000],
    ['PE', 30_000, {}, 0],
    ['PE', 30_100, {}, 301],
    ['PE', 1_500_000, {}, 15_000],
  ])('%s on %d with %o charges %d', (province, price, inputs, transferTax) => {
    expect(calculateTransfer(province, price, inputs).transferTax).toBe(transferTax);
  });

  test.each([
    [100, 0],
    [50, 9000],
  ])('in Prince Edward Island, a first-time share of %d leaves %d to pay on 900,000', (firstTimeShare, total) => {
    expect(calculateTransfer('PE', 900_000, { buyer: 'neverOwned', firstTimeShare }).total).toBe(total);
  });

  test('Nova Scotia charges 10% to anyone living outside the province', () => {
    const { values, text } = calculate(ID, { province: 'NS', price: 400_000, nonResident: true });
    expect(values.nonResidentTax).toBe(40_000);
    expect(text).toContain('Living outside Nova Scotia');
  });
});

describe('registration fees', () => {
  test.each([
    // 50 + 5 × 81; 50 + 5 × 60
    ['AB', 455, 350],
    // 100 + 0.40 × 3,996; 100 + 0.40 × 2,995
    ['NL', 1698.4, 1298],
    // 0.2% × 401,000; 0.15% × 300,000
    ['NT', 802, 450],
    // 0.15% × 400,100; 0.1% × 300,000
    ['NU', 600.15, 300],
    // 0.4% × 400,100
    ['SK', 1600.4, 275],
    ['YT', 150, 100],
  ])('%s charges %d on a price of 400,100 and %d on a mortgage of 300,000', (province, titleFee, mortgageFee) => {
    expect(calculateTransfer(province, 400_100, { mortgageAmount: 300_000 })).toMatchObject({
      titleFee,
      mortgageFee,
      transferTax: 0,
    });
  });

  test('a purchase without a mortgage pays no mortgage fee', () => {
    expect(calculateTransfer('AB', 400_000).total).toBe(450);
  });

  test('Saskatchewan uses the earlier mortgage fee before April 15, 2026', () => {
    expect(calculateTransfer('SK', 400_000, { mortgageAmount: 300_000, closingDate: '2026-04-14' }).mortgageFee).toBe(
      250,
    );
  });

  test('Newfoundland and Labrador caps the mortgage fee but not the title fee', () => {
    // 100 + 0.40 × (2,000,000 − 500) / 100
    expect(calculateTransfer('NL', 2_000_000, { mortgageAmount: 1_600_000 })).toMatchObject({
      titleFee: 8098,
      mortgageFee: 5000,
    });
  });

  test('Yukon charges the assurance fee on the increase in value', () => {
    // 20 + 10 × 9
    expect(calculateTransfer('YT', 500_000, { previousValue: 400_000 }).assuranceFee).toBe(110);
  });
});

test.each(['2025-12-31', '2028-01-01'])('a closing on %s, which no table covers, is refused', (closingDate) => {
  expect(calculate(ID, { closingDate }).errors).toHaveProperty('closingDate');
});

test('a Quebec municipal rate below the provincial top rate is refused', () => {
  expect(calculate(ID, { province: 'QC', municipalTopRate: 1 }).errors).toHaveProperty('municipalTopRate');
});
