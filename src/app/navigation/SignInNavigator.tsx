export function SignInNavigator(): null {
  return null;
}
export function NewAccountNavigator(): null {
  return null;
}
