import type { Entitlement } from '@mbt/domain';

export interface Offer {
  /** The terms as the user reads them. A store gives its own, with the local price. */
  terms: string;
  /** No money is taken. */
  test: boolean;
}

export type BillingResult =
  { status: 'success'; entitlement: Entitlement } | { status: 'cancelled' } | { status: 'failure'; message: string };

export interface BillingService {
  /** Null when nothing is on sale. Rejects when that cannot be found out. */
  getOffer(): Promise<Offer | null>;
  purchase(): Promise<BillingResult>;
  restore(): Promise<BillingResult>;
  /** The last one verified, from the device. */
  currentEntitlement(): Entitlement | null;
}
