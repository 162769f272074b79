import type {CallableInput} from '@domain/callables';
import {requireRole} from '../callable/authorization';
import type {CallContext} from '../callable/context';
import {runTransaction, updateDocument} from '../database/transaction';
import {readAccessibleTicket} from './ticketThread';

export async function closeTicket(
  context: CallContext,
  {ticketId}: CallableInput<'closeTicket'>,
): Promise<void> {
  const caller = requireRole(context, 'customer', 'driver', 'agent');

  await runTransaction(context, async tx => {
    const ticket = await readAccessibleTicket(tx, caller, ticketId);
    if (ticket.status !== 'closed') {
      updateDocument(tx, tx.tickets.doc(ticketId), {
        status: 'closed',
        closedBy: caller.uid,
        updatedAt: tx.nowMs,
      });
    }
  });
}
