import { fileURLToPath } from 'node:url';

// This module runs from src/ in development and from dist/ when bundled; both are one level deep.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
export const WEB_APP_DIRECTORY = fileURLToPath(new URL('../../app/dist', import.meta.url));
export const ENV_FILE = fileURLToPath(new URL('../../.env', import.meta.url));
