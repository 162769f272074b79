export function TicketQueueScreen(): null {
  return null;
}
