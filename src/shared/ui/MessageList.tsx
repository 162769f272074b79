import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {formatDay} from '../i18n/format';
import {useLanguage} from '../i18n/useLanguage';
import {SPACING} from '../theme/tokens';
import {Badge} from './Badge';
import {Column, Row} from './Layout';
import {MessageBubble, type DisplayMessage} from './MessageBubble';

const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
};

interface MessageListProps {
  /** Oldest first. */
  messages: DisplayMessage[];
  onLoadOlder: () => void;
}

function MessageRow({
  message,
  previousMessage,
}: {
  message: DisplayMessage;
  previousMessage: DisplayMessage | undefined;
}): ReactElement {
  useLanguage();
  const day = formatDay(message.sentAt);
  const isFirstOfDay =
    !previousMessage || formatDay(previousMessage.sentAt) !== day;

  return (
    <Column gap="sm" style={styles.row}>
      {isFirstOfDay && (
        <Row justify="center" style={styles.day}>
          <Badge label={day} />
        </Row>
      )}
      <MessageBubble message={message} />
    </Column>
  );
}

/** Opens at the newest message, and follows new ones unless the user has scrolled up. */
export function MessageList({
  messages,
  onLoadOlder,
}: MessageListProps): ReactElement {
  const listRef = useRef<FlashListRef<DisplayMessage>>(null);
  const lastMessage = messages.at(-1);
  const ownLastMessageId = lastMessage?.isOwn ? lastMessage.id : null;

  // The user's own new message comes into view from any scroll position.
  useEffect(() => {
    if (ownLastMessageId !== null) {
      listRef.current?.getNativeScrollRef()?.scrollToEnd({animated: false});
    }
  }, [ownLastMessageId]);

  return (
    <FlashList
      ref={listRef}
      data={messages}
      keyExtractor={message => message.id}
      renderItem={({item, index}) => (
        <MessageRow message={item} previousMessage={messages[index - 1]} />
      )}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onStartReached={onLoadOlder}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: SPACING.lg},
  row: {paddingBottom: SPACING.sm},
  day: {paddingTop: SPACING.sm},
});
