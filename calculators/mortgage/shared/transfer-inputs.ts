import { defineInputs } from '@/calculators/model';
import { toDeclaredUnits } from '@/calculators/model/number-units';
import { IN_QUEBEC } from '@/calculators/shared/province-conditions';
import { toCents } from '@/engine/money';
import { asRate, asShortMoney } from '@/lib/figure';
import { transferMessages as messages } from '@/locales/calculators/mortgage/transfer';
import { reportMessages } from '@/locales/report';
import { landTransferTable } from '@/rates/land-transfer';

const { quebec, novaScotiaMunicipalities } = landTransferTable;
const quebecTopRate = toDeclaredUnits(Math.max(...quebec.brackets.map(({ rate }) => rate)), 'percent');
const group = reportMessages.moreOptions;

export const cityInput = {
  type: 'choice',
  control: 'picker',
  label: messages.city,
  default: 'other',
  showWhen: { province: ['NS', 'ON', 'QC'] },
  options: [
    { value: 'toronto', label: messages.toronto, showWhen: { province: 'ON' } },
    { value: 'montreal', label: messages.montreal, showWhen: IN_QUEBEC },
    { value: 'quebecCity', label: messages.quebecCity, showWhen: IN_QUEBEC },
    { value: 'halifax', label: messages.halifax, showWhen: { province: 'NS' } },
    { value: 'metroVancouver', label: messages.metroVancouver, showWhen: { province: 'BC' } },
    { value: 'otherTaxedDistrict', label: messages.otherTaxedDistrict, showWhen: { province: 'BC' } },
    { value: 'other', label: messages.other },
  ],
} as const;

export const localityInputs = defineInputs({
  city: {
    ...cityInput,
    showWhen: [cityInput.showWhen, { province: 'BC', nonResident: true }],
    variants: [{ when: { province: 'BC' }, label: messages.district, help: messages.districtHelp }],
  },
  deedTransferRate: {
    type: 'percent',
    label: messages.deedTransferRate,
    help: messages.deedTransferRateHelp({ rate: asRate(novaScotiaMunicipalities.usualRate) }),
    default: toDeclaredUnits(novaScotiaMunicipalities.usualRate, 'percent'),
    showWhen: { province: 'NS', city: 'other' },
  },
  municipalTopRate: {
    type: 'percent',
    label: messages.municipalTopRate({ threshold: asShortMoney(toCents(quebec.municipalRateAbove)) }),
    help: messages.municipalTopRateHelp({ rate: asRate(quebec.maxMunicipalRate) }),
    default: quebecTopRate,
    min: quebecTopRate,
    max: toDeclaredUnits(quebec.maxMunicipalRate, 'percent'),
    showWhen: { province: 'QC', city: 'other' },
  },
});

export const transferDetailInputs = defineInputs({
  firstTimeShare: {
    type: 'percent',
    label: messages.firstTimeShare,
    help: messages.firstTimeShareHelp,
    variants: [{ when: { province: 'ON' }, help: messages.ontarioFirstTimeShareHelp }],
    default: 100,
    showWhen: { province: ['BC', 'ON', 'PE'], buyer: 'neverOwned' },
    group,
  },
  nonResident: {
    type: 'switch',
    label: messages.foreignBuyer,
    help: messages.foreignBuyerHelp,
    variants: [{ when: { province: 'NS' }, label: messages.outsideNovaScotia, help: messages.outsideNovaScotiaHelp }],
    showWhen: { province: ['BC', 'NS', 'ON'] },
    group,
  },
  assessedValue: {
    type: 'money',
    label: messages.assessedValue,
    variants: [{ when: IN_QUEBEC, help: messages.quebecAssessedValueHelp }],
    showWhen: [{ province: ['NB', 'PE', 'QC'] }, { province: 'NS', nonResident: true }],
    group,
  },
  previousValue: {
    type: 'money',
    label: messages.previousValue,
    help: messages.previousValueHelp,
    showWhen: { province: 'YT' },
    group,
  },
});
