import {useState} from 'react';
import type {Order} from '@domain/order';
import {isActiveStatus} from '@domain/orderStatus';
import type {Conversation} from '@/entities/message/api/messageQueries';
import {useOrder, useOrderContacts} from '@/entities/order/model/orderHooks';
import {useCurrentUser} from '@/entities/session/model/sessionStore';
import type {LiveData} from '@/shared/api/liveData';
import {formatName} from '@/shared/i18n/format';

interface ChatState {
  order: LiveData<Order>;
  /** Null until the order has had a driver. */
  conversation: Conversation | null;
  recipientName: string | null;
  /** Null unless the order is active. */
  recipientPhone: string | null;
  isActive: boolean;
}

/** A driver's cancellation removes them from the order, while their open chat stays readable. */
function useLastAssignedOrder(order: Order | undefined): Order | undefined {
  const [assignedOrder, setAssignedOrder] = useState(order);
  if (order?.driverId && order !== assignedOrder) {
    setAssignedOrder(order);
  }
  return assignedOrder;
}

export function useChat(orderId: string): ChatState {
  const isDriver = useCurrentUser().role === 'driver';
  const order = useOrder(orderId);
  const assignedOrder = useLastAssignedOrder(order.data);
  const isActive =
    order.data !== undefined && isActiveStatus(order.data.status);
  const contacts = useOrderContacts(isActive ? orderId : undefined).data;

  if (!assignedOrder?.driverId) {
    return {
      order,
      conversation: null,
      recipientName: null,
      recipientPhone: null,
      isActive,
    };
  }
  const {customerId, driverId, customerName, driver} = assignedOrder;
  return {
    order,
    conversation: {orderId, customerId, driverId},
    recipientName: formatName(isDriver ? customerName : driver?.name),
    recipientPhone:
      (isDriver ? contacts?.customerPhone : contacts?.driverPhone) ?? null,
    isActive,
  };
}
