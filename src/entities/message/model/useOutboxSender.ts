export function useOutboxSender(): null {
  return null;
}
