import fc from 'fast-check';
import { expect, test } from 'vitest';

import { convertBodyValues } from './body-units';

test('converts metric measurements to feet, inches and pounds', () => {
  // 160 / 2.54 = 62.99 in; 90 / 0.45359237 = 198.42 lb
  expect(convertBodyValues({ units: 'metric', heightCm: 160, weightKg: 90 })).toEqual({
    heightFeet: 5,
    heightInches: 2.99,
    weightLb: 198.42,
  });
});

test('converts imperial measurements to centimetres and kilograms', () => {
  // 70 × 2.54 = 177.8 cm; 180 × 0.45359237 = 81.65 kg
  expect(convertBodyValues({ units: 'imperial', heightFeet: 5, heightInches: 10, weightLb: 180 })).toEqual({
    heightCm: 177.8,
    weightKg: 81.65,
  });
});

test('leaves blank measurements blank', () => {
  expect(convertBodyValues({ units: 'metric', heightCm: 0, weightKg: 0 })).toEqual({
    heightFeet: null,
    heightInches: null,
    weightLb: null,
  });
});

test('whole metric measurements survive a round trip', () => {
  const bodies = fc.record({
    heightCm: fc.integer({ min: 50, max: 272 }),
    weightKg: fc.integer({ min: 10, max: 650 }),
  });
  fc.assert(
    fc.property(bodies, (body) => {
      const imperial = convertBodyValues({ units: 'metric', ...body });
      expect(convertBodyValues({ units: 'imperial', ...imperial })).toEqual(body);
    }),
  );
});

test('whole imperial measurements survive a round trip', () => {
  const bodies = fc.record({
    heightFeet: fc.integer({ min: 2, max: 7 }),
    heightInches: fc.integer({ min: 0, max: 11 }),
    weightLb: fc.integer({ min: 22, max: 1430 }),
  });
  fc.assert(
    fc.property(bodies, (body) => {
      const metric = convertBodyValues({ units: 'imperial', ...body });
      expect(convertBodyValues({ units: 'metric', ...metric })).toEqual(body);
    }),
  );
});
