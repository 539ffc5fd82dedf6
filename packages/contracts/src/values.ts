import { dec, isCurrencyCode, limitProblem, TEXT_LIMITS, type NumberKind } from '@mbt/domain';
import { z } from 'zod';

/** Text that passes one of the domain's checks, so that a form and the server refuse it in the same words. */
export const textWithout = (problemOf: (text: string) => string | null | undefined) =>
  z.string().superRefine((text, context) => {
    const problem = problemOf(text);
    if (problem) context.addIssue(problem);
  });

export const currencyCodeSchema = z.string().refine(isCurrencyCode, 'Use a currency code such as GBP');

const isDecimal = (text: string) => text.length <= 2 * TEXT_LIMITS.number && /^\d+(\.\d+)?$/.test(text);

export const limitedDecimal = (kind: NumberKind) =>
  textWithout((text) => (isDecimal(text) ? limitProblem(kind, dec(text)) : 'Use a decimal number such as "0.02"'));
