import { screen } from 'expo-router/testing-library';

import { addDemoProfile } from '../../dev/fakes/addDemoProfile';
import { createWalk } from '../support/createWalk';
import {
  advanceTime,
  navigateBack,
  openRoute,
  pressControl,
  renderApp,
} from '../support/renderApp';
import { setUpMapTest } from '../support/sessions/setUpMapTest';

/** Opens Detail of a recording that has been tested once per element of `resultsByTest`. */
async function openDetail(resultsByTest: string[][] = [], source = createWalk(21)) {
  const { services, service, item, runTest, setResults } = await setUpMapTest(source);
  for (const results of resultsByTest) await runTest(results);
  setResults([]);
  await renderApp({ services });
  await openRoute(`/library/${item.id}`);
  return { services, service, item, setResults };
}

async function openForm(source?) {
  const app = await openDetail([], source);
  await pressControl('Test against a map');
  await advanceTime(300);
  return app;
}

async function submitForm() {
  await pressControl(/Sample room/, 'radio');
  await pressControl('Send 11 requests');
  await pressControl('Continue');
}

describe('before a test', () => {
  test('the request count is shown, and the only map is selected', async () => {
    await openForm();
    expect(screen.getByRole('button', { name: 'Send 11 requests' })).toBeEnabled();
  });

  test('one of several maps must be chosen', async () => {
    const { toolkit, services, item } = await setUpMapTest();
    await addDemoProfile(toolkit);
    await renderApp({ services });
    await openRoute(`/map-test/${item.id}`);
    await advanceTime(300);
    expect(screen.getByRole('button', { name: 'Send 6 requests' })).toBeDisabled();
  });

  test('no image is sent if the user declines', async () => {
    const { service } = await openForm();
    await pressControl(/Sample room/, 'radio');
    await pressControl('Send 11 requests');
    await pressControl('Cancel');
    expect(service.requestTimesMs).toEqual([]);
  });

  test('a connection is required', async () => {
    const { services } = await openForm();
    services.network.setValue(false);
    await pressControl(/Sample room/, 'radio');
    expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send 11 requests' })).toBeDisabled();
  });

  test('a recording without normal tracking is refused', async () => {
    await openForm(createWalk(3, () => ({ trackingStatus: 'excessive_motion' })));
    expect(screen.getByText('No image to send')).toBeOnTheScreen();
  });
});

describe('a test', () => {
  test('shows its progress', async () => {
    const { service } = await openForm();
    service.script = (index) => ({ latencyMs: index < 3 ? 10 : 5000 });
    await submitForm();
    await advanceTime(500);
    expect(screen.getByText('3 of 11 requests')).toBeOnTheScreen();
  });

  test('ends in its report', async () => {
    await openForm();
    await submitForm();
    await advanceTime(3000);
    expect(screen.getByLabelText('Localized: 11')).toBeOnTheScreen();
  });

  test('is listed in Detail after going back from its report', async () => {
    await openForm();
    await submitForm();
    await advanceTime(3000);
    await navigateBack();
    expect(screen.getByText('11 localized')).toBeOnTheScreen();
  });

  test('ends in an incomplete report when it is stopped', async () => {
    await openForm();
    await submitForm();
    await pressControl('Stop test');
    await pressControl('Stop');
    await advanceTime(300);
    expect(screen.getByText(/stopped before its last image/)).toBeOnTheScreen();
  });

  test('asks before back navigation ends it', async () => {
    const { item } = await openForm();
    await submitForm();
    await navigateBack();
    expect(screen.getByText('Stop this test?')).toBeOnTheScreen();
    expect(screen).toHavePathname(`/map-test/${item.id}`);
  });

  test('says that it waits for a connection', async () => {
    const { services } = await openForm();
    await submitForm();
    services.network.setValue(false);
    await advanceTime(3000);
    expect(screen.getByText(/continues when the phone is back online/)).toBeOnTheScreen();
  });

  test('shows the error that it backs off from', async () => {
    const { setResults } = await openForm();
    setResults(['http_429']);
    await submitForm();
    await advanceTime(500);
    expect(screen.getByText('Scripted error http_429')).toBeOnTheScreen();
  });

  test('that cannot start returns to the form with the cause', async () => {
    const { services } = await openForm();
    jest.spyOn(services.secretStore, 'getSecret').mockRejectedValue(new Error('Keychain locked'));
    await submitForm();
    expect(screen.getByText(/Keychain locked/)).toBeOnTheScreen();
  });
});

describe('a comparison', () => {
  test('is not offered for one report', async () => {
    await openDetail([[]]);
    expect(screen.getByText('11 localized')).toBeOnTheScreen();
    expect(screen.queryByText('Compare two reports')).toBeNull();
  });

  test('shows the older report as A, beside the newer one', async () => {
    await openDetail([['not_found', 'not_found'], []]);
    await pressControl('Compare two reports');
    expect(screen.getByText('B localized 2 more images')).toBeOnTheScreen();
    expect(screen.getByLabelText('Not found: A 2, B 0')).toBeOnTheScreen();
  });

  test('lists the positions that changed result', async () => {
    await openDetail([[], ['localized', 'not_found']]);
    await pressControl('Compare two reports');
    expect(screen.getByText('Only A localized')).toBeOnTheScreen();
    expect(screen.getByText('At 0:02, 1 image')).toBeOnTheScreen();
  });

  test('uses the two reports that the user chooses from three', async () => {
    await openDetail([['not_found', 'not_found', 'not_found'], ['not_found'], []]);
    await pressControl('Compare two reports');
    await pressControl(/11 localized/, 'checkbox');
    await pressControl(/3 not found/, 'checkbox');
    await pressControl('Compare');
    expect(screen.getByLabelText('Not found: A 3, B 1')).toBeOnTheScreen();
  });
});
