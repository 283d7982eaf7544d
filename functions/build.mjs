import { buildFunctions } from './bundler.mjs';

await buildFunctions();
