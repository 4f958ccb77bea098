import { addDemoProfile } from '../../../dev/fakes/addDemoProfile';
import { FAKE_APP_SECRET } from '../../../dev/fakes/FakeLocalizationService';
import { enterText, openRoute, pressControl, renderApp } from '../renderApp';

const VALID_TEXT_BY_LABEL = {
  'Profile name': 'Head office',
  Endpoint: 'https://service.invalid/v1',
  'Client ID': 'client',
  'Client secret': FAKE_APP_SECRET,
  'Map ID': 'MAP_LOBBY',
};

export async function openNewProfileForm() {
  const app = await renderApp();
  await openRoute('/setup');
  await pressControl('Add profile');
  return app;
}

export async function openDemoProfileForm() {
  const app = await renderApp({ prepareData: addDemoProfile });
  await openRoute('/setup');
  await pressControl(/^Demo/);
  return app;
}

/** Enters values that the fake service accepts, except for those in `textByLabel`. */
export async function fillProfileForm(textByLabel: Record<string, string> = {}) {
  for (const [label, text] of Object.entries({ ...VALID_TEXT_BY_LABEL, ...textByLabel })) {
    await enterText(label, text);
  }
}
