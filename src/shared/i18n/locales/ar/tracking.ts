import type {tracking as english} from '../en/tracking';
import type {Translation} from '../translation';

export const tracking: Translation<typeof english> = {};
