import { fireEvent, screen } from 'expo-router/testing-library';

import { listSessions } from '../../src/core/sessions/sessionStorage';
import { decodeUtf8 } from '../../src/core/text/utf8';
import { advanceTime, openRoute, pressControl, renderApp } from '../support/renderApp';
import { openVerify } from '../support/screens/openVerify';
import {
  CONSISTENT_FIX,
  FIRST_FIX,
  NOT_FOUND,
  storeSession,
  TIMEOUT,
} from '../support/sessions/storedSessions';

const LOBBY_SESSION = {
  mapName: 'Lobby',
  requests: [FIRST_FIX, NOT_FOUND, TIMEOUT, CONSISTENT_FIX, CONSISTENT_FIX],
  checkpoints: [{ name: 'Front desk', timeToFixMs: 1200 }],
};

async function openSessions(sessions) {
  const app = await renderApp({
    prepareData: async (toolkit) => {
      for (const session of sessions) await storeSession(toolkit, session);
    },
  });
  await pressControl(/^Past sessions/);
  return app;
}

async function openLobbyReport() {
  const app = await openSessions([LOBBY_SESSION]);
  await pressControl(/^Lobby/);
  return app;
}

describe('Past sessions', () => {
  test('leads to Verify while there is no session', async () => {
    await openSessions([]);
    await pressControl('Verify a map');
    expect(screen).toHavePathname('/verify');
  });

  test('shows the results of a session', async () => {
    await openSessions([LOBBY_SESSION]);
    expect(screen.getByRole('button', { name: /^Lobby/ })).toHaveTextContent(
      /MultiSet.*3 localized.*1 not found.*1 error/,
    );
  });

  test('loads older sessions at the end of the list', async () => {
    await openSessions(Array(35).fill({}));
    expect(screen.getByTestId('session-list').props.data).toHaveLength(30);
    fireEvent(screen.getByTestId('session-list'), 'endReached');
    await advanceTime(300);
    expect(screen.getByTestId('session-list').props.data).toHaveLength(35);
  });

  test('deletes one session after a confirmation', async () => {
    await openSessions([LOBBY_SESSION, { mapName: 'Garage' }]);
    await pressControl('Delete report of Lobby');
    await pressControl('Delete');
    expect(screen.queryByText('Lobby')).toBeNull();
    expect(screen.getByText('Garage')).toBeOnTheScreen();
  });

  test('keeps the session if the deletion is canceled', async () => {
    await openSessions([LOBBY_SESSION]);
    await pressControl('Delete report of Lobby');
    await pressControl('Cancel');
    expect(screen.getByText('Lobby')).toBeOnTheScreen();
  });
});

describe('the report', () => {
  test('opens when Verify ends', async () => {
    await openVerify();
    await pressControl(/^End/);
    await pressControl('Show report');
    await advanceTime(300);
    expect(screen.getByLabelText('Localized: 1')).toBeOnTheScreen();
  });

  test('starts with the verdict, the plan and the failures', async () => {
    await openLobbyReport();
    const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
    expect(headings.slice(0, 3)).toEqual(['Localized, with 1 problem', 'Plan', 'Where it fails']);
  });

  test('shows the figures, the checkpoints, the map and the device', async () => {
    await openLobbyReport();
    for (const label of [
      'Time to first fix: 0.4 s',
      'Time localized: 25%',
      'Time not tested: 0:00',
      'Latency p95: 400 ms',
      'Not found: 1',
      'Errors: 1',
      'Within 0.25 m, 2°: 100%',
      'Front desk: Passed in 1.2 s',
      'Map ID: MAP_DEMO00000001',
      'Device: Simulated phone, Simulated OS',
    ]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  test.each([
    ['Share HTML', 'text/html', '<h1>Lobby</h1>'],
    ['Share CSV', 'text/csv', 'summary,map_name,Lobby,'],
  ])('passes a file to the share sheet on %s', async (label, expectedType, expectedText) => {
    const { services, toolkit } = await openLobbyReport();
    await pressControl(label);
    const [{ id }] = await listSessions(toolkit, { limit: 1, offset: 0 });
    const [{ fileName, mimeType }] = services.shareSheet.sharedFiles;
    const bytes = await services.cacheFiles.readFile(`reports/${id}/${fileName}`);
    expect(mimeType).toBe(expectedType);
    expect(decodeUtf8(bytes)).toContain(expectedText);
  });

  test('shows a failure to share', async () => {
    const { services } = await openLobbyReport();
    services.shareSheet.error = new Error('No receiving app');
    await pressControl('Share HTML');
    expect(screen.getByText(/No receiving app/)).toBeOnTheScreen();
  });

  test('returns to the updated list after its deletion', async () => {
    await openLobbyReport();
    await pressControl('Delete report');
    await pressControl('Delete');
    expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
  });

  test('of a deleted session says so', async () => {
    await renderApp();
    await openRoute('/sessions/unknown');
    expect(screen.getByText('This report has been deleted.')).toBeOnTheScreen();
  });
});
