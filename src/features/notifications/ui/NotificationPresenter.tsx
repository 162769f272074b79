export function NotificationPresenter(): null {
  return null;
}
