import Search from 'lucide-react-native/icons/search';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {OrderSummary} from '@/entities/order/ui/OrderSummary';
import {joinDetails} from '@/shared/i18n/format';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Icon} from '@/shared/ui/Icon';
import {StateIllustration} from '@/shared/ui/illustrations/StateIllustration';
import {PagedList} from '@/shared/ui/PagedList';
import {Screen} from '@/shared/ui/Screen';
import {TextField} from '@/shared/ui/TextField';
import {useOrderLookup} from '../model/useOrderLookup';
import {AccountCard} from './AccountCard';

export function OrderLookupScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const [searchText, setSearchText] = useState('');
  const {kind, user, orders} = useOrderLookup(searchText);

  return (
    <Screen
      title={t('common.tabs.orders')}
      headerContent={
        <TextField
          isLabelHidden
          label={t('agent.lookup.label')}
          placeholder={t('agent.lookup.label')}
          leading={<Icon icon={Search} color="textSecondary" />}
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="search"
          value={searchText}
          onChangeText={setSearchText}
        />
      }>
      <PagedList
        source={orders}
        layout="rows"
        header={user && <AccountCard user={user} />}
        getSectionTitle={() =>
          t(kind === 'latest' ? 'agent.lookup.latest' : 'agent.lookup.results')
        }
        renderItem={order => (
          <OrderSummary
            order={order}
            title={joinDetails(order.orderCode, order.customerName)}
            onPress={() =>
              navigation.navigate('AgentOrder', {orderId: order.id})
            }
          />
        )}
        emptyState={
          <EmptyState
            illustration={<StateIllustration name="search" />}
            title={t(
              kind === 'incomplete'
                ? 'agent.lookup.keepTyping'
                : 'agent.lookup.noOrders',
            )}
            body={t(`agent.lookup.empty.${kind}`)}
          />
        }
      />
    </Screen>
  );
}
