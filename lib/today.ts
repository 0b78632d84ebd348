import { type IsoDate, toIsoDate } from '@/engine/dates';

/** The date on the device's calendar. */
export function getToday(): IsoDate {
  return toIsoDate(new Date());
}
