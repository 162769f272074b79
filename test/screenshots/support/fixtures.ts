import type {TFunction} from 'i18next';
import type {Language} from '@domain/user';
import {i18n} from '@/shared/i18n/i18n';
import {SAMPLE_TEXT} from '../../../dev/data/sampleText';
import {test as base} from '../../e2e/support/fixtures';

interface Fixtures {
  /** The app's translations in the project's language. */
  t: TFunction;
  /** Names, notes and messages in the project's language. */
  sample: typeof SAMPLE_TEXT.en;
}

export const test = base.extend<Fixtures>({
  t: async ({locale}, use) => use(await i18n.changeLanguage(locale)),
  sample: ({locale}, use) => use(SAMPLE_TEXT[locale as Language]),
});
