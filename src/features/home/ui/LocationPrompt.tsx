import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {isPermissionMissing} from '@/entities/position/model/locationStatus';
import {useLocationPermissionRequest} from '@/entities/position/model/positionStore';
import {Button} from '@/shared/ui/Button';
import {IconTile} from '@/shared/ui/Icon';
import {Column, Row} from '@/shared/ui/Layout';
import {Caption} from '@/shared/ui/Text';
import type {LocationIssue} from '../model/useHome';

export function LocationPrompt({issue}: {issue: LocationIssue}): ReactElement {
  const {t} = useTranslation();
  const requestPermission = useLocationPermissionRequest();

  return (
    <Row gap="md">
      {issue === 'undetermined' ? (
        <IconTile icon={LocateFixed} tone="info" />
      ) : (
        <IconTile icon={MapPinOff} tone="caution" />
      )}
      <Column isFlexible>
        <Caption color="textPrimary">{t(`home.location.${issue}`)}</Caption>
      </Column>
      {issue !== 'outside' && isPermissionMissing(issue) && (
        <Button
          variant="tinted"
          isCompact
          label={t(`home.locationAction.${issue}`)}
          onPress={requestPermission}
        />
      )}
    </Row>
  );
}
