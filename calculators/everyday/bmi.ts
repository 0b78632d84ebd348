import {
  defineCalculator,
  defineInputs,
  type GaugeChart,
  type InputValues,
  isRejection,
  type Notice,
  type Table,
  type Tone,
  type ValuesOf,
} from '@/calculators/model';
import { calculateBmi, getNormalWeightRange, WEIGHT_CLASSES, type WeightClass } from '@/engine/everyday/health';
import { convertUnits } from '@/engine/everyday/units';
import { asNumber, asText, type NumericFigure } from '@/lib/figure';
import { roundToDecimals } from '@/lib/format-number';
import { messages } from '@/locales/calculators/everyday/bmi';
import { everydayMessages } from '@/locales/calculators/everyday/shared';
import { unitSymbols } from '@/locales/calculators/everyday/units';
import type { Message } from '@/locales/message';
import { reportMessages } from '@/locales/report';
import { healthTable } from '@/rates/health';

import { bodyInputs, getBodyLinkValues, getWeightUnit, readBody, sexInput } from './shared/body';
import { convertBodyValues, convertMeasurement, MEASUREMENT_DECIMALS } from './shared/body-units';
import { asMeasure } from './shared/figures';
import { createWorkedLine } from './shared/working';

const { classStarts, minAge, olderAdultAge } = healthTable.bmi;
const GAUGE_RANGE = { min: 14, max: 45 };

const CLASS_DETAILS: Record<WeightClass, { tone: Tone; risk: Message }> = {
  underweight: { tone: 'info', risk: messages.increasedRisk },
  normal: { tone: 'success', risk: messages.leastRisk },
  overweight: { tone: 'warning', risk: messages.increasedRisk },
  obeseClass1: { tone: 'danger', risk: messages.highRisk },
  obeseClass2: { tone: 'danger', risk: messages.veryHighRisk },
  obeseClass3: { tone: 'danger', risk: messages.extremelyHighRisk },
};

const waistInput = { type: 'decimal', label: messages.waist, nullable: true, group: messages.waist } as const;

const inputs = defineInputs({
  ...bodyInputs,
  units: { ...bodyInputs.units, convertValues: convertBodyAndWaistValues },
  waistCm: { ...waistInput, suffix: unitSymbols.centimetre, min: 40, max: 300, showWhen: { units: 'metric' } },
  waistInches: { ...waistInput, suffix: unitSymbols.inch, min: 16, max: 118, showWhen: { units: 'imperial' } },
  sex: { ...sexInput, group: messages.waist, showWhen: [{ waistCm: { atLeast: 1 } }, { waistInches: { atLeast: 1 } }] },
});

export const bmi = defineCalculator({
  id: 'bmi',
  inputs,
  compute(values) {
    const body = readBody(values);
    if (isRejection(body)) return body;

    const { bmi: index, weightClass } = calculateBmi(body);
    const figure = asNumber(index, { decimals: 1 });
    const height = asMeasure(body.heightCm / 100, 'metre', 4);
    const weightUnit = getWeightUnit(values);
    const normalRange = getNormalWeightRange(body.heightCm, weightUnit);
    const min = asMeasure(normalRange.min, weightUnit);
    const max = asMeasure(normalRange.max, weightUnit);
    const bmiLine = createWorkedLine({ key: 'bmi', label: messages.yourBmi, figure }, [
      [asMeasure(body.weightKg, 'kilogram'), '÷', height],
      '÷',
      height,
    ]);

    return {
      headline: bmiLine,
      summary: messages.summary({ min, max }),
      badge: null,
      sideFigures: [
        { key: 'weightClass', label: messages.weightClass, figure: asText(weightClass, messages[weightClass]) },
        { key: 'risk', label: messages.risk, figure: asText(weightClass, CLASS_DETAILS[weightClass].risk) },
      ],
      notices: listWaistNotices(values),
      sections: [
        {
          title: reportMessages.breakdown,
          lines: [
            bmiLine,
            {
              key: 'normalWeightMin',
              label: messages.normalWeightMin,
              note: messages.fromBmi({ bmi: classStarts.normal }),
              figure: min,
            },
            {
              key: 'normalWeightMax',
              label: messages.normalWeightMax,
              note: messages.underBmi({ bmi: classStarts.overweight }),
              figure: max,
            },
          ],
        },
      ],
      links: [{ calculatorId: 'calories', values: { ...getBodyLinkValues(values), sex: values.sex } }],
      assumptions: [
        messages.scopeAssumption({ minAge }),
        messages.limitAssumption({ olderAdultAge }),
        everydayMessages.source({ source: messages.classSource }),
      ],
      buildCharts: () => [createGauge(figure, weightClass)],
      buildTables: () => [createClassTable(weightClass)],
    };
  },
});

function convertBodyAndWaistValues(values: InputValues): InputValues {
  return {
    ...convertBodyValues(values),
    waistCm: convertMeasurement(values.waistInches, 'inch', 'centimetre'),
    waistInches: convertMeasurement(values.waistCm, 'centimetre', 'inch'),
  };
}

function listWaistNotices({ waistCm, waistInches, sex }: ValuesOf<typeof inputs>): Notice[] {
  const waist = waistCm ?? waistInches;
  if (waist === null) return [];
  const unit = waistCm === null ? 'inch' : 'centimetre';
  const exactThreshold = convertUnits(healthTable.waist.increasedRiskFromCm[sex], 'centimetre', unit).value;
  // Rounded like a converted waist, so that a waist at the threshold stays at it in inches.
  const threshold = roundToDecimals(exactThreshold, MEASUREMENT_DECIMALS);
  const params = { threshold: asMeasure(threshold, unit) };
  return [
    waist >= threshold
      ? { tone: 'warning', message: messages.waistAtRisk(params) }
      : { tone: 'success', message: messages.waistBelowThreshold(params) },
  ];
}

/** Undefined for the last class, which has no upper limit. */
function findClassEnd(classIndex: number): number | undefined {
  const nextClass = WEIGHT_CLASSES[classIndex + 1];
  return nextClass && classStarts[nextClass];
}

function createGauge(figure: NumericFigure, ownClass: WeightClass): GaugeChart {
  return {
    type: 'gauge',
    title: messages.gaugeTitle,
    figure,
    min: GAUGE_RANGE.min,
    bands: WEIGHT_CLASSES.map((weightClass, index) => ({
      upTo: findClassEnd(index) ?? GAUGE_RANGE.max,
      label: messages[weightClass],
      tone: CLASS_DETAILS[weightClass].tone,
    })),
    activeBandIndex: WEIGHT_CLASSES.indexOf(ownClass),
  };
}

function describeClassRange(start: number, end: number | undefined): Message {
  if (end === undefined) return messages.rangeFrom({ start });
  return start === 0 ? messages.rangeUnder({ end }) : messages.range({ start, last: asNumber(end - 0.1) });
}

function createClassTable(ownClass: WeightClass): Table {
  return {
    title: messages.classTableTitle,
    headings: [messages.weightClass, messages.bmi, messages.risk],
    rows: WEIGHT_CLASSES.map((weightClass, index) => ({
      label: messages[weightClass],
      cells: [
        asText(weightClass, describeClassRange(classStarts[weightClass], findClassEnd(index))),
        asText(weightClass, CLASS_DETAILS[weightClass].risk),
      ],
      highlighted: weightClass === ownClass,
    })),
  };
}
