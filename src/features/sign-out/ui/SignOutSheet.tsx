import LogOut from 'lucide-react-native/icons/log-out';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '@/shared/navigation/routes';
import {Button} from '@/shared/ui/Button';
import {ErrorNotice, Notice} from '@/shared/ui/Notice';
import {Sheet, SheetHeader} from '@/shared/ui/Sheet';
import {Text} from '@/shared/ui/Text';
import {useSignOut} from '../model/useSignOut';

export function SignOutSheet({
  navigation,
}: ScreenProps<'SignOut'>): ReactElement {
  const {t} = useTranslation();
  const {
    blocker,
    mustGoOffline,
    unsentMessageCount,
    signOut,
    isLoading,
    error,
  } = useSignOut();

  if (blocker) {
    return (
      <Sheet onClose={navigation.goBack}>
        <SheetHeader
          icon={LogOut}
          tone="caution"
          title={t('profile.signOut.blockedTitle')}
        />
        <Text color="textSecondary">
          {t(`profile.signOut.blocker.${blocker}`)}
        </Text>
        <Button
          variant="secondary"
          label={t('common.close')}
          onPress={navigation.goBack}
        />
      </Sheet>
    );
  }
  return (
    <Sheet onClose={navigation.goBack} isLocked={isLoading}>
      <SheetHeader
        icon={LogOut}
        title={t('profile.signOut.title')}
        subtitle={t('profile.signOut.body')}
      />
      {mustGoOffline && <Notice text={t('profile.signOut.goesOffline')} />}
      {unsentMessageCount > 0 && (
        <Notice
          tone="caution"
          icon={TriangleAlert}
          text={t('profile.signOut.unsentMessages', {
            count: unsentMessageCount,
          })}
        />
      )}
      <ErrorNotice error={error} />
      <Button
        label={t('profile.signOut.action')}
        isLoading={isLoading}
        onPress={signOut}
      />
      <Button
        variant="secondary"
        label={t('profile.signOut.cancel')}
        isDisabled={isLoading}
        onPress={navigation.goBack}
      />
    </Sheet>
  );
}
