import {DeleteAccountScreen} from '@/features/delete-account/ui/DeleteAccountScreen';
import {EditProfileScreen} from '@/features/profile/ui/EditProfileScreen';
import {ProfileScreen} from '@/features/profile/ui/ProfileScreen';
import {SignOutSheet} from '@/features/sign-out/ui/SignOutSheet';
import {SHEET_OPTIONS, Stack} from './navigators';

/** The account screens of every role. */
export const ACCOUNT_SCREENS = (
  <>
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="EditProfile" component={EditProfileScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <Stack.Screen
      name="SignOut"
      component={SignOutSheet}
      options={SHEET_OPTIONS}
    />
  </>
);
