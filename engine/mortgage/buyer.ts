export const BUYER_HISTORIES = ['repeat', 'neverOwned', 'notRecentOwner'] as const;

export type BuyerHistory = (typeof BUYER_HISTORIES)[number];

/** The first-time test of Ontario, Toronto, British Columbia and Prince Edward Island transfer taxes. */
export function meetsLifetimeTest(buyer: BuyerHistory): boolean {
  return buyer === 'neverOwned';
}

/** The first-time test of federal programs and Quebec, which look back a limited number of years. */
export function meetsLookbackTest(buyer: BuyerHistory): boolean {
  return buyer !== 'repeat';
}
