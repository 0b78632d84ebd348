import { createSelector } from '@reduxjs/toolkit';
import { z } from 'zod/v3';

import { DEFAULT_PROVINCE, PROVINCE_CODES } from '@/constants/provinces';

import { createCollection, SINGLETON_ID } from './storage/collection';
import type { RootState } from './store';

const completeSettingsSchema = z.object({
  language: z.enum(['en', 'fr', 'system']),
  province: z.enum(PROVINCE_CODES),
  numberFormat: z.enum(['language', 'en', 'fr']),
  theme: z.enum(['light', 'dark', 'system']),
  haptics: z.boolean(),
  adConsent: z.enum(['granted', 'denied', 'unknown']),
});

export type Settings = z.infer<typeof completeSettingsSchema>;

const DEFAULT_SETTINGS: Settings = {
  language: 'system',
  province: DEFAULT_PROVINCE,
  numberFormat: 'language',
  theme: 'system',
  haptics: true,
  adConsent: 'unknown',
};

/** Only the settings that the user has chosen are stored. */
export const settingsSchema = completeSettingsSchema.partial();
export const settingsCollection = createCollection('settings', settingsSchema);

export const selectChosenSettings = (state: RootState) => state.settings.records[SINGLETON_ID];
export const selectSettings = createSelector(selectChosenSettings, (chosen): Settings => ({
  ...DEFAULT_SETTINGS,
  ...chosen,
}));
export const selectProvince = (state: RootState) => selectSettings(state).province;
export const selectIsProvinceChosen = (state: RootState) => selectChosenSettings(state)?.province !== undefined;

export function updateSettings(changes: Partial<Settings>) {
  return settingsCollection.updateRecord(SINGLETON_ID, (current) => ({ ...current, ...changes }));
}
