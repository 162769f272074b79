import '../disableMetadataDetection';
import './muteDebugLogs';
import {createFunctions} from '../../functions/src/createFunctions';
import {benchmarkBaseline} from './benchmarkBaseline';
import {fakeProviders} from './fakeProviders';

module.exports = {...createFunctions(fakeProviders), benchmarkBaseline};
