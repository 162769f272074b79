import Headset from 'lucide-react-native/icons/headset';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCurrentUser} from '@/entities/session/model/sessionStore';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {Card} from '@/shared/ui/Card';
import {IconTile} from '@/shared/ui/Icon';
import {Divider} from '@/shared/ui/Layout';
import {ListRow} from '@/shared/ui/ListRow';
import {Screen, ScrollContent} from '@/shared/ui/Screen';
import {DriverCard} from './DriverCard';
import {LanguageSetting} from './LanguageSetting';
import {ProfileHeader} from './ProfileHeader';

export function ProfileScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const isDriver = user.role === 'driver';

  return (
    <Screen
      title={t('common.tabs.profile')}
      headerContent={<ProfileHeader user={user} />}>
      <ScrollContent>
        {isDriver && <DriverCard />}
        <Card>
          <ListRow
            leading={<IconTile icon={UserRound} />}
            title={t('profile.edit')}
            onPress={() => navigation.navigate('EditProfile')}
          />
          <Divider />
          <LanguageSetting />
          {isDriver && (
            <>
              <Divider />
              <ListRow
                leading={<IconTile icon={Headset} />}
                title={t('common.tabs.support')}
                onPress={() => navigation.navigate('Support')}
              />
            </>
          )}
        </Card>
        <Card>
          <ListRow
            leading={<IconTile icon={LogOut} />}
            title={t('profile.signOut.action')}
            onPress={() => navigation.navigate('SignOut')}
          />
          <Divider />
          <ListRow
            leading={<IconTile icon={UserRoundX} tone="accent" />}
            title={t('profile.deletion.title')}
            titleColor="accentText"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
