export type PurchaseOutcome =
  | 'purchased'
  | 'restored'
  | 'pending'
  | 'cancelled'
  | 'refused'
  | 'nothingToRestore'
  | 'unreachable'
  | 'timedOut';

export const OUTCOME_MESSAGES: Record<PurchaseOutcome, string> = {
  purchased: "You're subscribed. Thank you!",
  restored: 'Your subscription is restored',
  pending: 'Waiting for approval. Your subscription starts as soon as the store confirms it.',
  cancelled: 'Purchase cancelled. Nothing was charged.',
  refused: "The store didn't accept the purchase. Nothing was charged.",
  nothingToRestore: 'No subscription found to restore',
  unreachable: "Couldn't reach the store",
  timedOut: 'The store is taking too long to answer',
};

export function isFailure(outcome: PurchaseOutcome): boolean {
  return outcome === 'refused' || outcome === 'unreachable' || outcome === 'timedOut';
}
