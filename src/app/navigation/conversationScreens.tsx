import {TicketListScreen} from '@/features/support/ui/TicketListScreen';
import {Stack} from './navigators';

/** The chat and support screens of customers and drivers. */
export const CONVERSATION_SCREENS = (
  <>
    <Stack.Screen name="Support" component={TicketListScreen} />
  </>
);
