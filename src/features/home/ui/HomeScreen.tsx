import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Order} from '@domain/order';
import {useCurrentUser} from '@/entities/session/model/sessionStore';
import {formatFirstName} from '@/shared/i18n/format';
import {MapScreen} from '@/shared/map/MapScreen';
import {Column, Row} from '@/shared/ui/Layout';
import {Caption, Heading, Text} from '@/shared/ui/Text';
import {useHome} from '../model/useHome';
import {HomeMap} from './HomeMap';
import {HomeTopBar} from './HomeTopBar';
import {LocationPrompt} from './LocationPrompt';
import {ResumeOrderCard} from './ResumeOrderCard';
import {ServiceTiles} from './ServiceTiles';

function renderOrder(order: Order): ReactElement {
  return <ResumeOrderCard key={order.id} order={order} />;
}

export function HomeScreen(): ReactElement {
  const {t} = useTranslation();
  const user = useCurrentUser();
  const {visibleOrders, overflowOrders, locationIssue, hasCompactTiles} =
    useHome();
  const hasOverflow = overflowOrders.length > 0;

  return (
    <MapScreen
      renderMap={sheetHeight => <HomeMap sheetHeight={sheetHeight} />}
      topBar={<HomeTopBar />}
      details={hasOverflow && overflowOrders.map(renderOrder)}>
      <Column>
        <Heading
          variant={hasCompactTiles ? 'heading' : 'title'}
          numberOfLines={2}>
          {t('home.title', {name: formatFirstName(user.name)})}
        </Heading>
        {!hasCompactTiles && (
          <Text color="textSecondary">{t('home.subtitle')}</Text>
        )}
      </Column>
      <ServiceTiles isCompact={hasCompactTiles} />
      {locationIssue && <LocationPrompt issue={locationIssue} />}
      {visibleOrders.length > 0 && (
        <Row justify="space-between" isWrapping>
          <Heading variant="body" weight="bold">
            {t('home.activeOrders')}
          </Heading>
          {hasOverflow && (
            <Caption>
              {t('home.showAllOrders', {
                orderCount: visibleOrders.length + overflowOrders.length,
              })}
            </Caption>
          )}
        </Row>
      )}
      {visibleOrders.map(renderOrder)}
    </MapScreen>
  );
}
