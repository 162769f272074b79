import {account} from './account';
import {agent} from './agent';
import {cancellation} from './cancellation';
import {chat} from './chat';
import {common} from './common';
import {driver} from './driver';
import {earnings} from './earnings';
import {errors} from './errors';
import {fieldErrors} from './fieldErrors';
import {home} from './home';
import {ledger} from './ledger';
import {newRequest} from './newRequest';
import {notifications} from './notifications';
import {offers} from './offers';
import {order} from './order';
import {orderDetail} from './orderDetail';
import {orders} from './orders';
import {profile} from './profile';
import {rating} from './rating';
import {signIn} from './signIn';
import {stopEditor} from './stopEditor';
import {support} from './support';
import {tracking} from './tracking';
import {wallet} from './wallet';

export const ar = {
  account,
  agent,
  cancellation,
  chat,
  common,
  driver,
  earnings,
  errors,
  fieldErrors,
  home,
  ledger,
  newRequest,
  notifications,
  offers,
  order,
  orderDetail,
  orders,
  profile,
  rating,
  signIn,
  stopEditor,
  support,
  tracking,
  wallet,
};
