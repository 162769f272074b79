export function TicketScreen(): null {
  return null;
}
