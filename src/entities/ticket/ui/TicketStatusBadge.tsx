import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {TicketStatus} from '@domain/ticket';
import type {Tone} from '@/shared/theme/colors';
import {Badge} from '@/shared/ui/Badge';

const STATUS_TONES: Record<TicketStatus, Tone> = {
  open: 'caution',
  answered: 'positive',
  closed: 'neutral',
};

export function TicketStatusBadge({
  status,
}: {
  status: TicketStatus;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <Badge tone={STATUS_TONES[status]} label={t(`support.status.${status}`)} />
  );
}
