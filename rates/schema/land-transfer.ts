import { z } from 'zod';

import {
  bracketsSchema,
  createGroupSchema,
  createTableSchema,
  dollarsSchema,
  isoDateSchema,
  pricePhaseOutShape,
  rateSchema,
} from './common';

const bracketGroupSchema = createGroupSchema({ brackets: bracketsSchema });

export const tableSchema = createTableSchema({
  britishColumbia: createGroupSchema({
    brackets: bracketsSchema,
    firstTimeExemption: z.strictObject({ max: dollarsSchema, ...pricePhaseOutShape }),
    newBuildExemption: z.strictObject(pricePhaseOutShape),
  }),
  manitoba: bracketGroupSchema,
  newBrunswick: createGroupSchema({ rate: rateSchema }),
  novaScotia: createGroupSchema({ halifaxRate: rateSchema, nonResidentRate: rateSchema }),
  novaScotiaMunicipalities: createGroupSchema({ usualRate: rateSchema }),
  ontario: createGroupSchema({ brackets: bracketsSchema, firstTimeRebateMax: dollarsSchema }),
  toronto: createGroupSchema({
    editions: z.array(z.strictObject({ from: isoDateSchema, brackets: bracketsSchema })),
    firstTimeRebateMax: dollarsSchema,
  }),
  princeEdwardIsland: createGroupSchema({ rate: rateSchema, exemptUpTo: dollarsSchema }),
  quebec: createGroupSchema({
    brackets: bracketsSchema,
    municipalRateAbove: dollarsSchema,
    maxMunicipalRate: rateSchema,
  }),
  quebecIndexation: createGroupSchema({ from: isoDateSchema, ceilings: z.array(dollarsSchema) }),
  montreal: bracketGroupSchema,
  quebecCity: bracketGroupSchema,
  quebecCredit: createGroupSchema({ sharesOfDuty: bracketsSchema, reducedAbove: dollarsSchema }),
  quebecCreditReduction: createGroupSchema({ rate: rateSchema }),
  foreignBuyers: createGroupSchema({
    ontarioRate: rateSchema,
    torontoRate: rateSchema,
    britishColumbiaRate: rateSchema,
  }),
  foreignBuyerBan: createGroupSchema({ scheduledEnd: isoDateSchema }),
});
