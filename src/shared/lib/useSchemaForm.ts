import {yupResolver} from '@hookform/resolvers/yup';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type {AnyObjectSchema, InferType} from 'yup';

export type SchemaForm<
  Values extends FieldValues,
  Schema extends AnyObjectSchema,
> = UseFormReturn<Values, unknown, InferType<Schema>>;

/** A form whose fields hold what was typed, and whose submit handler receives the schema's output. */
export function useSchemaForm<
  Values extends FieldValues,
  Schema extends AnyObjectSchema,
>(schema: Schema, defaultValues: Values): SchemaForm<Values, Schema> {
  return useForm<Values, unknown, InferType<Schema>>({
    resolver: yupResolver(schema as AnyObjectSchema),
    defaultValues: defaultValues as DefaultValues<Values>,
  });
}
