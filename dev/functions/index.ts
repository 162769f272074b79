import '../disableMetadataDetection';
import './muteDebugLogs';
import {createFunctions} from '../../functions/src/createFunctions';
import {fakeProviders} from './fakeProviders';

module.exports = createFunctions(fakeProviders);
