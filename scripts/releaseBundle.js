import fs from 'node:fs';
import { parseEnv } from 'node:util';

const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|tests|benchmarks)\/|\.test\.js$/;

/** Returns the placeholder release configuration, with any local .env file switched off. */
export function readPlaceholderEnvironment() {
  return { ...parseEnv(fs.readFileSync('.env.example', 'utf8')), EXPO_NO_DOTENV: '1' };
}

/** Returns the `sources` of a source map that must not be in a release bundle. */
export function findForbiddenSources(sources) {
  if (!sources.some((source) => /^\/?src\/registerApp\.js$/.test(source))) {
    throw new Error('The source map does not list src/registerApp.js relative to the project');
  }
  return sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
}
