export const FREE_TIER = { questionsPerDay: 3, pendingBets: 50 } as const;
export const OFFLINE_TRUST_DAYS = 7;

export const DAY_MS = 86_400_000;

export interface Entitlement {
  premium: boolean;
  /** Null when premium has no end, or was never held. */
  expiresAt: string | null;
  lastVerifiedAt: string;
}

/** Whether a cached entitlement still unlocks premium, with no word from the server since it was verified. */
export function holdsPremium(entitlement: Entitlement | null, now: Date): boolean {
  if (!entitlement?.premium) return false;
  const { expiresAt, lastVerifiedAt } = entitlement;
  if (expiresAt !== null && Date.parse(expiresAt) <= now.getTime()) return false;
  // The window runs both ways, so that winding the clock back does not stretch it for ever.
  return Math.abs(now.getTime() - Date.parse(lastVerifiedAt)) <= OFFLINE_TRUST_DAYS * DAY_MS;
}

/** Ask only before logging a new pending bet. Editing, settling, reopening and sync are never limited. */
export const mayAddPendingBet = (pendingCount: number, premium: boolean): boolean =>
  premium || pendingCount < FREE_TIER.pendingBets;

/** Questions are counted by the day in UTC. */
export const questionDay = (now: Date): string => now.toISOString().slice(0, 10);
