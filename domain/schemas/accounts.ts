import {boolean, number, object, string} from 'yup';
import {VEHICLE_TYPES} from '../driver';
import {MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MAX_PLATE_LENGTH} from '../limits';
import {LANGUAGES, SELECTABLE_ROLES} from '../user';
import {
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  REQUIRED_MESSAGE,
  signInCodeSchema,
  signInPhoneSchema,
} from './fields';

export const nameSchema = createTextSchema(MAX_NAME_LENGTH);

export const requestCodeSchema = object({
  phone: signInPhoneSchema,
  language: string().oneOf(LANGUAGES),
});

export const verifyCodeSchema = object({
  phone: signInPhoneSchema,
  code: signInCodeSchema,
});

export const createAccountSchema = object({
  role: string().oneOf(SELECTABLE_ROLES).required(REQUIRED_MESSAGE),
  name: nameSchema,
  language: string().oneOf(LANGUAGES).required(),
  vehicleType: string()
    .oneOf(VEHICLE_TYPES)
    .when('role', {
      is: 'driver',
      then: schema => schema.required(REQUIRED_MESSAGE),
    }),
  plate: createOptionalTextSchema(MAX_PLATE_LENGTH).when('role', {
    is: 'driver',
    then: schema => schema.required(REQUIRED_MESSAGE),
  }),
});

export const setDriverOnlineSchema = object({
  online: boolean().strict().required(),
  lat: latitudeSchema
    .optional()
    .when('online', {is: true, then: schema => schema.required()}),
  lng: longitudeSchema
    .optional()
    .when('online', {is: true, then: schema => schema.required()}),
});

export const updateDriverLocationSchema = object({
  lat: latitudeSchema,
  lng: longitudeSchema,
  heading: number().strict().min(0).max(360),
});

export const setDriverApprovalSchema = object({
  driverId: idSchema,
  approved: boolean().strict().required(),
  reason: createOptionalTextSchema(MAX_NOTE_LENGTH),
});
