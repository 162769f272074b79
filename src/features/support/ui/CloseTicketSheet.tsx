import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCallable} from '@/shared/api/useCallable';
import {Button} from '@/shared/ui/Button';
import {Row} from '@/shared/ui/Layout';
import {ErrorNotice} from '@/shared/ui/Notice';
import {Sheet, SheetHeader} from '@/shared/ui/Sheet';

interface CloseTicketSheetProps {
  ticketId: string;
  onClose: () => void;
}

export function CloseTicketSheet({
  ticketId,
  onClose,
}: CloseTicketSheetProps): ReactElement {
  const {t} = useTranslation();
  const {call, isLoading, error} = useCallable('closeTicket');

  async function closeTicket(): Promise<void> {
    const outcome = await call({ticketId});
    if (outcome.isSuccess) {
      onClose();
    }
  }

  return (
    <Sheet onClose={onClose} isLocked={isLoading}>
      <SheetHeader
        icon={CircleCheckBig}
        tone="positive"
        title={t('support.close.title')}
        subtitle={t('support.close.body')}
      />
      <ErrorNotice error={error} />
      <Row gap="sm">
        <Button
          variant="secondary"
          isFlexible
          isDisabled={isLoading}
          label={t('support.close.keep')}
          onPress={onClose}
        />
        <Button
          isFlexible
          requiresConnection
          isLoading={isLoading}
          label={t('support.close.action')}
          onPress={closeTicket}
        />
      </Row>
    </Sheet>
  );
}
