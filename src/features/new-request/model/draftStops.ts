import {MIN_STOP_COUNT} from '@domain/limits';
import type {StopKind} from '@domain/order';
import type {StopInput} from '@domain/schemas/orders';
import type {User} from '@domain/user';

/** A row of the form. It has only a `kind` until its address is chosen. */
export type DraftStop = StopInput | {kind: StopKind};

/** The row that the stop editor replaces, or the insertion point when `isNew` is true. */
export interface StopTarget {
  index: number;
  kind: StopKind;
  isNew: boolean;
}

export function isCompleteStop(stop: DraftStop): stop is StopInput {
  return 'address' in stop;
}

export function isOwnContact(stop: StopInput, user: User): boolean {
  return stop.contactPhone === user.phone && stop.contactName === user.name;
}

/** Reuses an empty row of `kind`. Otherwise a pickup follows the last pickup, and a drop-off is appended. */
export function findNewStopTarget(
  stops: DraftStop[],
  kind: StopKind,
): StopTarget {
  const emptyIndex = stops.findIndex(
    stop => stop.kind === kind && !isCompleteStop(stop),
  );
  if (emptyIndex !== -1) {
    return {index: emptyIndex, kind, isNew: false};
  }
  const index =
    kind === 'pickup'
      ? stops.findLastIndex(stop => stop.kind === 'pickup') + 1
      : stops.length;
  return {index, kind, isNew: true};
}

export function insertStop(
  stops: DraftStop[],
  index: number,
  stop: DraftStop,
): DraftStop[] {
  return [...stops.slice(0, index), stop, ...stops.slice(index)];
}

/** Adds an empty row of the missing kind when fewer than `MIN_STOP_COUNT` rows remain. */
export function padStops(stops: DraftStop[]): DraftStop[] {
  if (stops.length >= MIN_STOP_COUNT) {
    return stops;
  }
  return stops[0]?.kind === 'pickup'
    ? [...stops, {kind: 'dropoff'}]
    : [{kind: 'pickup'}, ...stops];
}
