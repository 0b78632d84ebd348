import type { Calculator } from '@/calculators/model';

import { age } from './age';
import { bmi } from './bmi';
import { calories } from './calories';
import { area, fuelEconomy, length, speed, temperature, volume, weight } from './converters';
import { currency } from './currency';
import { dateAdd } from './date-add';
import { dateDifference } from './date-difference';
import { discount } from './discount';
import { dueDate } from './due-date';
import { electricityCost } from './electricity-cost';
import { evSavings } from './ev-savings';
import { fuelCost } from './fuel-cost';
import { holidays } from './holidays';
import { inflation } from './inflation';
import { percentage } from './percentage';
import { tip } from './tip';
import { unitPrice } from './unit-price';

export const everydayCalculators: readonly Calculator[] = [
  tip,
  percentage,
  discount,
  unitPrice,
  currency,
  inflation,
  fuelCost,
  evSavings,
  electricityCost,
  bmi,
  calories,
  dueDate,
  length,
  weight,
  temperature,
  area,
  volume,
  speed,
  fuelEconomy,
  dateDifference,
  dateAdd,
  age,
  holidays,
];
