import type { z } from 'zod';
import { ApiError } from './errors';

const MAX_PROBLEMS_SHOWN = 10;
const MAX_PROBLEM_LENGTH = 200;

/** Checks a body or query against its contract, and refuses it with the fields at fault. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;

  const problems = parsed.error.issues
    .slice(0, MAX_PROBLEMS_SHOWN)
    .map(({ path, message }) => [path.join('.') || 'request', message.slice(0, MAX_PROBLEM_LENGTH)] as const);
  const message = problems.map(([field, problem]) => `${field}: ${problem}`).join('; ');
  throw new ApiError('invalid_request', message, { fields: Object.fromEntries(problems) });
}
