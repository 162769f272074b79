export function DriverNavigator(): null {
  return null;
}
