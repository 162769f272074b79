import Zap from 'lucide-react-native/icons/zap';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Ticket} from '@domain/ticket';
import {formatName} from '@/shared/i18n/format';
import {Avatar} from '@/shared/ui/Avatar';
import {Badge} from '@/shared/ui/Badge';
import {ListRow} from '@/shared/ui/ListRow';

/** Tells an agent who opened the ticket, and whether its order is under way. */
export function TicketOwnerRow({ticket}: {ticket: Ticket}): ReactElement {
  const {t} = useTranslation();
  const name = formatName(ticket.userName);
  return (
    <ListRow
      leading={<Avatar name={name} size={40} />}
      title={name}
      subtitle={t(`common.role.${ticket.userRole}`)}
      trailing={
        ticket.hasActiveOrder && (
          <Badge tone="accent" icon={Zap} label={t('support.activeOrder')} />
        )
      }
    />
  );
}
