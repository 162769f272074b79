import {createFakeServices} from './createFakeServices';

/** Fake services whose Firebase client also has a signed-in `auth`. */
export function createSignedInServices(callFunction = undefined) {
  const services = createFakeServices(callFunction);
  const auth = {
    currentUser: {phoneNumber: '+201012345678'},
    signOut: jest.fn().mockResolvedValue(undefined),
  };
  return {...services, firebase: {...services.firebase, auth}};
}
