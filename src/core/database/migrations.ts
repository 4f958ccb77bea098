import { LIBRARY_TABLES } from './version1/library';
import { PROFILE_TABLES } from './version1/profiles';
import { SESSION_TABLES } from './version1/sessions';
import { SETTINGS_TABLES } from './version1/settings';

/** Element n upgrades the schema from version n to n + 1. Never edit a released element. */
export const MIGRATIONS: readonly string[] = [
  SETTINGS_TABLES + PROFILE_TABLES + LIBRARY_TABLES + SESSION_TABLES,
];
