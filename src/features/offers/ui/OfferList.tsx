import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Animated, {FadeInDown, LinearTransition} from 'react-native-reanimated';
import type {Offer} from '@domain/offer';
import {useAnnouncement} from '@/shared/lib/useAnnouncement';
import {useFrozenWhileTouched} from '@/shared/lib/useFrozenWhileTouched';
import {ChipGroup} from '@/shared/ui/ChipGroup';
import {Icon} from '@/shared/ui/Icon';
import {Column, Row} from '@/shared/ui/Layout';
import {ScrollContent} from '@/shared/ui/Screen';
import {Caption} from '@/shared/ui/Text';
import {
  findOfferHighlight,
  OFFER_SORT_KEYS,
  sortOffers,
  type OfferSortKey,
} from '../model/offerSorting';
import {OfferCard} from './OfferCard';

export function OfferList({offers}: {offers: Offer[]}): ReactElement {
  const {t} = useTranslation();
  const [sortKey, setSortKey] = useState<OfferSortKey>('price');
  const [shownOffers, touchHandlers] = useFrozenWhileTouched(offers);
  useAnnouncement(t('offers.countAnnouncement', {offerCount: offers.length}));

  return (
    <ScrollContent>
      <ChipGroup
        label={t('offers.sortBy')}
        options={OFFER_SORT_KEYS}
        value={sortKey}
        getOptionLabel={key => t(`offers.sort.${key}`)}
        onChange={setSortKey}
      />
      <Column gap="md" role="list" {...touchHandlers}>
        {sortOffers(shownOffers, sortKey).map((offer, index) => (
          <Animated.View
            key={offer.id}
            role="listitem"
            entering={FadeInDown}
            layout={LinearTransition}>
            <OfferCard
              offer={offer}
              highlight={findOfferHighlight(offer, shownOffers)}
              isFirst={index === 0}
            />
          </Animated.View>
        ))}
      </Column>
      <Row gap="sm" justify="center">
        <Icon icon={ShieldCheck} size={16} color="textSecondary" />
        <Caption style={styles.footnote}>{t('offers.priceIsFinal')}</Caption>
      </Row>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  footnote: {flexShrink: 1},
});
