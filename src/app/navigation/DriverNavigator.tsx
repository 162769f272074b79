import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Navigation from 'lucide-react-native/icons/navigation';
import Radar from 'lucide-react-native/icons/radar';
import UserRound from 'lucide-react-native/icons/user-round';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDriverProfileSync} from '@/entities/driver/model/driverStore';
import {useOutboxSender} from '@/entities/message/model/useOutboxSender';
import {useDriverOfferSync} from '@/entities/offer/model/driverOfferStore';
import {useOrderSync} from '@/entities/order/model/useOrderSync';
import {useActiveTabRedirect} from '@/features/driver-active/model/useActiveTabRedirect';
import {ActiveScreen} from '@/features/driver-active/ui/ActiveScreen';
import {CollectCashSheet} from '@/features/driver-active/ui/CollectCashSheet';
import {ConfirmArrivalSheet} from '@/features/driver-active/ui/ConfirmArrivalSheet';
import {DriverCancelSheet} from '@/features/driver-active/ui/DriverCancelSheet';
import {useLocationSharing} from '@/features/driver-location/model/useLocationSharing';
import {useRequestSync} from '@/features/driver-requests/model/requestStore';
import {QuoteScreen} from '@/features/driver-requests/ui/QuoteScreen';
import {RequestsScreen} from '@/features/driver-requests/ui/RequestsScreen';
import {DriverOrderScreen} from '@/features/earnings/ui/DriverOrderScreen';
import {EarningsScreen} from '@/features/earnings/ui/EarningsScreen';
import {ProfileScreen} from '@/features/profile/ui/ProfileScreen';
import type {DriverTabRoutes} from '@/shared/navigation/driverRoutes';
import {ACCOUNT_SCREENS} from './accountScreens';
import {CONVERSATION_SCREENS} from './conversationScreens';
import {
  createTabOptions,
  SHEET_OPTIONS,
  Stack,
  STACK_OPTIONS,
  useTabBarOptions,
} from './navigators';

const Tab = createBottomTabNavigator<DriverTabRoutes>();

function DriverTabs(): ReactElement {
  const {t} = useTranslation();
  useActiveTabRedirect();

  return (
    <Tab.Navigator screenOptions={useTabBarOptions()}>
      <Tab.Screen
        name="Requests"
        component={RequestsScreen}
        options={createTabOptions(t('common.tabs.requests'), Radar)}
      />
      <Tab.Screen
        name="Active"
        component={ActiveScreen}
        options={createTabOptions(t('common.tabs.active'), Navigation)}
      />
      <Tab.Screen
        name="Earnings"
        component={EarningsScreen}
        options={createTabOptions(t('common.tabs.earnings'), ChartColumn)}
      />
      <Tab.Screen
        name="ProfileTab"
        component={ProfileScreen}
        options={createTabOptions(t('common.tabs.profile'), UserRound)}
      />
    </Tab.Navigator>
  );
}

export function DriverNavigator({userId}: {userId: string}): ReactElement {
  useOrderSync(userId, 'driver');
  useDriverProfileSync(userId);
  useDriverOfferSync(userId);
  useRequestSync(userId);
  useLocationSharing();
  useOutboxSender();

  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="DriverTabs" component={DriverTabs} />
      <Stack.Screen name="Quote" component={QuoteScreen} />
      <Stack.Screen name="DriverOrder" component={DriverOrderScreen} />
      {ACCOUNT_SCREENS}
      {CONVERSATION_SCREENS}
      <Stack.Group screenOptions={SHEET_OPTIONS}>
        <Stack.Screen name="ConfirmArrival" component={ConfirmArrivalSheet} />
        <Stack.Screen name="CollectCash" component={CollectCashSheet} />
        <Stack.Screen name="DriverCancel" component={DriverCancelSheet} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
