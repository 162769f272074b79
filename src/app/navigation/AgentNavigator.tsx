export function AgentNavigator(): null {
  return null;
}
