import type {Role, SelectableRole} from './user';

export type TicketStatus = 'open' | 'answered' | 'closed';

/** `tickets/{id}` */
export interface Ticket {
  id: string;
  userId: string;
  userName: string;
  userRole: SelectableRole;
  orderId: string | null;
  orderCode: string | null;
  /** True while the linked order is active. Such tickets lead the agents' queue. */
  hasActiveOrder: boolean;
  subject: string;
  status: TicketStatus;
  lastMessagePreview: string;
  closedBy: string | null;
  createdAt: number;
  updatedAt: number;
}

/** `tickets/{ticketId}/ticketMessages/{id}` */
export interface TicketMessage {
  id: string;
  ticketId: string;
  senderId: string;
  senderRole: Role;
  text: string;
  sentAt: number;
}
