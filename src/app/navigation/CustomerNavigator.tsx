import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import Headset from 'lucide-react-native/icons/headset';
import House from 'lucide-react-native/icons/house';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Wallet from 'lucide-react-native/icons/wallet';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useOutboxSender} from '@/entities/message/model/useOutboxSender';
import {useOrderSync} from '@/entities/order/model/useOrderSync';
import {usePositionSync} from '@/entities/position/model/positionStore';
import {useWalletSync} from '@/entities/wallet/model/useWalletSync';
import {CancelOrderSheet} from '@/features/cancel-order/ui/CancelOrderSheet';
import {HomeScreen} from '@/features/home/ui/HomeScreen';
import {NewRequestScreen} from '@/features/new-request/ui/NewRequestScreen';
import {AcceptOfferSheet} from '@/features/offers/ui/AcceptOfferSheet';
import {OffersScreen} from '@/features/offers/ui/OffersScreen';
import {OrderDetailScreen} from '@/features/order-detail/ui/OrderDetailScreen';
import {OrdersScreen} from '@/features/orders/ui/OrdersScreen';
import {RateScreen} from '@/features/rate/ui/RateScreen';
import {TicketListScreen} from '@/features/support/ui/TicketListScreen';
import {TopUpSheet} from '@/features/wallet/ui/TopUpSheet';
import {TrackingScreen} from '@/features/tracking/ui/TrackingScreen';
import {WalletScreen} from '@/features/wallet/ui/WalletScreen';
import type {CustomerTabRoutes} from '@/shared/navigation/customerRoutes';
import {ACCOUNT_SCREENS} from './accountScreens';
import {CONVERSATION_SCREENS} from './conversationScreens';
import {
  createTabOptions,
  SHEET_OPTIONS,
  Stack,
  STACK_OPTIONS,
  useTabBarOptions,
} from './navigators';

const Tab = createBottomTabNavigator<CustomerTabRoutes>();

function CustomerTabs(): ReactElement {
  const {t} = useTranslation();
  return (
    <Tab.Navigator screenOptions={useTabBarOptions()}>
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={createTabOptions(t('common.tabs.home'), House)}
      />
      <Tab.Screen
        name="Orders"
        component={OrdersScreen}
        options={createTabOptions(t('common.tabs.orders'), ReceiptText)}
      />
      <Tab.Screen
        name="Wallet"
        component={WalletScreen}
        options={createTabOptions(t('common.tabs.wallet'), Wallet)}
      />
      <Tab.Screen
        name="SupportTab"
        component={TicketListScreen}
        options={createTabOptions(t('common.tabs.support'), Headset)}
      />
    </Tab.Navigator>
  );
}

export function CustomerNavigator({userId}: {userId: string}): ReactElement {
  useOrderSync(userId, 'customer');
  useWalletSync(userId);
  usePositionSync(true);
  useOutboxSender();

  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="CustomerTabs" component={CustomerTabs} />
      <Stack.Screen name="NewRequest" component={NewRequestScreen} />
      <Stack.Screen name="Offers" component={OffersScreen} />
      <Stack.Screen name="Tracking" component={TrackingScreen} />
      <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
      <Stack.Screen name="Rate" component={RateScreen} />
      {ACCOUNT_SCREENS}
      {CONVERSATION_SCREENS}
      <Stack.Group screenOptions={SHEET_OPTIONS}>
        <Stack.Screen name="AcceptOffer" component={AcceptOfferSheet} />
        <Stack.Screen name="CancelOrder" component={CancelOrderSheet} />
        <Stack.Screen name="TopUp" component={TopUpSheet} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
