import type { Calculator } from '@/calculators/model';

import { breakEven } from './break-even';
import { cca } from './cca';
import { corporateTax } from './corporate-tax';
import { homeOffice } from './home-office';
import { incorporation } from './incorporation';
import { marginMarkup } from './margin-markup';
import { payroll } from './payroll';
import { quickMethod } from './quick-method';
import { salaryVsDividend } from './salary-vs-dividend';
import { vehicleExpenses } from './vehicle-expenses';

export const businessCalculators: readonly Calculator[] = [
  quickMethod,
  payroll,
  incorporation,
  salaryVsDividend,
  corporateTax,
  cca,
  vehicleExpenses,
  homeOffice,
  breakEven,
  marginMarkup,
];
