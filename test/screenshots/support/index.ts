export * from '../../e2e/support';
export {captureScreen} from './captureScreen';
export {test} from './fixtures';
