import type {agent as english} from '../en/agent';
import type {Translation} from '../translation';

export const agent: Translation<typeof english> = {};
