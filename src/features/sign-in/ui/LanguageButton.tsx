import Languages from 'lucide-react-native/icons/languages';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useLanguage} from '@/shared/i18n/useLanguage';
import {Button} from '@/shared/ui/Button';

export function LanguageButton(): ReactElement {
  const {t, i18n} = useTranslation();
  const otherLanguage = useLanguage() === 'ar' ? 'en' : 'ar';

  return (
    <Button
      variant="secondary"
      isCompact
      icon={Languages}
      label={t(`profile.languageName.${otherLanguage}`)}
      onPress={() => i18n.changeLanguage(otherLanguage)}
    />
  );
}
