import {
  useOrder,
  useOrderContacts,
  useParcelPhoto,
} from '@/entities/order/model/orderHooks';
import {useAvailableAmount} from '@/entities/wallet/model/useAvailableAmount';
import type {LiveData} from '@/shared/api/liveData';
import type {CustomerRoutes} from '@/shared/navigation/customerRoutes';
import {
  createEmptyValues,
  createValuesFromOrder,
  type RequestValues,
} from './requestValues';

export function useInitialValues({
  serviceType,
  sourceOrderId,
}: CustomerRoutes['NewRequest']): LiveData<RequestValues> {
  const availableAmount = useAvailableAmount();
  const order = useOrder(sourceOrderId);
  const contacts = useOrderContacts(sourceOrderId);
  const photo = useParcelPhoto(order.data);

  if (sourceOrderId === undefined) {
    return {data: createEmptyValues(serviceType, availableAmount), error: null};
  }
  if (
    order.data &&
    contacts.data &&
    (photo.data || !order.data.hasParcelPhoto)
  ) {
    const sourceOrder = {
      order: order.data,
      contacts: contacts.data,
      parcelPhotoUrl: photo.data?.photoUrl ?? null,
    };
    return {
      data: createValuesFromOrder(sourceOrder, availableAmount),
      error: null,
    };
  }
  const failedSource = [order, contacts, photo].find(source => source.error);
  return {
    data: undefined,
    error: failedSource?.error ?? null,
    retry: failedSource?.retry,
  };
}
