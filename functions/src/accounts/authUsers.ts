import type {Auth} from 'firebase-admin/auth';

function ignoreUserNotFound(error: {code?: string}): null {
  if (error.code !== 'auth/user-not-found') {
    throw error;
  }
  return null;
}

/** Returns the uid of the Firebase Authentication user with this E.164 number. */
export async function findOrCreateAuthUser(
  auth: Auth,
  phoneNumber: string,
): Promise<string> {
  const existingUser = await auth
    .getUserByPhoneNumber(phoneNumber)
    .catch(ignoreUserNotFound);
  return (existingUser ?? (await auth.createUser({phoneNumber}))).uid;
}

export async function deleteAuthUser(auth: Auth, uid: string): Promise<void> {
  await auth.deleteUser(uid).catch(ignoreUserNotFound);
}
