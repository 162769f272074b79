import type {CallableInput} from '@domain/callables';
import {DomainError} from '@domain/errors';
import {requireRole} from '../callable/authorization';
import type {CallContext} from '../callable/context';
import {
  createIdempotentRequest,
  registerRequest,
} from '../callable/idempotency';
import {
  readDocuments,
  runTransaction,
  updateDocument,
} from '../database/transaction';
import {writeNotification} from '../notifications/writeNotification';
import {
  buildMessagePreview,
  readAccessibleTicket,
  writeTicketMessage,
} from './ticketThread';

export async function replyToTicket(
  context: CallContext,
  input: CallableInput<'replyToTicket'>,
): Promise<void> {
  const caller = requireRole(context, 'customer', 'driver', 'agent');
  const {ticketId, text} = input;
  const request = createIdempotentRequest(context, 'replyToTicket', input);

  await runTransaction(context, async tx => {
    const ticket = await readAccessibleTicket(tx, caller, ticketId);
    const [record] = await readDocuments(tx, request.recordRef);
    if (registerRequest(tx, request, record).isRepeat) {
      return;
    }
    if (ticket.status === 'closed') {
      throw new DomainError('TICKET_CLOSED', `ticketId=${ticketId} is closed`);
    }
    const isAgentReply = caller.role === 'agent';
    writeTicketMessage(tx, caller, {id: request.id, ticketId, text});
    updateDocument(tx, tx.tickets.doc(ticketId), {
      status: isAgentReply ? 'answered' : 'open',
      lastMessagePreview: buildMessagePreview(text),
      updatedAt: tx.nowMs,
    });
    if (isAgentReply) {
      writeNotification(tx, ticket.userId, {type: 'ticket_replied', ticketId});
    }
  });
}
