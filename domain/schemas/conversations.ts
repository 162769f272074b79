import {object} from 'yup';
import {MAX_MESSAGE_LENGTH, MAX_SUBJECT_LENGTH} from '../limits';
import {createTextSchema, idempotencyKeySchema, idSchema} from './fields';

export const messageTextSchema = createTextSchema(MAX_MESSAGE_LENGTH);

export const markMessagesReadSchema = object({orderId: idSchema});

export const createTicketSchema = object({
  idempotencyKey: idempotencyKeySchema,
  subject: createTextSchema(MAX_SUBJECT_LENGTH),
  text: messageTextSchema,
  orderId: idSchema.optional(),
});

export const replyToTicketSchema = object({
  idempotencyKey: idempotencyKeySchema,
  ticketId: idSchema,
  text: messageTextSchema,
});

export const closeTicketSchema = object({ticketId: idSchema});
