/** Amounts are integer piastres, durations are milliseconds and distances are metres. */

export const PIASTRES_PER_EGP = 100;
export const SECOND_MS = 1_000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const MIN_PRICE = 5 * PIASTRES_PER_EGP;
export const MIN_TOP_UP_AMOUNT = 10 * PIASTRES_PER_EGP;
/** Upper bound of a price, a top-up, a refund and an adjustment. */
export const MAX_AMOUNT = 50_000 * PIASTRES_PER_EGP;
export const CANCELLATION_FEE = 10 * PIASTRES_PER_EGP;

export const MIN_STOP_COUNT = 2;
export const MAX_STOP_COUNT = 6;
export const MAX_ITEM_COUNT = 30;
export const MAX_PASSENGER_COUNT = 7;
export const MAX_ETA_MINUTES = 180;
export const MAX_UNFINISHED_ORDER_COUNT = 5;
export const MAX_RATING_STARS = 5;

export const MAX_NAME_LENGTH = 60;
export const MAX_PLATE_LENGTH = 16;
export const MAX_ADDRESS_LENGTH = 200;
export const MAX_NOTE_LENGTH = 500;
export const MAX_MESSAGE_LENGTH = 2_000;
export const MAX_SUBJECT_LENGTH = 120;
export const MAX_ITEM_LENGTH = 100;
/** Photo limits apply to the length of the JPEG or PNG data URL. */
export const MAX_PROFILE_PHOTO_LENGTH = 30 * 1024;
export const MAX_PARCEL_PHOTO_LENGTH = 300 * 1024;

export const NEARBY_RADIUS_METERS = 5_000;
export const ARRIVAL_RADIUS_METERS = 300;

export const ORDER_EXPIRY_MS = 10 * MINUTE_MS;
export const RATING_WINDOW_MS = 7 * DAY_MS;
export const ACTIVE_LOCATION_INTERVAL_MS = 5 * SECOND_MS;
export const IDLE_LOCATION_INTERVAL_MS = 30 * SECOND_MS;
export const LOCATION_STALE_TIMEOUT_MS = MINUTE_MS;
export const DRIVER_PRESENCE_TIMEOUT_MS = 2 * MINUTE_MS;

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_EXPIRY_MS = 5 * MINUTE_MS;
export const SIGN_IN_CODE_RESEND_INTERVAL_MS = MINUTE_MS;
export const MAX_SIGN_IN_CODE_ATTEMPT_COUNT = 5;
export const MAX_SIGN_IN_CODES_PER_HOUR = 5;

export const PAGE_SIZE = 20;
