import {useTranslation} from 'react-i18next';
import {Alert} from 'react-native';
import {formatDisplayPhone} from '../i18n/format';
import {useServices} from '../services/ServicesContext';

/** Returns a function that opens the dialer, or shows the number on a device without one. */
export function useDialer(): (e164Phone: string) => void {
  const {t} = useTranslation();
  const {externalApps} = useServices();

  return e164Phone => {
    externalApps
      .openDialer(e164Phone)
      .catch(() =>
        Alert.alert(
          t('common.call'),
          t('common.dialerUnavailable', {phone: formatDisplayPhone(e164Phone)}),
          [{text: t('common.done')}],
        ),
      );
  };
}
