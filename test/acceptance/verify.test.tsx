import { screen } from 'expo-router/testing-library';

import { FakeLocalizationService } from '../../dev/fakes/FakeLocalizationService';
import { createTestServices } from '../support/createTestServices';
import { createWalk } from '../support/createWalk';
import { advanceTime, openRoute, pressControl } from '../support/renderApp';
import { openVerify } from '../support/screens/openVerify';
import { saveWithName } from '../support/screens/recordFlow';

async function openRequestsTab() {
  await pressControl('Info');
  await pressControl('Requests', 'tab');
}

test('Verify goes from idle through requesting to localized', async () => {
  const walk = createWalk(20, (timeS) => (timeS < 3 ? { trackingStatus: 'initializing' } : {}));
  await openVerify({
    ...createTestServices(walk),
    createLocalizationService: (connection) => new FakeLocalizationService(connection, 1500),
  });
  expect(screen.getByLabelText(/^Localization: Idle/)).toBeOnTheScreen();
  await advanceTime(2000);
  expect(screen.getByLabelText(/^Localization: Requesting/)).toBeOnTheScreen();
  await advanceTime(2500);
  expect(screen.getByLabelText(/^Localization: Localized/)).toBeOnTheScreen();

  expect(screen.getByText('Site plan')).toBeOnTheScreen();
  await openRequestsTab();
  expect(screen.getByLabelText(/Localized · \d+ ms$/)).toBeOnTheScreen();
});

test('Verify sends no request in airplane mode', async () => {
  const services = createTestServices();
  services.network.setValue(false);
  await openVerify(services);
  await advanceTime(5000);

  expect(screen.getByText('No connection – localization unavailable')).toBeOnTheScreen();
  await openRequestsTab();
  expect(screen.getByText(/No requests/)).toBeOnTheScreen();
});

test('a diagnostic recording is saved under Diagnostics', async () => {
  await openVerify();
  await pressControl('Start diagnostic recording');
  await advanceTime(1000);
  await pressControl(/^Stop/);
  await saveWithName('lobby-drift');

  await openRoute('/library');
  await pressControl('Diagnostics', 'tab');
  expect(screen.getByRole('button', { name: /^lobby-drift/ })).toHaveTextContent(/Saved$/);
});
