export function CancelOrderSheet(): null {
  return null;
}
