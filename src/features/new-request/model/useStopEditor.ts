import {useState} from 'react';
import type {ServiceType} from '@domain/order';
import {addRecentPlace} from '@/entities/place/model/recentPlacesStore';
import {getMappedPosition} from '@/entities/position/model/mappedPosition';
import {useCurrentUser} from '@/entities/session/model/sessionStore';
import {useSchemaForm} from '@/shared/lib/useSchemaForm';
import {MAP_METADATA} from '@/shared/map/mapMetadata';
import {useCloseWhen} from '@/shared/navigation/useCloseWhen';
import {
  insertStop,
  isCompleteStop,
  padStops,
  type DraftStop,
  type StopTarget,
} from './draftStops';
import {createStopValues, stopFormSchema, type StopForm} from './stopValues';
import {useRequestForm} from './useRequestForm';

export interface StopEditorState {
  form: StopForm;
  serviceType: ServiceType;
  /** Includes the edited stop. */
  stopCount: number;
  /** False until the stop has been saved once. */
  isExistingStop: boolean;
  hasDraft: boolean;
  saveStop: () => void;
  removeStop: () => void;
}

/** Edits a copy of one stop. The request changes only in `saveStop` and `removeStop`. */
export function useStopEditor(target: StopTarget): StopEditorState {
  const user = useCurrentUser();
  const [userPosition] = useState(getMappedPosition);
  const requestForm = useRequestForm();
  const [{stops, serviceType}] = useState(() => requestForm.getValues());
  const [isCommitted, setIsCommitted] = useState(false);

  const editedStop = (target.isNew ? null : stops[target.index]) ?? {
    kind: target.kind,
  };
  const otherStops = stops.filter(stop => stop !== editedStop);
  const defaultPosition =
    userPosition ?? otherStops.findLast(isCompleteStop) ?? MAP_METADATA.center;
  const form: StopForm = useSchemaForm(stopFormSchema, {
    ...createStopValues(editedStop, user, defaultPosition),
    index: target.index,
  });

  useCloseWhen(isCommitted);

  function commitStops(nextStops: DraftStop[]): void {
    requestForm.setValue('stops', nextStops, {
      shouldDirty: true,
      shouldValidate: true,
    });
    setIsCommitted(true);
  }

  const saveStop = form.handleSubmit(
    ({
      index,
      contactType,
      contactName = user.name,
      contactPhone = user.phone,
      ...fields
    }) => {
      addRecentPlace(fields);
      commitStops(
        insertStop(otherStops, index, {...fields, contactName, contactPhone}),
      );
    },
  );

  return {
    form,
    serviceType,
    stopCount: otherStops.length + 1,
    isExistingStop: isCompleteStop(editedStop),
    hasDraft: form.formState.isDirty && !isCommitted,
    saveStop,
    removeStop: () => commitStops(padStops(otherStops)),
  };
}
