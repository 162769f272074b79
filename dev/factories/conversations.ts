import {randomUUID} from 'node:crypto';
import type {CallableInput} from '@domain/callables';
import type {Order} from '@domain/order';
import type {Ticket} from '@domain/ticket';
import {SAMPLE_TEXT} from '../data/sampleText';
import {collections, readDocument} from '../emulatorAdmin';
import type {Account} from './accounts';
import {readOrder} from './orderSteps';

export async function createTicket(
  owner: Account,
  options: Partial<CallableInput<'createTicket'>> = {},
  nowMs?: number,
): Promise<Ticket> {
  const {ticketSubject: subject, ticketText: text} =
    SAMPLE_TEXT[owner.language];
  const {ticketId} = await owner.call(
    'createTicket',
    {idempotencyKey: randomUUID(), subject, text, ...options},
    nowMs,
  );
  return readDocument(collections.tickets, ticketId);
}

export async function replyToTicket(
  sender: Account,
  ticket: Pick<Ticket, 'id'>,
  text: string,
  nowMs?: number,
): Promise<void> {
  await sender.call(
    'replyToTicket',
    {idempotencyKey: randomUUID(), ticketId: ticket.id, text},
    nowMs,
  );
}

export async function sendMessage(
  sender: Account,
  {id: orderId}: Pick<Order, 'id'>,
  text: string,
  sentAt = Date.now(),
): Promise<void> {
  const {customerId, driverId} = await readOrder(orderId);
  if (!driverId) {
    throw new Error(`orderId=${orderId} has no driver and therefore no chat`);
  }
  const ref = collections.messages.doc();
  await ref.create({
    id: ref.id,
    orderId,
    customerId,
    driverId,
    senderId: sender.id,
    text,
    sentAt,
    readAt: null,
  });
}
