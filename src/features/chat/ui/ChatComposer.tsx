import type {ReactElement} from 'react';
import type {Conversation} from '@/entities/message/api/messageQueries';
import {setDraft, useDraft} from '@/entities/message/model/conversationStore';
import {enqueueMessage} from '@/entities/message/model/outboxStore';
import {useCurrentUser} from '@/entities/session/model/sessionStore';
import {generateId, useFirestore} from '@/shared/api/collections';
import {MessageComposer} from '@/shared/ui/MessageComposer';
import {QuickReplies} from './QuickReplies';

export function ChatComposer({
  conversation,
}: {
  conversation: Conversation;
}): ReactElement {
  const firestore = useFirestore();
  const {id: senderId, role} = useCurrentUser();
  const {orderId} = conversation;
  const draft = useDraft(orderId);

  function sendMessage(text: string): void {
    enqueueMessage({
      ...conversation,
      id: generateId(firestore),
      senderId,
      text,
    });
    setDraft(orderId, '');
  }

  return (
    <>
      {role === 'driver' && draft === '' && (
        <QuickReplies onSend={sendMessage} />
      )}
      <MessageComposer
        value={draft}
        onChangeText={text => setDraft(orderId, text)}
        onSend={sendMessage}
      />
    </>
  );
}
