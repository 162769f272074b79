import type {stopEditor as english} from '../en/stopEditor';
import type {Translation} from '../translation';

export const stopEditor: Translation<typeof english> = {};
