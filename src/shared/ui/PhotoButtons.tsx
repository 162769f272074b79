import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {usePhotoPicker, type PhotoKind} from '../lib/usePhotoPicker';
import {Button} from './Button';
import {Column, Row} from './Layout';
import {Notice} from './Notice';

interface PhotoButtonsProps {
  kind: PhotoKind;
  hasPhoto: boolean;
  onChange: (photoUrl: string | null) => void;
}

/** Takes, chooses or removes a photo, and explains a denied camera or an unusable file. */
export function PhotoButtons({
  kind,
  hasPhoto,
  onChange,
}: PhotoButtonsProps): ReactElement {
  const {t} = useTranslation();
  const {pickPhoto, errorText} = usePhotoPicker(kind, onChange);

  return (
    <Column gap="sm">
      <Row gap="sm" align="stretch">
        <Button
          variant="secondary"
          isCompact
          isFlexible
          icon={Camera}
          label={t('common.photo.camera')}
          onPress={() => pickPhoto('camera')}
        />
        <Button
          variant="secondary"
          isCompact
          isFlexible
          icon={ImageIcon}
          label={t('common.photo.library')}
          onPress={() => pickPhoto('library')}
        />
      </Row>
      {hasPhoto && (
        <Button
          variant="text"
          isCompact
          label={t('common.photo.remove')}
          onPress={() => onChange(null)}
        />
      )}
      {errorText !== undefined && <Notice tone="caution" text={errorText} />}
    </Column>
  );
}
