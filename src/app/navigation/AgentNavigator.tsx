import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Inbox from 'lucide-react-native/icons/inbox';
import Search from 'lucide-react-native/icons/search';
import UserRound from 'lucide-react-native/icons/user-round';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {OrderLookupScreen} from '@/features/agent-lookup/ui/OrderLookupScreen';
import {AgentOrderScreen} from '@/features/agent-order/ui/AgentOrderScreen';
import {TranscriptScreen} from '@/features/agent-order/ui/TranscriptScreen';
import {AgentCancelSheet} from '@/features/agent-refund/ui/AgentCancelSheet';
import {AgentRefundSheet} from '@/features/agent-refund/ui/AgentRefundSheet';
import {RejectDriverSheet} from '@/features/agent-reviews/ui/RejectDriverSheet';
import {ReviewsScreen} from '@/features/agent-reviews/ui/ReviewsScreen';
import {AdjustWalletSheet} from '@/features/agent-wallet/ui/AdjustWalletSheet';
import {CustomerWalletScreen} from '@/features/agent-wallet/ui/CustomerWalletScreen';
import {ProfileScreen} from '@/features/profile/ui/ProfileScreen';
import {TicketQueueScreen} from '@/features/support/ui/TicketQueueScreen';
import {TicketScreen} from '@/features/support/ui/TicketScreen';
import type {AgentTabRoutes} from '@/shared/navigation/agentRoutes';
import {ACCOUNT_SCREENS} from './accountScreens';
import {
  createTabOptions,
  SHEET_OPTIONS,
  Stack,
  STACK_OPTIONS,
  useTabBarOptions,
} from './navigators';

const Tab = createBottomTabNavigator<AgentTabRoutes>();

function AgentTabs(): ReactElement {
  const {t} = useTranslation();
  return (
    <Tab.Navigator screenOptions={useTabBarOptions()}>
      <Tab.Screen
        name="TicketQueue"
        component={TicketQueueScreen}
        options={createTabOptions(t('common.tabs.tickets'), Inbox)}
      />
      <Tab.Screen
        name="OrderLookup"
        component={OrderLookupScreen}
        options={createTabOptions(t('common.tabs.orders'), Search)}
      />
      <Tab.Screen
        name="Reviews"
        component={ReviewsScreen}
        options={createTabOptions(t('common.tabs.reviews'), ClipboardCheck)}
      />
      <Tab.Screen
        name="ProfileTab"
        component={ProfileScreen}
        options={createTabOptions(t('common.tabs.profile'), UserRound)}
      />
    </Tab.Navigator>
  );
}

export function AgentNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="AgentTabs" component={AgentTabs} />
      <Stack.Screen name="Ticket" component={TicketScreen} />
      <Stack.Screen name="AgentOrder" component={AgentOrderScreen} />
      <Stack.Screen name="Transcript" component={TranscriptScreen} />
      <Stack.Screen name="CustomerWallet" component={CustomerWalletScreen} />
      {ACCOUNT_SCREENS}
      <Stack.Group screenOptions={SHEET_OPTIONS}>
        <Stack.Screen name="AgentCancel" component={AgentCancelSheet} />
        <Stack.Screen name="AgentRefund" component={AgentRefundSheet} />
        <Stack.Screen name="AdjustWallet" component={AdjustWalletSheet} />
        <Stack.Screen name="RejectDriver" component={RejectDriverSheet} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
