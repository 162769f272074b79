import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatEgp} from '@/shared/i18n/format';
import type {ScreenProps} from '@/shared/navigation/routes';
import {Button} from '@/shared/ui/Button';
import {ErrorNotice, Notice} from '@/shared/ui/Notice';
import {Screen, ScrollContent} from '@/shared/ui/Screen';
import {Sheet, SheetHeader} from '@/shared/ui/Sheet';
import {useDeleteAccount} from '../model/useDeleteAccount';
import {DeletionEffects} from './DeletionEffects';
import {WarningCard} from './WarningCard';

export function DeleteAccountScreen({
  navigation,
}: ScreenProps<'DeleteAccount'>): ReactElement {
  const {t} = useTranslation();
  const {blocker, lostAmount, deleteAccount, isLoading, error} =
    useDeleteAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const lostBalanceText = t('profile.deletion.lostBalance', {
    amount: formatEgp(lostAmount),
  });

  return (
    <>
      <Screen
        title={t('profile.deletion.title')}
        footer={
          <Button
            label={t('profile.deletion.action')}
            requiresConnection
            isDisabled={blocker !== null}
            onPress={() => setIsConfirming(true)}
          />
        }>
        <ScrollContent>
          {blocker && (
            <WarningCard
              title={t(`profile.deletion.blocker.${blocker.kind}.title`)}
              body={t(`profile.deletion.blocker.${blocker.kind}.body`)}
              actionLabel={t(`profile.deletion.blocker.${blocker.kind}.action`)}
              onPress={blocker.openScreen}
            />
          )}
          {lostAmount > 0 && (
            <WarningCard
              title={lostBalanceText}
              body={t('profile.deletion.lostBalanceBody')}
              actionLabel={t('common.contactSupport')}
              onPress={() =>
                navigation.navigate('NewTicket', {topic: 'remaining_balance'})
              }
            />
          )}
          <DeletionEffects />
        </ScrollContent>
      </Screen>
      {isConfirming && (
        <Sheet onClose={() => setIsConfirming(false)} isLocked={isLoading}>
          <SheetHeader
            icon={UserRoundX}
            tone="accent"
            title={t('profile.deletion.confirmTitle')}
            subtitle={t('profile.deletion.confirmBody')}
          />
          {lostAmount > 0 && (
            <Notice
              tone="caution"
              icon={TriangleAlert}
              text={lostBalanceText}
            />
          )}
          <ErrorNotice error={error} />
          <Button
            label={t('profile.deletion.confirm')}
            requiresConnection
            isLoading={isLoading}
            onPress={deleteAccount}
          />
          <Button
            variant="secondary"
            label={t('profile.deletion.cancel')}
            isDisabled={isLoading}
            onPress={() => setIsConfirming(false)}
          />
        </Sheet>
      )}
    </>
  );
}
