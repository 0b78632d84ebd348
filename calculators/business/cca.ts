import { defineCalculator, type Line, type Notice } from '@/calculators/model';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import {
  type AssetClass,
  calculateClassYear,
  type ClassActivity,
  type ClassYear,
  getCostCeiling,
  projectClaims,
} from '@/engine/business/capital-cost-allowance';
import { asCalendarYear, asDate, asMoney, asRate, asShortMoney } from '@/lib/figure';
import { assetNames, messages } from '@/locales/calculators/business/cca';
import { reportMessages } from '@/locales/report';
import { capitalCostAllowanceTable } from '@/rates/capital-cost-allowance';

import { createRatedLine } from './shared/lines';

const { taxYear, classes, fullWriteOff, proposedWriteOff } = capitalCostAllowanceTable;
const PROJECTED_YEAR_COUNT = 10;
const HAS_ADDITIONS = { additions: { atLeast: 1 } };

const CLASS_CONTENTS: readonly [AssetClass, keyof typeof assetNames][] = [
  ['1', 'buildings'],
  ['3', 'olderBuildings'],
  ['6', 'lightBuildings'],
  ['7', 'boats'],
  ['8', 'equipment'],
  ['9', 'aircraft'],
  ['10', 'vehicles'],
  ['10.1', 'costlyCars'],
  ['12', 'smallTools'],
  ['14.1', 'goodwill'],
  ['16', 'taxis'],
  ['17', 'paving'],
  ['43', 'machinery'],
  ['43.1', 'cleanEnergy'],
  ['44', 'patents'],
  ['46', 'networks'],
  ['50', 'computers'],
  ['53', 'olderMachinery'],
  ['54', 'zeroEmissionCars'],
  ['55', 'zeroEmissionTaxis'],
  ['56', 'zeroEmissionEquipment'],
];

export const cca = defineCalculator({
  id: 'cca',
  inputs: {
    assetClass: {
      type: 'choice',
      label: messages.assetClass,
      options: CLASS_CONTENTS.map(([value, name]) => ({
        value,
        label: messages.classOption({ number: value, name: assetNames[name], rate: asRate(classes.rates[value]) }),
      })),
      default: '8',
    },
    additions: {
      type: 'money',
      label: messages.additions({ year: taxYear }),
      help: messages.additionsHelp,
      variants: [{ when: { assetClass: ['10.1', '54'] }, help: messages.vehicleAdditionsHelp }],
      example: 10_000,
      showWhen: { assetClass: { not: classes.closedToAdditions } },
    },
    unrecoverableTaxRate: {
      type: 'percent',
      label: messages.unrecoverableTaxRate,
      showWhen: { ...HAS_ADDITIONS, assetClass: ['10.1', '54'] },
    },
    openingBalance: { type: 'money', label: messages.openingBalance, help: messages.openingBalanceHelp },
    disposals: {
      type: 'money',
      label: messages.disposals,
      help: messages.disposalsHelp,
      group: messages.salesGroup,
      showWhen: { assetClass: { not: ['10.1'] } },
    },
    isClassEmpty: {
      type: 'switch',
      label: messages.isClassEmpty,
      variants: [{ when: { assetClass: '10.1' }, label: messages.vehicleSold }],
      group: messages.salesGroup,
    },
    isFromRelatedPerson: {
      type: 'switch',
      label: messages.isFromRelatedPerson,
      group: messages.firstYearGroup,
      showWhen: HAS_ADDITIONS,
    },
    usesProposedWriteOff: {
      type: 'switch',
      label: messages.proposedWriteOff,
      help: messages.proposedWriteOffHelp({ date: asDate(proposedWriteOff.acquiredFrom) }),
      group: messages.firstYearGroup,
      showWhen: {
        ...HAS_ADDITIONS,
        isFromRelatedPerson: false,
        assetClass: { not: [...proposedWriteOff.excludedClasses, ...fullWriteOff.classes] },
      },
    },
  },
  compute(activity) {
    const year = calculateClassYear(activity);
    const outcome = (['recapture', 'terminalLoss'] as const).find((key) => year[key] > 0) ?? 'allowance';
    return {
      headline: createMoneyLine(messages, outcome, year[outcome]),
      summary: messages[`${outcome}Summary`],
      sideFigures: [
        { key: 'classRate', label: messages.classRate, figure: asRate(classes.rates[activity.assetClass]) },
        createMoneyLine(messages, 'closingBalance', year.closingBalance),
      ],
      notices: createNotices(activity),
      sections: [{ title: reportMessages.breakdown, lines: createLines(activity, year) }],
      assumptions: [messages.yearAssumption({ year: taxYear }), messages.scopeAssumption],
      buildTables: () => [
        {
          title: messages.laterYears,
          headings: [reportMessages.year, messages.claim, messages.balance],
          rows: projectClaims(activity.assetClass, year, PROJECTED_YEAR_COUNT).map((claim, index) => ({
            label: asCalendarYear(taxYear + index),
            cells: [asMoney(claim.allowance), asMoney(claim.closingBalance)],
          })),
        },
      ],
    };
  },
});

function createNotices({ assetClass, additions, usesProposedWriteOff }: ClassActivity): Notice[] {
  const notices: Notice[] = [];
  const ceiling = getCostCeiling(assetClass);
  if (ceiling !== null && additions > ceiling)
    notices.push({ tone: 'info', message: messages.ceilingNotice({ ceiling: asShortMoney(ceiling) }) });
  const passengerCeiling = getCostCeiling('10.1');
  if (assetClass === '10' && passengerCeiling !== null && additions > passengerCeiling)
    notices.push({
      tone: 'warning',
      message: messages.passengerVehicleNotice({ ceiling: asShortMoney(passengerCeiling) }),
    });
  if (usesProposedWriteOff) notices.push({ tone: 'warning', message: messages.proposalNotice });
  return notices;
}

function createLines({ openingBalance, disposals }: ClassActivity, year: ClassYear): Line[] {
  const optionalDeduction = { role: 'subtract', hideWhenZero: true } as const;
  const hasFirstYearClaim = year.allowance > 0 && year.capitalCost > disposals;
  return [
    createMoneyLine(messages, 'openingBalance', openingBalance),
    createMoneyLine(messages, 'capitalCost', year.capitalCost, { hideWhenZero: true }),
    createMoneyLine(messages, 'disposals', disposals, optionalDeduction),
    createMoneyLine(messages, 'recapture', year.recapture, { hideWhenZero: true }),
    createRatedLine(messages, 'allowance', year.allowanceParts, {
      role: 'subtract',
      note: hasFirstYearClaim ? messages[year.firstYearRule] : undefined,
    }),
    createMoneyLine(messages, 'terminalLoss', year.terminalLoss, optionalDeduction),
    createMoneyLine(messages, 'deniedLoss', year.deniedLoss, optionalDeduction),
    createMoneyLine(messages, 'closingBalance', year.closingBalance, { role: 'total' }),
  ];
}
