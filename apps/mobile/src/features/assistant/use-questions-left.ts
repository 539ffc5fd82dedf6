import { FREE_TIER, questionDay } from '@mbt/domain';
import { useSyncExternalStore } from 'react';
import { watchAllowance } from '@/features/premium/use-premium';
import { profile } from '@/services/profile';

function questionsLeft(): number | null {
  const { allowance } = profile.store.getState();
  if (!allowance || allowance.questionsLeft === null) return null;
  const countedToday = questionDay(new Date(allowance.entitlement.lastVerifiedAt)) === questionDay(new Date());
  return countedToday ? allowance.questionsLeft : FREE_TIER.questionsPerDay;
}

/** Null with premium, and until the server has said. It is only shown: the server decides whether to answer. */
export const useQuestionsLeft = (): number | null => useSyncExternalStore(watchAllowance, questionsLeft);
