import type {rating as english} from '../en/rating';
import type {Translation} from '../translation';

export const rating: Translation<typeof english> = {};
