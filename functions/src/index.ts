import {createFunctions} from './createFunctions';

// Pass the deployment's smsSender and paymentGateway here. Without them,
// requestCode and topUp fail with PROVIDER_NOT_CONFIGURED.
module.exports = createFunctions({});
