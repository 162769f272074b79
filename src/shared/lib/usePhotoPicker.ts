import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ValidationError} from 'yup';
import {
  MAX_PARCEL_PHOTO_LENGTH,
  MAX_PROFILE_PHOTO_LENGTH,
} from '@domain/limits';
import {createPhotoSchema} from '@domain/schemas/fields';
import {translateFieldError} from '../i18n/errorText';
import type {PhotoRequest} from '../services/deviceServices';
import {useServices} from '../services/ServicesContext';

const PHOTO_FORMATS = {
  profile: {
    maxDimensionPixels: 240,
    quality: 0.6,
    schema: createPhotoSchema(MAX_PROFILE_PHOTO_LENGTH),
  },
  parcel: {
    maxDimensionPixels: 960,
    quality: 0.6,
    schema: createPhotoSchema(MAX_PARCEL_PHOTO_LENGTH),
  },
} as const;

export type PhotoKind = keyof typeof PHOTO_FORMATS;

interface PhotoPickerState {
  pickPhoto: (source: PhotoRequest['source']) => Promise<void>;
  errorText: string | undefined;
}

export function usePhotoPicker(
  kind: PhotoKind,
  onPick: (photoUrl: string) => void,
): PhotoPickerState {
  const {t} = useTranslation();
  const {photoPicker} = useServices();
  const [errorText, setErrorText] = useState<string>();
  const {schema, ...format} = PHOTO_FORMATS[kind];

  async function pickPhoto(source: PhotoRequest['source']): Promise<void> {
    setErrorText(undefined);
    const result = await photoPicker.pickPhoto({source, ...format});
    if (result.status === 'picked') {
      await schema.validate(result.photoUrl).then(
        () => onPick(result.photoUrl),
        (error: ValidationError) =>
          setErrorText(translateFieldError(error.message)),
      );
    } else if (result.status !== 'cancelled') {
      setErrorText(
        t(
          result.status === 'denied'
            ? 'common.photo.denied'
            : 'fieldErrors.photoInvalid',
        ),
      );
    }
  }

  return {pickPhoto, errorText};
}
