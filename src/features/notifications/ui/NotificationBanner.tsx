import type {LucideIcon} from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Headset from 'lucide-react-native/icons/headset';
import IdCard from 'lucide-react-native/icons/id-card';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Route from 'lucide-react-native/icons/route';
import Tag from 'lucide-react-native/icons/tag';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wallet from 'lucide-react-native/icons/wallet';
import X from 'lucide-react-native/icons/x';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import Animated, {FadeInUp} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SECOND_MS} from '@domain/limits';
import type {NotificationPayload} from '@domain/notification';
import {useIsAppActive} from '@/shared/lib/useIsAppActive';
import type {LocalNotification} from '@/shared/services/deviceServices';
import type {Tone} from '@/shared/theme/colors';
import {createShadow, SPACING} from '@/shared/theme/tokens';
import {useColors} from '@/shared/theme/useColors';
import {Card} from '@/shared/ui/Card';
import {IconTile} from '@/shared/ui/Icon';
import {IconButton} from '@/shared/ui/IconButton';
import {Column, Row} from '@/shared/ui/Layout';
import {ListRow} from '@/shared/ui/ListRow';

const DISMISS_TIMEOUT_MS = 8 * SECOND_MS;

const TILE_BY_TYPE: Record<
  NotificationPayload['type'],
  {icon: LucideIcon; tone: Tone}
> = {
  request_nearby: {icon: MapPin, tone: 'accent'},
  offer_received: {icon: Tag, tone: 'accent'},
  offer_accepted: {icon: CircleCheck, tone: 'positive'},
  status_changed: {icon: Route, tone: 'info'},
  order_cancelled: {icon: CircleX, tone: 'caution'},
  refund_issued: {icon: Undo2, tone: 'positive'},
  wallet_adjusted: {icon: Wallet, tone: 'info'},
  message_received: {icon: MessageCircle, tone: 'info'},
  ticket_replied: {icon: Headset, tone: 'info'},
  approval_changed: {icon: IdCard, tone: 'info'},
};

interface NotificationBannerProps {
  notification: LocalNotification;
  onPress: () => void;
  onDismiss: () => void;
}

export function NotificationBanner({
  notification,
  onPress,
  onDismiss,
}: NotificationBannerProps): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isAppActive = useIsAppActive();

  // A banner that arrives in the background waits for the user's return.
  useEffect(() => {
    if (!isAppActive) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(notification.title);
    const timer = setTimeout(onDismiss, DISMISS_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [notification, isAppActive, onDismiss]);

  return (
    <Animated.View
      role="alert"
      entering={FadeInUp}
      style={[styles.banner, {top: insets.top + SPACING.xs}]}>
      <Card style={[styles.card, createShadow(colors)]}>
        <Row>
          <Column isFlexible>
            <ListRow
              isTitleBold
              leading={
                <IconTile {...TILE_BY_TYPE[notification.payload.type]} />
              }
              title={notification.title}
              subtitle={notification.body}
              trailing={false}
              onPress={onPress}
            />
          </Column>
          <IconButton
            variant="plain"
            icon={X}
            label={t('common.dismiss')}
            onPress={onDismiss}
          />
        </Row>
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {position: 'absolute', start: SPACING.sm, end: SPACING.sm},
  card: {padding: SPACING.md},
});
