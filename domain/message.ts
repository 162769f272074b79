/** `messages/{id}`. A conversation is one `orderId` and `driverId` pair. */
export interface Message {
  id: string;
  orderId: string;
  customerId: string;
  driverId: string;
  senderId: string;
  text: string;
  /** The server's time of the write. */
  sentAt: number;
  readAt: number | null;
}
