import Phone from 'lucide-react-native/icons/phone';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  formatDisplayPhone,
  formatName,
  joinDetails,
} from '@/shared/i18n/format';
import {useDialer} from '@/shared/lib/useDialer';
import {Avatar} from '@/shared/ui/Avatar';
import {IconButton} from '@/shared/ui/IconButton';
import {ListRow} from '@/shared/ui/ListRow';
import {LiveSection} from '@/shared/ui/LiveContent';
import {useUser} from '../model/useUser';

export function UserRow({userId}: {userId: string}): ReactElement {
  const {t} = useTranslation();
  const openDialer = useDialer();

  return (
    <LiveSection source={useUser(userId)}>
      {({name, phone, photoUrl, role}) => (
        <ListRow
          isTitleBold
          leading={<Avatar name={formatName(name)} photoUrl={photoUrl} />}
          title={formatName(name)}
          subtitle={joinDetails(
            t(`common.role.${role}`),
            phone && formatDisplayPhone(phone),
          )}
          trailing={
            phone !== '' && (
              <IconButton
                icon={Phone}
                label={t('agent.call', {name})}
                onPress={() => openDialer(phone)}
              />
            )
          }
        />
      )}
    </LiveSection>
  );
}
