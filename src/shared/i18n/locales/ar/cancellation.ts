import type {cancellation as english} from '../en/cancellation';
import type {Translation} from '../translation';

export const cancellation: Translation<typeof english> = {};
