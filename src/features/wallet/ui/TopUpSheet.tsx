export function TopUpSheet(): null {
  return null;
}
