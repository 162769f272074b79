import {useFormContext} from 'react-hook-form';
import {calculateAvailableAmount} from '@domain/wallet';
import {useOwnWallet} from '@/entities/wallet/model/walletHooks';
import type {SchemaForm} from '@/shared/lib/useSchemaForm';
import type {RequestSchema} from './requestSchema';
import type {RequestValues} from './requestValues';

/** The form that `RequestNavigator` shares between its screens. */
export function useRequestForm(): SchemaForm<RequestValues, RequestSchema> {
  return useFormContext();
}

export function useAvailableAmount(): number {
  const wallet = useOwnWallet().data;
  return wallet ? calculateAvailableAmount(wallet) : 0;
}
