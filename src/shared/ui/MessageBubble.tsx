import type {LucideIcon} from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatTime, joinDetails} from '../i18n/format';
import type {ColorName} from '../theme/colors';
import {RADIUS, SPACING} from '../theme/tokens';
import {useColors} from '../theme/useColors';
import {Icon} from './Icon';
import {Row} from './Layout';
import {Text} from './Text';
import {UserText} from './UserText';

export type DeliveryStatus = 'pending' | 'sent' | 'read' | 'failed';

export interface DisplayMessage {
  id: string;
  text: string;
  sentAt: number;
  isOwn: boolean;
  senderName?: string;
  status?: DeliveryStatus;
}

interface BubbleColors {
  background: ColorName;
  border?: ColorName;
  text: ColorName;
  detail: ColorName;
}

const RECEIVED_COLORS: BubbleColors = {
  background: 'card',
  border: 'outline',
  text: 'textPrimary',
  detail: 'textSecondary',
};
const SENT_COLORS: BubbleColors = {
  background: 'ownBubble',
  text: 'onAccent',
  detail: 'onAccent',
};
const OWN_COLORS: Record<DeliveryStatus, BubbleColors> = {
  pending: {...SENT_COLORS, background: 'unsentBubble'},
  sent: SENT_COLORS,
  read: SENT_COLORS,
  failed: {
    background: 'accentTint',
    border: 'accentText',
    text: 'textPrimary',
    detail: 'accentText',
  },
};

const STATUS_ICONS: Record<DeliveryStatus, LucideIcon> = {
  pending: Clock,
  sent: Check,
  read: CheckCheck,
  failed: CircleAlert,
};

export function MessageBubble({
  message: {text, sentAt, isOwn, senderName, status},
}: {
  message: DisplayMessage;
}): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const palette = isOwn ? OWN_COLORS[status ?? 'sent'] : RECEIVED_COLORS;
  const statusText = status && t(`chat.status.${status}`);
  const timeText =
    status === 'pending' || status === 'failed' ? null : formatTime(sentAt);

  return (
    <View
      accessible
      role="article"
      aria-label={joinDetails(senderName, text, timeText, statusText)}
      style={[
        styles.bubble,
        isOwn ? styles.own : styles.received,
        {
          backgroundColor: colors[palette.background],
          borderColor: colors[palette.border ?? palette.background],
        },
      ]}>
      {senderName !== undefined && (
        <Text variant="caption" weight="bold" color="accentText">
          {senderName}
        </Text>
      )}
      <UserText selectable color={palette.text} text={text} />
      <Row gap="xs" justify="flex-end">
        <Text variant="small" weight="regular" color={palette.detail}>
          {timeText ?? statusText}
        </Text>
        {status && (
          <Icon
            icon={STATUS_ICONS[status]}
            size={15}
            color={status === 'read' ? 'readMark' : palette.detail}
          />
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '82%',
    gap: 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  own: {alignSelf: 'flex-end', borderBottomEndRadius: SPACING.xs},
  received: {alignSelf: 'flex-start', borderBottomStartRadius: SPACING.xs},
});
