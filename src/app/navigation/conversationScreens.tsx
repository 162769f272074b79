import {ChatScreen} from '@/features/chat/ui/ChatScreen';
import {NewTicketScreen} from '@/features/support/ui/NewTicketScreen';
import {TicketListScreen} from '@/features/support/ui/TicketListScreen';
import {TicketScreen} from '@/features/support/ui/TicketScreen';
import {Stack} from './navigators';

/** The chat and support screens of customers and drivers. */
export const CONVERSATION_SCREENS = (
  <>
    <Stack.Screen name="Chat" component={ChatScreen} />
    <Stack.Screen name="Support" component={TicketListScreen} />
    <Stack.Screen name="NewTicket" component={NewTicketScreen} />
    <Stack.Screen name="Ticket" component={TicketScreen} />
  </>
);
