import {
  orderBy,
  query,
  where,
  type DocumentReference,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import type {Ticket, TicketMessage, TicketStatus} from '@domain/ticket';
import {getCollectionRef, getDocumentRef} from '@/shared/api/collections';

export function getTicketRef(
  firestore: Firestore,
  ticketId: string,
): DocumentReference<Ticket> {
  return getDocumentRef(firestore, 'tickets', ticketId);
}

export function createUserTicketsQuery(
  firestore: Firestore,
  userId: string,
): Query<Ticket> {
  return query(
    getCollectionRef<Ticket>(firestore, 'tickets'),
    where('userId', '==', userId),
    orderBy('updatedAt', 'desc'),
  );
}

/** Open tickets: those on an active order first, then the oldest. Other statuses: the latest change first. */
export function createTicketQueueQuery(
  firestore: Firestore,
  status: TicketStatus,
): Query<Ticket> {
  const ordering =
    status === 'open'
      ? [orderBy('hasActiveOrder', 'desc'), orderBy('createdAt')]
      : [orderBy('updatedAt', 'desc')];
  return query(
    getCollectionRef<Ticket>(firestore, 'tickets'),
    where('status', '==', status),
    ...ordering,
  );
}

export function createTicketMessagesQuery(
  firestore: Firestore,
  ticketId: string,
): Query<TicketMessage> {
  return query(
    getCollectionRef<TicketMessage>(
      firestore,
      `tickets/${ticketId}/ticketMessages`,
    ),
    orderBy('sentAt', 'desc'),
  );
}
