import { createSelector } from '@reduxjs/toolkit';
import { z } from 'zod/v3';

import type { InputValues } from '@/calculators/model/inputs';
import rateVersion from '@/rates/version.json';

import { getTimestamp, idSchema, timestampSchema } from './record-fields';
import { createCollection } from './storage/collection';
import type { RootState } from './store';

export const MAX_SCENARIO_NAME_LENGTH = 60;

/** Counts code points, so that an emoji is one character. */
export function isValidScenarioName(name: string): boolean {
  return name.trim() !== '' && [...name].length <= MAX_SCENARIO_NAME_LENGTH;
}

export const scenarioSchema = z.object({
  id: idSchema,
  calculatorId: idSchema,
  name: z.string().refine(isValidScenarioName),
  // Each value is validated against its declaration when the scenario is opened.
  inputs: z.record(z.unknown()).transform((inputs) => inputs as InputValues),
  taxYear: z.number().int(),
  rateVersion: z.string().max(32),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type Scenario = z.infer<typeof scenarioSchema>;

export const scenariosCollection = createCollection('scenarios', scenarioSchema);

/** Most recently updated first. */
export const selectScenarios = createSelector(
  (state: RootState) => state.scenarios.records,
  (records) => Object.values(records).sort((a, b) => (a.updatedAt < b.updatedAt ? 1 : -1)),
);

type ScenarioContent = Pick<Scenario, 'id' | 'calculatorId' | 'name' | 'inputs'> & { createdAt?: string };

/** Stores a scenario unchanged. */
export function putScenario(scenario: Scenario) {
  return scenariosCollection.saveRecords({ [scenario.id]: scenario });
}

/** Stores a scenario with the current time and rate version. */
export function saveScenario({ id, calculatorId, name, inputs, createdAt }: ScenarioContent) {
  const updatedAt = getTimestamp();
  const { taxYear, version } = rateVersion;
  return putScenario({
    id,
    calculatorId,
    name,
    inputs,
    taxYear,
    rateVersion: version,
    createdAt: createdAt ?? updatedAt,
    updatedAt,
  });
}

export function renameScenario(scenario: Scenario, name: string) {
  return putScenario({ ...scenario, name, updatedAt: getTimestamp() });
}
