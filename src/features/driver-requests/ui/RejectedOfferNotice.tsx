import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Offer} from '@domain/offer';
import {IconTile} from '@/shared/ui/Icon';
import {IconButton} from '@/shared/ui/IconButton';
import {Column} from '@/shared/ui/Layout';
import {ListRow} from '@/shared/ui/ListRow';
import {
  describeRejectedOffer,
  dismissRejectedOffer,
} from '../model/rejectedOffer';

export function RejectedOfferNotice({offer}: {offer: Offer}): ReactElement {
  const {t} = useTranslation();
  const {title, body} = describeRejectedOffer(offer);

  return (
    <Column role="status" aria-live="polite">
      <ListRow
        isTitleBold
        leading={<IconTile icon={Info} tone="caution" />}
        title={title}
        subtitle={body}
        trailing={
          <IconButton
            variant="plain"
            icon={X}
            label={t('common.dismiss')}
            onPress={() => dismissRejectedOffer(offer)}
          />
        }
      />
    </Column>
  );
}
