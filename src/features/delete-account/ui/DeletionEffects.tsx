import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '@/shared/ui/Card';
import {IconTile} from '@/shared/ui/Icon';
import {ListRow} from '@/shared/ui/ListRow';

const EFFECTS = [
  {name: 'personalData', icon: UserRoundX},
  {name: 'records', icon: ReceiptText},
  {name: 'phone', icon: Smartphone},
] as const;

export function DeletionEffects(): ReactElement {
  const {t} = useTranslation();
  return (
    <Card title={t('profile.deletion.effectsTitle')}>
      {EFFECTS.map(({name, icon}) => (
        <ListRow
          key={name}
          leading={<IconTile icon={icon} />}
          title={t(`profile.deletion.effect.${name}.title`)}
          subtitle={t(`profile.deletion.effect.${name}.body`)}
        />
      ))}
    </Card>
  );
}
