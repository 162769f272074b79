import type {orderDetail as english} from '../en/orderDetail';
import type {Translation} from '../translation';

export const orderDetail: Translation<typeof english> = {};
