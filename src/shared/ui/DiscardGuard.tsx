import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {Button} from './Button';
import {Sheet, SheetHeader} from './Sheet';

/** Asks for confirmation before its route is removed while `hasDraft` is true. Render it beside the `Screen`. */
export function DiscardGuard({
  hasDraft,
}: {
  hasDraft: boolean;
}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(hasDraft, ({data}) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  return (
    blockedAction && (
      <Sheet onClose={() => setBlockedAction(null)}>
        <SheetHeader
          icon={Trash}
          tone="accent"
          title={t('common.discard.title')}
          subtitle={t('common.discard.body')}
        />
        <Button
          label={t('common.discard.cancel')}
          onPress={() => setBlockedAction(null)}
        />
        <Button
          variant="secondary"
          label={t('common.discard.confirm')}
          onPress={() => navigation.dispatch(blockedAction)}
        />
      </Sheet>
    )
  );
}
