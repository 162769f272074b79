import {useBottomSheet} from '@gorhom/bottom-sheet';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Order} from '@domain/order';
import {SIZE, TYPOGRAPHY} from '@/shared/theme/tokens';
import {Column, Row} from '@/shared/ui/Layout';
import {Caption} from '@/shared/ui/Text';
import {Touchable} from '@/shared/ui/Touchable';
import {formatServiceDetails} from '../model/formatServiceDetails';

const HIT_SLOP = (SIZE.touchTarget - TYPOGRAPHY.caption.lineHeight) / 2;

/** One line of service details in a map's sheet. A press expands the sheet to the full details. */
export function ServiceDetailsLink({
  order,
}: {
  order: Order;
}): ReactElement | null {
  const {t} = useTranslation();
  const {expand} = useBottomSheet();
  const details = formatServiceDetails(order);

  if (details === '') {
    return null;
  }
  return (
    <Touchable hitSlop={HIT_SLOP} onPress={() => expand()}>
      <Row gap="sm">
        <Column isFlexible>
          <Caption color="textPrimary" numberOfLines={1}>
            {details}
          </Caption>
        </Column>
        <Caption weight="bold" color="accentText">
          {t('order.details')}
        </Caption>
      </Row>
    </Touchable>
  );
}
