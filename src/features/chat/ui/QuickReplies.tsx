import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/shared/ui/Button';
import {Row} from '@/shared/ui/Layout';

const QUICK_REPLY_KEYS = ['onMyWay', 'arrived', 'callMe'] as const;

export function QuickReplies({
  onSend,
}: {
  onSend: (text: string) => void;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <Row gap="sm">
      {QUICK_REPLY_KEYS.map(key => {
        const text = t(`chat.quickReplies.${key}`);
        return (
          <Button
            key={key}
            variant="secondary"
            isCompact
            isFlexible
            label={text}
            onPress={() => onSend(text)}
          />
        );
      })}
    </Row>
  );
}
