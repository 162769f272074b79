interface TimestampLike {
  toMillis(): number;
}

function isTimestamp(value: object): value is TimestampLike {
  return 'toMillis' in value && typeof value.toMillis === 'function';
}

/** Replaces every Firestore Timestamp in `value`, from either SDK, with epoch milliseconds. */
export function convertTimestampsToMillis(value: unknown): unknown {
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  if (isTimestamp(value)) {
    return value.toMillis();
  }
  if (Array.isArray(value)) {
    return value.map(convertTimestampsToMillis);
  }
  return Object.fromEntries(
    Object.entries(value).map(([key, field]) => [
      key,
      convertTimestampsToMillis(field),
    ]),
  );
}
