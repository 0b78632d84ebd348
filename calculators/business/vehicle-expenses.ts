import { defineCalculator } from '@/calculators/model';

import { vehicleInputs } from './vehicle/inputs';
import { createAllowanceReport, createCompanyCarReport, createDeductionReport } from './vehicle/reports';

const REPORT_BUILDERS = {
  selfEmployed: createDeductionReport,
  allowance: createAllowanceReport,
  companyCar: createCompanyCarReport,
};

export const vehicleExpenses = defineCalculator({
  id: 'vehicle-expenses',
  inputs: vehicleInputs,
  compute: (values) => REPORT_BUILDERS[values.situation](values),
});
