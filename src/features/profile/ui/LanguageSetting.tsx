import Languages from 'lucide-react-native/icons/languages';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {LANGUAGES} from '@domain/user';
import {useLanguage} from '@/shared/i18n/useLanguage';
import {useIsOffline} from '@/shared/lib/connection';
import {IconTile} from '@/shared/ui/Icon';
import {Row} from '@/shared/ui/Layout';
import {ErrorNotice} from '@/shared/ui/Notice';
import {SegmentedControl} from '@/shared/ui/SegmentedControl';
import {Text} from '@/shared/ui/Text';
import {useUserUpdate} from '../model/useUserUpdate';

/** Writes only the user document. The app's language follows that document, so the two cannot disagree. */
export function LanguageSetting(): ReactElement {
  const {t} = useTranslation();
  const currentLanguage = useLanguage();
  const isOffline = useIsOffline();
  const {saveChanges, error} = useUserUpdate();

  return (
    <>
      <Row gap="sm" justify="space-between" isWrapping>
        <Row gap="md">
          <IconTile icon={Languages} />
          <Text weight="medium">{t('profile.language')}</Text>
        </Row>
        <SegmentedControl
          label={t('profile.language')}
          options={LANGUAGES}
          value={currentLanguage}
          isDisabled={isOffline}
          getOptionLabel={language => t(`profile.languageName.${language}`)}
          onChange={language => saveChanges({language})}
        />
      </Row>
      <ErrorNotice error={error} />
    </>
  );
}
