export function AcceptOfferSheet(): null {
  return null;
}
