import Wallet from 'lucide-react-native/icons/wallet';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useCurrentUser} from '@/entities/session/model/sessionStore';
import {useOwnWallet} from '@/entities/wallet/model/walletHooks';
import {formatEgp} from '@/shared/i18n/format';
import {MapPill} from '@/shared/map/MapPill';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {createShadow, RADIUS, SIZE} from '@/shared/theme/tokens';
import {useColors} from '@/shared/theme/useColors';
import {Avatar} from '@/shared/ui/Avatar';
import {Icon} from '@/shared/ui/Icon';
import {Text} from '@/shared/ui/Text';
import {Touchable} from '@/shared/ui/Touchable';

const AVATAR_PADDING = 2;

export function HomeTopBar(): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const wallet = useOwnWallet().data;
  const amount = wallet && formatEgp(wallet.balance);

  return (
    <>
      <Touchable
        aria-label={t('common.tabs.profile')}
        onPress={() => navigation.navigate('Profile')}
        style={[
          styles.avatar,
          createShadow(colors),
          {backgroundColor: colors.card},
        ]}>
        <Avatar
          name={user.name}
          photoUrl={user.photoUrl}
          size={SIZE.touchTarget - 2 * AVATAR_PADDING}
        />
      </Touchable>
      <Touchable
        aria-label={amount && t('home.walletLabel', {amount})}
        onPress={() => navigation.navigate('CustomerTabs', {screen: 'Wallet'})}>
        <MapPill>
          <Icon icon={Wallet} color="accentText" size={18} />
          <Text weight="bold">{amount ?? t('common.tabs.wallet')}</Text>
        </MapPill>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  avatar: {padding: AVATAR_PADDING, borderRadius: RADIUS.full},
});
