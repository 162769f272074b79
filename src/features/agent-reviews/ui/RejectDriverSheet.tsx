import UserX from 'lucide-react-native/icons/user-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '@/shared/navigation/routes';
import {ReasonSheet} from '@/shared/ui/ReasonSheet';
import {SheetHeader} from '@/shared/ui/Sheet';

export function RejectDriverSheet({
  route,
}: ScreenProps<'RejectDriver'>): ReactElement {
  const {t} = useTranslation();
  return (
    <ReasonSheet
      callableName="setDriverApproval"
      createInput={reason => ({
        driverId: route.params.driverId,
        approved: false,
        reason,
      })}
      reasonLabel={t('agent.approval.reason')}
      confirmLabel={t('agent.approval.rejectConfirm')}>
      <SheetHeader
        icon={UserX}
        tone="accent"
        title={t('agent.approval.rejectTitle')}
        subtitle={t('agent.approval.rejectSubtitle')}
      />
    </ReasonSheet>
  );
}
