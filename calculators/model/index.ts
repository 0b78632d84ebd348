// What a calculator definition needs.
export type * from './charts';
export { type Calculator, type ComputeContext, defineCalculator, provinceInput } from './definition';
export {
  type AmountOrPercent,
  type Condition,
  createOptions,
  defineInputs,
  type InputValues,
  type ValuesOf,
} from './inputs';
export { MAX_DOLLARS, MAX_PROJECTION_YEARS } from './limits';
export { resolveAmount } from './number-units';
export { getCellKey } from './read-inputs';
export * from './report';
export { createBracketSteps, createRateStep } from './working';
