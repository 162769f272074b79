import {ar} from './ar';
import {en} from './en';

export const RESOURCES = {en: {translation: en}, ar: {translation: ar}};
