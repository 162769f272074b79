import {createUserStore} from '@/shared/lib/userStore';

/** The server times up to which the driver has seen finished orders and rejected offers. */
export const useAcknowledgementStore = createUserStore('acknowledgements', {
  orderAcknowledgedAt: 0,
  offerAcknowledgedAt: 0,
});
