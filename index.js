import { phonePlatform } from './platform';
import { registerApp } from './registerApp';

registerApp(phonePlatform);
