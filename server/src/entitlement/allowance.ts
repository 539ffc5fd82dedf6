import type { Allowance } from '@mbt/contracts';
import type { Context } from '../context';
import { questionsLeftToday } from './questions';
import { readEntitlement } from './store';

export async function readAllowance(context: Context, userId: string): Promise<Allowance> {
  const entitlement = await readEntitlement(context, userId);
  return { entitlement, questionsLeft: entitlement.premium ? null : await questionsLeftToday(context, userId) };
}
