import { FreeBetSection } from './free-bet-section';
import { useAvailableFreeBets } from './use-free-bets';

export function HeldFreeBets({ accountId }: { accountId: string }) {
  const held = (useAvailableFreeBets() ?? []).filter(({ freeBet }) => freeBet.accountId === accountId);
  return <FreeBetSection title="Free bets held" freeBets={held} />;
}
