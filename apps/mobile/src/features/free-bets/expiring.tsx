import type { ListedFreeBet } from '@/storage/free-bets';
import { FreeBetSection } from './free-bet-section';
import { useAvailableFreeBets } from './use-free-bets';

/** The available free bets that expire within 72 hours, soonest first. */
export function useExpiringFreeBets(): ListedFreeBet[] {
  return (useAvailableFreeBets() ?? []).filter(({ expiring }) => expiring);
}

export function ExpiringFreeBets() {
  return <FreeBetSection title="Expiring soon" freeBets={useExpiringFreeBets()} />;
}
