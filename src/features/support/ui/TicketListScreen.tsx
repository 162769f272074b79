export function TicketListScreen(): null {
  return null;
}
