import { screen } from 'expo-router/testing-library';

import { renderApp } from '../support/renderApp';

test('marks a simulated installation', async () => {
  await renderApp();
  expect(screen.getByText('Simulated')).toBeOnTheScreen();
});
