import type { Scenario } from '@/state/scenarios';

export function createScenario(overrides: Partial<Scenario> = {}): Scenario {
  return {
    id: 'scenario-1',
    calculatorId: 'sales-tax',
    name: 'New sofa',
    inputs: { amount: 129_900, province: 'QC' },
    taxYear: 2026,
    rateVersion: '2026.1',
    createdAt: '2027-01-05T14:00:00.000Z',
    updatedAt: '2027-01-05T14:00:00.000Z',
    ...overrides,
  };
}
