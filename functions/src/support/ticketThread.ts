import type {Ticket, TicketMessage} from '@domain/ticket';
import {
  assertOwner,
  requireActiveUser,
  type CallerWithRole,
} from '../callable/authorization';
import {getTicketMessagesCollection} from '../database/collections';
import {
  assertFound,
  readDocuments,
  type TransactionContext,
} from '../database/transaction';

const PREVIEW_LENGTH = 100;

/** Truncates by code point, because half of a surrogate pair is not valid text. */
export function buildMessagePreview(text: string): string {
  return Array.from(text.replace(/\s+/g, ' '))
    .slice(0, PREVIEW_LENGTH)
    .join('');
}

/** Reads a ticket for its owner or an agent. */
export async function readAccessibleTicket(
  tx: TransactionContext,
  caller: CallerWithRole,
  ticketId: string,
): Promise<Ticket> {
  const [user, ticket] = await readDocuments(
    tx,
    tx.users.doc(caller.uid),
    tx.tickets.doc(ticketId),
  );
  requireActiveUser(user);
  assertFound(ticket, `ticketId=${ticketId}`);
  if (caller.role !== 'agent') {
    assertOwner(caller.uid, ticket.userId);
  }
  return ticket;
}

export function writeTicketMessage(
  tx: TransactionContext,
  sender: CallerWithRole,
  message: Pick<TicketMessage, 'id' | 'ticketId' | 'text'>,
): void {
  tx.transaction.create(
    getTicketMessagesCollection(tx.db, message.ticketId).doc(message.id),
    {
      ...message,
      senderId: sender.uid,
      senderRole: sender.role,
      sentAt: tx.nowMs,
    },
  );
}
