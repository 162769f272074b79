import type {OrderStatus, ServiceType, StopKind} from '@domain/order';
import {i18n} from '@/shared/i18n/i18n';

/** The i18next context that selects a key's `_ride` variant: a passenger is never "delivered". */
export function getServiceContext(
  serviceType: ServiceType,
): 'ride' | undefined {
  return serviceType === 'ride' ? 'ride' : undefined;
}

export function formatStatus(
  status: OrderStatus,
  serviceType: ServiceType,
): string {
  return i18n.t(`order.status.${status}`, {
    context: getServiceContext(serviceType),
  });
}

export function formatStopKind(
  kind: StopKind,
  serviceType: ServiceType,
): string {
  return i18n.t(`order.stopKind.${kind}`, {
    context: getServiceContext(serviceType),
  });
}
