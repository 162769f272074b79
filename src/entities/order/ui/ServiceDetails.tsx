import Package from 'lucide-react-native/icons/package';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Users from 'lucide-react-native/icons/users';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet} from 'react-native';
import type {Order} from '@domain/order';
import {formatEgp} from '@/shared/i18n/format';
import {RADIUS} from '@/shared/theme/tokens';
import {useColors} from '@/shared/theme/useColors';
import {Badge} from '@/shared/ui/Badge';
import {Column, Row} from '@/shared/ui/Layout';
import {LiveSection} from '@/shared/ui/LiveContent';
import {SkeletonBlock} from '@/shared/ui/Skeleton';
import {useParcelPhoto} from '../model/orderHooks';

const PHOTO_HEIGHT = 160;

/** What is particular to the order's service: items, goods estimate, parcel size and photo, or passengers. */
export function ServiceDetails({order}: {order: Order}): ReactElement | null {
  const {t} = useTranslation();
  const colors = useColors();
  const photo = useParcelPhoto(order);
  const items = order.stops.flatMap(stop => stop.items);

  if (order.serviceType === 'delivery' && items.length === 0) {
    return null;
  }
  return (
    <Column gap="sm">
      <Row gap="sm" isWrapping>
        {order.goodsEstimate !== null && (
          <Badge
            tone="caution"
            icon={ShoppingBag}
            label={t('order.goodsEstimate', {
              amount: formatEgp(order.goodsEstimate),
            })}
          />
        )}
        {order.parcelSize !== null && (
          <Badge
            icon={Package}
            label={t('order.parcelOfSize', {
              size: t(`order.parcelSize.${order.parcelSize}`),
            })}
          />
        )}
        {order.passengerCount !== null && (
          <Badge
            icon={Users}
            label={t('order.passengerCount', {count: order.passengerCount})}
          />
        )}
        {items.map((item, index) => (
          <Badge key={index} label={item} />
        ))}
      </Row>
      {order.hasParcelPhoto && (
        <LiveSection
          source={photo}
          skeleton={<SkeletonBlock height={PHOTO_HEIGHT} />}>
          {({photoUrl}) => (
            <Image
              accessible
              aria-label={t('order.parcelPhoto')}
              source={{uri: photoUrl}}
              resizeMode="contain"
              style={[styles.photo, {backgroundColor: colors.inset}]}
            />
          )}
        </LiveSection>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  photo: {height: PHOTO_HEIGHT, borderRadius: RADIUS.control},
});
