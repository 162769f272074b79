import Clock from 'lucide-react-native/icons/clock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Offer} from '@domain/offer';
import {DriverRow} from '@/entities/driver/ui/DriverRow';
import {formatDistance, formatEgp, joinDetails} from '@/shared/i18n/format';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import type {Tone} from '@/shared/theme/colors';
import {Amount} from '@/shared/ui/Amount';
import {Badge} from '@/shared/ui/Badge';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {Row} from '@/shared/ui/Layout';
import type {OfferSortKey} from '../model/offerSorting';

const HIGHLIGHT_TONES: Record<OfferSortKey, Tone> = {
  price: 'positive',
  eta: 'info',
  rating: 'caution',
};

interface OfferCardProps {
  offer: Offer;
  highlight: OfferSortKey | undefined;
  isFirst: boolean;
}

export function OfferCard({
  offer,
  highlight,
  isFirst,
}: OfferCardProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Card>
      <DriverRow
        driver={offer.driver}
        photoUrl={offer.driverPhotoUrl}
        trailing={<Amount amount={offer.price} />}
      />
      <Row gap="sm">
        <Row gap="xs" isWrapping isFlexible>
          <Badge
            icon={Clock}
            label={joinDetails(
              t('common.minutes', {count: offer.etaMinutes}),
              formatDistance(offer.distanceMeters),
            )}
          />
          {highlight && (
            <Badge
              tone={HIGHLIGHT_TONES[highlight]}
              label={t(`offers.highlight.${highlight}`)}
            />
          )}
        </Row>
        <Button
          isCompact
          requiresConnection
          variant={isFirst ? 'primary' : 'tinted'}
          label={t('offers.accept')}
          accessibilityLabel={t('offers.acceptLabel', {
            name: offer.driver.name,
            price: formatEgp(offer.price),
          })}
          onPress={() =>
            navigation.navigate('AcceptOffer', {orderId: offer.orderId, offer})
          }
        />
      </Row>
    </Card>
  );
}
