export { calculateReturn } from './calculate-return';
export * from './compare-returns';
export type * from './household';
export type { LineId } from './line-ids';
export * from './marginal-rates';
export { calculateBasicAmount } from './personal-amounts';
export * from './rules';
export * from './tax-return';
export { getWorkersBenefitRates } from './workers-benefit';
