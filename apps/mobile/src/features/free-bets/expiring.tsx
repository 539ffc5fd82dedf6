import { expiresSoon } from '@mbt/domain';
import type { ListedFreeBet } from '@/storage/free-bets';
import { FreeBetSection } from './free-bet-section';
import { useAvailableFreeBets } from './use-free-bets';

/** The available free bets that expire within 72 hours, soonest first. */
export function useExpiringFreeBets(): ListedFreeBet[] {
  const now = new Date();
  return (useAvailableFreeBets() ?? []).filter(({ freeBet }) => expiresSoon(freeBet, now));
}

export function ExpiringFreeBets() {
  return <FreeBetSection title="Expiring soon" freeBets={useExpiringFreeBets()} />;
}
