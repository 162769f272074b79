import {mixed, type Schema} from 'yup';

/** Applies `schema` while the field `siblingName` equals `siblingValue`. Otherwise the output omits the field. */
export function createConditionalSchema<Value>(
  siblingName: string,
  siblingValue: string,
  schema: Schema<Value>,
): Schema<Value | undefined> {
  return mixed().when(siblingName, ([value], baseSchema) =>
    value === siblingValue ? schema : baseSchema.strip(),
  ) as Schema<Value | undefined>;
}
