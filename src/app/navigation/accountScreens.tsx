import {ProfileScreen} from '@/features/profile/ui/ProfileScreen';
import {Stack} from './navigators';

/** The account screens of every role. */
export const ACCOUNT_SCREENS = (
  <>
    <Stack.Screen name="Profile" component={ProfileScreen} />
  </>
);
