/** Prefills the subject of a new ticket. */
export type TicketTopic =
  | 'fee_dispute'
  | 'cancel_order'
  | 'order_help'
  | 'approval'
  | 'remaining_balance';

export type ConversationRoutes = {
  Chat: {orderId: string};
  Support: undefined;
  NewTicket: {orderId?: string; topic?: TicketTopic; text?: string} | undefined;
  Ticket: {ticketId: string};
};
