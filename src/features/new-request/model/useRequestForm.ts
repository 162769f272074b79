import {useFormContext} from 'react-hook-form';
import type {SchemaForm} from '@/shared/lib/useSchemaForm';
import type {RequestSchema} from './requestSchema';
import type {RequestValues} from './requestValues';

/** The form that `RequestNavigator` shares between its screens. */
export function useRequestForm(): SchemaForm<RequestValues, RequestSchema> {
  return useFormContext();
}
