export function TrackingScreen(): null {
  return null;
}
