import Lock from 'lucide-react-native/icons/lock';
import Phone from 'lucide-react-native/icons/phone';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDialer} from '@/shared/lib/useDialer';
import type {ScreenProps} from '@/shared/navigation/routes';
import {IconButton} from '@/shared/ui/IconButton';
import {LiveContent} from '@/shared/ui/LiveContent';
import {Notice} from '@/shared/ui/Notice';
import {Screen} from '@/shared/ui/Screen';
import {MessageSkeleton} from '@/shared/ui/MessageSkeleton';
import {useChat} from '../model/useChat';
import {ChatComposer} from './ChatComposer';
import {ChatMessages, EmptyChat} from './ChatMessages';

export function ChatScreen({route}: ScreenProps<'Chat'>): ReactElement {
  const {t} = useTranslation();
  const openDialer = useDialer();
  const {order, conversation, recipientName, recipientPhone, isActive} =
    useChat(route.params.orderId);

  if (!conversation) {
    return (
      <Screen title={t('common.chat')}>
        <LiveContent source={order} skeleton={<MessageSkeleton />}>
          {() => <EmptyChat isActive={false} />}
        </LiveContent>
      </Screen>
    );
  }
  return (
    <Screen
      title={recipientName ?? t('common.chat')}
      offlineText={isActive ? t('chat.offline') : undefined}
      headerAction={
        recipientPhone ? (
          <IconButton
            variant="onHeader"
            icon={Phone}
            label={t('common.call')}
            onPress={() => openDialer(recipientPhone)}
          />
        ) : null
      }
      footer={
        isActive ? (
          <ChatComposer conversation={conversation} />
        ) : (
          <Notice tone="neutral" icon={Lock} text={t('chat.readOnly')} />
        )
      }>
      <ChatMessages conversation={conversation} isActive={isActive} />
    </Screen>
  );
}
