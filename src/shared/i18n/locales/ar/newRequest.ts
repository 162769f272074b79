import type {newRequest as english} from '../en/newRequest';
import type {Translation} from '../translation';

export const newRequest: Translation<typeof english> = {};
