import {useAcknowledgementStore} from '@/entities/driver/model/acknowledgementStore';
import {useDriverProfileStore} from '@/entities/driver/model/driverStore';
import {useConversationStore} from '@/entities/message/model/conversationStore';
import {useOutboxStore} from '@/entities/message/model/outboxStore';
import {
  useContactsStore,
  useOrderStore,
} from '@/entities/order/model/orderStore';
import {useRecentPlacesStore} from '@/entities/place/model/recentPlacesStore';
import {useSessionStore} from '@/entities/session/model/sessionStore';
import {
  useWalletHistoryStore,
  useWalletStore,
} from '@/entities/wallet/model/walletStore';
import type {UserStoreLifecycle} from '@/shared/lib/userStore';

/** Everything that the app saves on the device. */
export const USER_STORES: UserStoreLifecycle[] = [
  useSessionStore,
  useDriverProfileStore,
  useAcknowledgementStore,
  useOrderStore,
  useContactsStore,
  useWalletStore,
  useWalletHistoryStore,
  useOutboxStore,
  useConversationStore,
  useRecentPlacesStore,
];
