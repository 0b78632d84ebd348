import { z } from 'zod/v3';

import type { Profile } from '@/calculators/model/profile';

import { type Favourite, favouriteSchema } from '../favourites';
import { profileSchema } from '../profile';
import { type Scenario, scenarioSchema } from '../scenarios';
import { type Settings, settingsSchema } from '../settings';

export const MAX_BACKUP_MEGABYTES = 10;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;

const BACKUP_FORMAT = 'tuque-backup';
const BACKUP_VERSION = 1;
/** Far above any scenario that the app writes, and far below the 2 MB that Android can read back as one value. */
const MAX_SCENARIO_JSON_LENGTH = 200_000;

export interface Backup {
  /** Ad consent is given per device, so it is not transferred. */
  settings: Partial<Omit<Settings, 'adConsent'>>;
  profile: Profile;
  favourites: Favourite[];
  scenarios: Scenario[];
}

type BackupParseResult =
  { status: 'parsed'; backup: Backup; unreadableCount: number } | { status: 'notABackup' | 'damaged' | 'newerVersion' };

const transferableSettingsSchema = settingsSchema.omit({ adConsent: true });
const boundedScenarioSchema = scenarioSchema.refine(
  (scenario) => JSON.stringify(scenario).length <= MAX_SCENARIO_JSON_LENGTH,
);
const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.number().int().positive() });
const bodySchema = z.object({
  settings: z.record(z.unknown()).default({}),
  profile: z.record(z.unknown()).default({}),
  favourites: z.array(z.unknown()),
  scenarios: z.array(z.unknown()),
});

export function serializeBackup({ settings, ...records }: Backup): string {
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    settings: transferableSettingsSchema.parse(settings),
    ...records,
  });
}

export function parseBackup(text: string): BackupParseResult {
  try {
    // trim() also removes a byte order mark.
    const json: unknown = JSON.parse(text.trim());
    if (headerSchema.parse(json).version > BACKUP_VERSION) return { status: 'newerVersion' };
    return parseRecords(bodySchema.parse(json));
  } catch {
    return { status: text.includes(`"${BACKUP_FORMAT}"`) ? 'damaged' : 'notABackup' };
  }
}

function splitFields(record: Record<string, unknown>): object[] {
  return Object.entries(record).map(([key, value]) => ({ [key]: value }));
}

/** Validates each scenario, favourite, setting and figure on its own, so that an unreadable one costs no other. */
function parseRecords(body: z.infer<typeof bodySchema>): BackupParseResult {
  const settings = splitFields(body.settings).map((field) => transferableSettingsSchema.safeParse(field));
  const figures = splitFields(body.profile).map((field) => profileSchema.safeParse(field));
  const favourites = body.favourites.map((favourite) => favouriteSchema.safeParse(favourite));
  const scenarios = body.scenarios.map((scenario) => boundedScenarioSchema.safeParse(scenario));
  return {
    status: 'parsed',
    backup: {
      settings: Object.fromEntries(settings.flatMap((result) => Object.entries(result.data ?? {}))),
      profile: Object.fromEntries(figures.flatMap((result) => Object.entries(result.data ?? {}))),
      favourites: favourites.flatMap((result) => result.data ?? []),
      scenarios: scenarios.flatMap((result) => result.data ?? []),
    },
    unreadableCount: [...settings, ...figures, ...favourites, ...scenarios].filter((result) => !result.success).length,
  };
}
