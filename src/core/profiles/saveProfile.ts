import * as v from 'valibot';

import { UserFacingError } from '../errors';
import type { ConnectionTest } from './connectionTest';
import type { Profile } from './Profile';
import { ProfileSchema, type ProfileInput } from './profileSchema';
import type { ProfileStores } from './profileStorage';
import { writeProfile } from './writeProfile';

/** Validates `input` by the rules of its provider, then stores it as `writeProfile` does. */
export async function saveProfile(
  toolkit: ProfileStores,
  input: ProfileInput,
  tests: ConnectionTest[] = [],
): Promise<Profile> {
  const { success, output, issues } = v.safeParse(ProfileSchema, input);
  if (!success) throw new UserFacingError(issues[0].message);
  return writeProfile(toolkit, output, tests);
}
