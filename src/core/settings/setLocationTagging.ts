import type { Toolkit } from '../Toolkit';

/** Asks for the permission here, because its dialog would stop a recording on Android. */
export async function setLocationTagging(
  { settings, locationProvider }: Pick<Toolkit, 'settings' | 'locationProvider'>,
  isEnabled: boolean,
): Promise<'saved' | 'permission_denied'> {
  if (isEnabled && !(await locationProvider.requestPermission())) return 'permission_denied';
  await settings.setValue('locationTagging', isEnabled);
  return 'saved';
}
