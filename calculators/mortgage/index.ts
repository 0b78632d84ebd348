import type { Calculator } from '@/calculators/model';

import { affordability } from './affordability';
import { amortization } from './amortization';
import { closingCosts } from './closing-costs';
import { downPayment } from './down-payment';
import { heloc } from './heloc';
import { landTransferTax } from './land-transfer-tax';
import { mortgageInsurance } from './mortgage-insurance';
import { mortgagePayment } from './mortgage-payment';
import { mortgagePenalty } from './mortgage-penalty';
import { mortgagePrepayment } from './mortgage-prepayment';
import { mortgageRenewal } from './mortgage-renewal';
import { newHomeRebate } from './new-home-rebate';
import { refinance } from './refinance';
import { rentVsBuy } from './rent-vs-buy';
import { stressTest } from './stress-test';

export const mortgageCalculators: readonly Calculator[] = [
  mortgagePayment,
  stressTest,
  affordability,
  mortgageInsurance,
  downPayment,
  landTransferTax,
  closingCosts,
  amortization,
  rentVsBuy,
  mortgagePrepayment,
  mortgageRenewal,
  mortgagePenalty,
  refinance,
  heloc,
  newHomeRebate,
];
