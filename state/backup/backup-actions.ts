import { favouritesCollection, selectFavourites } from '../favourites';
import { loadLaunchData } from '../lifecycle';
import { profileCollection, selectProfile } from '../profile';
import { type Scenario, scenariosCollection, selectScenarios } from '../scenarios';
import { selectChosenSettings, settingsCollection } from '../settings';
import { SINGLETON_ID } from '../storage/collection';
import type { AppThunk } from '../store';
import type { Backup } from './backup-file';

export function createBackup(): AppThunk<Backup> {
  return async (dispatch, getState) => {
    await Promise.all([dispatch(loadLaunchData()), dispatch(scenariosCollection.loadRecords())]);
    const state = getState();
    return {
      settings: selectChosenSettings(state) ?? {},
      profile: selectProfile(state),
      favourites: selectFavourites(state),
      scenarios: selectScenarios(state),
    };
  };
}

function sortObjectKeys(_key: string, value: unknown): unknown {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1))) : value;
}

function getContentKey({ calculatorId, name, inputs, createdAt }: Scenario): string {
  return JSON.stringify([calculatorId, name, inputs, createdAt], sortObjectKeys);
}

/** A scenario that was edited on both sides is kept twice; one that is already present is skipped. */
function listNewScenarios(
  existing: readonly Scenario[],
  incoming: readonly Scenario[],
  createId: () => string,
): Scenario[] {
  const existingContent = new Set(existing.map(getContentKey));
  const usedIds = new Set(existing.map((scenario) => scenario.id));
  return incoming
    .filter((scenario) => !existingContent.has(getContentKey(scenario)))
    .map((scenario) => {
      const id = usedIds.has(scenario.id) ? createId() : scenario.id;
      usedIds.add(id);
      return { ...scenario, id };
    });
}

/** Merges a backup in; nothing on the device is replaced. Resolves to the number of scenarios added. */
export function restoreBackup(backup: Backup, createId: () => string): AppThunk<number> {
  return async (dispatch) => {
    const device = await dispatch(createBackup());
    const newScenarios = listNewScenarios(device.scenarios, backup.scenarios, createId);
    const favourites = [...backup.favourites, ...device.favourites];

    await dispatch(
      scenariosCollection.saveRecords(Object.fromEntries(newScenarios.map((scenario) => [scenario.id, scenario]))),
    );
    await dispatch(
      favouritesCollection.saveRecords(
        Object.fromEntries(favourites.map((favourite) => [favourite.calculatorId, favourite])),
      ),
    );
    await dispatch(profileCollection.updateRecord(SINGLETON_ID, (current) => ({ ...backup.profile, ...current })));
    await dispatch(settingsCollection.updateRecord(SINGLETON_ID, (current) => ({ ...backup.settings, ...current })));
    return newScenarios.length;
  };
}
