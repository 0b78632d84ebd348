import { createInterface } from 'node:readline';

import { z } from 'zod';

import { getToday } from '@/lib/today';
import { LANGUAGES } from '@/locales/i18n';

import { answerRequest, type CalcAnswer, createErrorAnswer } from './answer-request';
import { listCalculators } from './list-calculators';

const requestSchema = z.object({
  calculator: z.string(),
  inputs: z.record(z.string(), z.unknown()).optional(),
  language: z.enum(LANGUAGES).optional(),
  today: z.iso.date().optional(),
});

function answerLine(line: string): CalcAnswer {
  let json: unknown;
  try {
    json = JSON.parse(line);
  } catch (error) {
    return createErrorAnswer({ request: String(error) });
  }
  const request = requestSchema.safeParse(json);
  return request.success ? answerRequest(request.data) : createErrorAnswer({ request: z.prettifyError(request.error) });
}

if (process.argv.includes('--list')) {
  console.log(JSON.stringify(listCalculators(getToday())));
} else {
  createInterface({ input: process.stdin }).on('line', (line) => {
    if (line.trim() === '') return;
    const { values, errors, text } = answerLine(line);
    console.log(JSON.stringify({ values, errors, text }));
  });
}
