import type {ReactElement} from 'react';
import {Text} from '../ui/Text';
import {MAP_METADATA} from './mapMetadata';

export function MapAttribution(): ReactElement | null {
  return MAP_METADATA.attribution === null ? null : (
    <Text variant="small" color="textSecondary">
      {MAP_METADATA.attribution}
    </Text>
  );
}
