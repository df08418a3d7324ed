import type { BillingFailureReason } from '@/services/billing';
import type { BillingRequest } from '@/stores/purchase.store';

interface BillingMessage {
  tone: 'info' | 'warning' | 'danger';
  title: string;
  message: string;
}

const PENDING_MESSAGE: BillingMessage = {
  tone: 'info',
  title: 'Purchase pending',
  message: 'The store is waiting for payment or approval. Ads go away as soon as it confirms.',
};

const NOT_OWNED_MESSAGE: BillingMessage = {
  tone: 'info',
  title: 'No purchase found',
  message: 'Check that this phone is signed in to the store account that you bought it with.',
};

const RESTORED_MESSAGE: BillingMessage = {
  tone: 'info',
  title: 'Purchase restored',
  message: 'The store confirmed your purchase.',
};

const FAILURE_EXPLANATIONS = {
  timeout: 'The store did not answer within 15 seconds. A late confirmation still counts.',
  storeUnavailable: 'The store could not be reached. Try again later.',
  productUnavailable: 'The store does not offer this purchase at the moment. Try again later.',
  notAllowed: 'Purchases are not available on this phone or store account.',
  declined: 'The store could not take the payment. Check your payment method and try again.',
};

const describeFailure = (subject: string, reason: BillingFailureReason): BillingMessage => {
  switch (reason) {
    case 'offline':
      return {
        tone: 'warning',
        title: 'Needs a connection',
        message: 'Connect to the internet and try again.',
      };
    case 'cancelled':
      return { tone: 'info', title: `${subject} cancelled`, message: 'You have not been charged.' };
    default:
      return { tone: 'danger', title: `${subject} failed`, message: FAILURE_EXPLANATIONS[reason] };
  }
};

/** What to tell the user about the last request, or about a purchase that is still pending. */
export const describeBillingState = (
  lastRequest: BillingRequest | null,
  isPending: boolean,
): BillingMessage | null => {
  const result = lastRequest?.result;
  const isRestore = lastRequest?.operation === 'restore';
  if (result?.status === 'failed') {
    return describeFailure(isRestore ? 'Restore' : 'Purchase', result.reason);
  }
  if (isPending) return PENDING_MESSAGE;
  if (result?.status === 'notOwned') return NOT_OWNED_MESSAGE;
  return isRestore && result?.status === 'owned' ? RESTORED_MESSAGE : null;
};
