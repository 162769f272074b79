import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {IconTile} from '@/shared/ui/Icon';
import {ListRow} from '@/shared/ui/ListRow';

interface WarningCardProps {
  title: string;
  body: string;
  actionLabel: string;
  onPress: () => void;
}

export function WarningCard({
  title,
  body,
  actionLabel,
  onPress,
}: WarningCardProps): ReactElement {
  return (
    <Card>
      <ListRow
        isTitleBold
        leading={<IconTile icon={TriangleAlert} tone="caution" />}
        title={title}
        subtitle={body}
      />
      <Button
        variant="secondary"
        isCompact
        label={actionLabel}
        onPress={onPress}
      />
    </Card>
  );
}
