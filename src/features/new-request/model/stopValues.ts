import {number, string} from 'yup';
import type {Coordinates} from '@domain/geo';
import {formatPhone} from '@domain/input/phone';
import type {StopKind} from '@domain/order';
import {nameSchema} from '@domain/schemas/accounts';
import {phoneSchema} from '@domain/schemas/fields';
import {stopSchema} from '@domain/schemas/orders';
import type {User} from '@domain/user';
import type {SchemaForm} from '@/shared/lib/useSchemaForm';
import {createConditionalSchema} from './createConditionalSchema';
import {isCompleteStop, isOwnContact, type DraftStop} from './draftStops';

export const CONTACT_TYPES = ['self', 'other'] as const;

interface StopValues extends Coordinates {
  index: number;
  kind: StopKind;
  address: string;
  note: string;
  contactType: (typeof CONTACT_TYPES)[number];
  contactName: string;
  contactPhone: string;
}

export const stopFormSchema = stopSchema
  .pick(['kind', 'lat', 'lng', 'address', 'note'])
  .shape({
    index: number().required(),
    contactType: string().oneOf(CONTACT_TYPES).required(),
    contactName: createConditionalSchema('contactType', 'other', nameSchema),
    contactPhone: createConditionalSchema('contactType', 'other', phoneSchema),
  });

export type StopForm = SchemaForm<StopValues, typeof stopFormSchema>;

const OWN_CONTACT = {
  contactType: 'self',
  contactName: '',
  contactPhone: '',
} as const;

export function createStopValues(
  stop: DraftStop,
  user: User,
  defaultPosition: Coordinates,
): Omit<StopValues, 'index'> {
  if (!isCompleteStop(stop)) {
    const {lat, lng} = defaultPosition;
    return {kind: stop.kind, lat, lng, address: '', note: '', ...OWN_CONTACT};
  }
  const contact = isOwnContact(stop, user)
    ? OWN_CONTACT
    : {
        contactType: 'other' as const,
        contactPhone: formatPhone(stop.contactPhone),
      };
  return {...stop, note: stop.note ?? '', ...contact};
}
