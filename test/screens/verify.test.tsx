import { screen } from 'expo-router/testing-library';

import { RequestError } from '../../src/core/network/RequestError';
import { listSessions } from '../../src/core/sessions/sessionStorage';
import { createTestServices } from '../support/createTestServices';
import { createDriftingWalk, createWalkWithStatus } from '../support/faultyWalks';
import { ScriptedLocalizationService } from '../support/localization/ScriptedLocalizationService';
import { advanceTime, enterText, navigateBack, pressControl } from '../support/renderApp';
import { openVerify } from '../support/screens/openVerify';

function openScriptedVerify(service = new ScriptedLocalizationService(), source = undefined) {
  return openVerify({ ...createTestServices(source), createLocalizationService: () => service });
}

function openVerifyWithResult(result) {
  return openScriptedVerify(new ScriptedLocalizationService(() => ({ result })));
}

async function getSessionId(toolkit) {
  const [session] = await listSessions(toolkit, { limit: 1, offset: 0 });
  return session.id;
}

describe('status', () => {
  test('shows the age of the last fix', async () => {
    await openScriptedVerify();
    await advanceTime(4000);
    expect(screen.getByText('Last fix 5 s ago')).toBeOnTheScreen();
  });

  test('says that localization is unavailable after the connection is lost', async () => {
    const { services } = await openScriptedVerify();
    services.network.setValue(false);
    await advanceTime(300);
    expect(screen.getByText('No connection – localization unavailable')).toBeOnTheScreen();
  });

  test('says what to do about rejected credentials', async () => {
    await openVerifyWithResult('unauthorized');
    expect(screen.getByText(/correct the profile in Setup/)).toBeOnTheScreen();
  });

  test('shows the message of a service error', async () => {
    await openVerifyWithResult('http_429');
    expect(screen.getByText('Scripted error http_429')).toBeOnTheScreen();
  });

  test('says what to do after not_found', async () => {
    await openVerifyWithResult('not_found');
    expect(screen.getByText('Not found – look around slowly')).toBeOnTheScreen();
  });

  test('shows not_found while an earlier fix is still in use', async () => {
    await openScriptedVerify(
      new ScriptedLocalizationService((index) => (index > 0 ? { result: 'not_found' } : undefined)),
    );
    await advanceTime(10_000);
    expect(screen.getByText('Not found – using the last fix')).toBeOnTheScreen();
  });

  test('names the tracking problem that prevents a request', async () => {
    await openScriptedVerify(undefined, createWalkWithStatus('insufficient_light', 0, 10));
    expect(screen.getByText(/^Too dark/)).toBeOnTheScreen();
  });

  test.each([
    ['Device', ['Model: Simulated phone', 'OS: Simulated OS', 'Camera resolution: 1280 × 720']],
    ['Session', ['Frame rate: 30 fps', 'Tracking state: Normal', 'Uptime: 0:02']],
    [
      'Service',
      [
        'Endpoint: https://demo.invalid/v1',
        'Map ID: MAP_DEMO00000001',
        'Last result: Error http_429',
      ],
    ],
    ['Requests', [/^\d\d:\d\d:\d\d: Error http_429 · 200 ms$/]],
  ])('fills the %s tab of the info drawer', async (tabName, expectedRows) => {
    await openVerifyWithResult('http_429');
    await pressControl('Info');
    await pressControl(tabName, 'tab');
    for (const row of expectedRows) expect(screen.getByLabelText(row)).toBeOnTheScreen();
  });
});

describe('checkpoints', () => {
  test.each([
    ['localized', 1000, 'Passed: Lobby'],
    ['not_found', 10_500, 'Failed: Lobby'],
    ['http_503', 10_500, 'No answer: Lobby'],
  ])('shows the outcome if the service returns %s', async (result, durationMs, expectedText) => {
    await openVerifyWithResult(result);
    await pressControl('Test here');
    await enterText('Name', ' Lobby ');
    await pressControl('Start test');
    await advanceTime(durationMs);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('cannot be started while offline', async () => {
    const { services } = await openScriptedVerify();
    services.network.setValue(false);
    await advanceTime(300);
    expect(screen.getByRole('button', { name: 'Test here' })).toBeDisabled();
  });
});

describe('annotations', () => {
  async function addAnnotation(name) {
    await openScriptedVerify();
    await pressControl('Annotate');
    await pressControl('Add annotation');
    await enterText('Name', name);
    await pressControl('Add');
    await advanceTime(300);
  }

  test('labels an added annotation', async () => {
    await addAnnotation('Valve');
    await pressControl('Annotate');
    expect(screen.getByText('Valve')).toBeOnTheScreen();
  });

  test('refuses a blank name', async () => {
    await addAnnotation('  ');
    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  });

  test('deletes an added annotation', async () => {
    await addAnnotation('Valve');
    await pressControl('Delete Valve');
    await pressControl('Delete');
    expect(screen.queryByText('Valve')).toBeNull();
  });

  test('cannot be added without a fix', async () => {
    await openVerifyWithResult('not_found');
    await pressControl('Annotate');
    expect(screen.getByRole('button', { name: 'Localize to add an annotation' })).toBeDisabled();
  });

  describe('after a failed download', () => {
    async function openWithFailedDownload() {
      const service = new ScriptedLocalizationService();
      service.annotationError = new RequestError('http_404', 'Nothing at this address.');
      await openScriptedVerify(service);
      return service;
    }

    test('shows the error apart from the localization state', async () => {
      await openWithFailedDownload();
      expect(screen.getByText('Annotations not updated')).toBeOnTheScreen();
      expect(screen.getByLabelText(/^Localization: Localized/)).toBeOnTheScreen();
    });

    test('hides the error when the user dismisses it', async () => {
      await openWithFailedDownload();
      await pressControl('Details');
      await pressControl('Dismiss');
      expect(screen.queryByText('Annotations not updated')).toBeNull();
    });

    test('shows the annotations after a retry', async () => {
      const service = await openWithFailedDownload();
      service.annotationError = null;
      await pressControl('Details');
      await pressControl('Retry');
      expect(screen.getByText('Exit door')).toBeOnTheScreen();
    });
  });
});

describe('diagnostics', () => {
  test('starts a recording from the drift notice with one tap', async () => {
    await openScriptedVerify(undefined, createDriftingWalk(0.8));
    await advanceTime(9500);
    expect(screen.getByText('Drift of 0.80 m')).toBeOnTheScreen();
    await pressControl('Record');
    expect(screen.getByRole('button', { name: 'Stop 0:11' })).toBeOnTheScreen();
  });

  test('opens the Save sheet over the running camera', async () => {
    const { services } = await openScriptedVerify();
    await pressControl('Start diagnostic recording');
    await pressControl(/^Stop/);
    expect(screen).toHaveSegments(['save', '[itemId]']);
    expect(services.arDevice.isRunning).toBe(true);
  });

  test('keeps the Stop button while a drawer is open', async () => {
    await openScriptedVerify();
    await pressControl('Start diagnostic recording');
    await pressControl('Info');
    expect(screen.getByRole('button', { name: /^Stop/ })).toBeOnTheScreen();
  });

  test('explains that a recording needs more storage', async () => {
    const { services } = await openScriptedVerify();
    services.files.freeBytes = 400e6;
    await pressControl('Start diagnostic recording');
    expect(screen.getByText(/Not enough storage/)).toBeOnTheScreen();
  });

  test('opens the dump sheet for this session', async () => {
    const { toolkit } = await openScriptedVerify();
    await pressControl('Diagnostic dump');
    expect(screen).toHavePathnameWithParams(
      `/diagnostics?sessionId=${await getSessionId(toolkit)}`,
    );
  });
});

describe('ending', () => {
  test.each([
    ['the End button', () => pressControl('End Verify')],
    ['back navigation', navigateBack],
  ])('shows the report after %s', async (_name, leaveVerify) => {
    const { toolkit } = await openScriptedVerify();
    await leaveVerify();
    await pressControl('Show report');
    expect(screen).toHavePathname(`/sessions/${await getSessionId(toolkit)}`);
  });

  test('releases the camera', async () => {
    const { services } = await openScriptedVerify();
    await pressControl('End Verify');
    await pressControl('Show report');
    expect(services.arDevice.isRunning).toBe(false);
  });

  test('continues if the user cancels', async () => {
    await openScriptedVerify();
    await navigateBack();
    await pressControl('Keep testing');
    expect(screen.getByLabelText(/^Localization: Localized/)).toBeOnTheScreen();
  });

  test('shows the report, not the Save sheet, if a recording was running', async () => {
    await openScriptedVerify();
    await pressControl('Start diagnostic recording');
    await navigateBack();
    await pressControl('Show report');
    expect(screen).toHaveSegments(['sessions', '[sessionId]']);
  });
});
