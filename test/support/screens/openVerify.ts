import { fireEvent, screen } from 'expo-router/testing-library';

import { addDemoProfile } from '../../../dev/fakes/addDemoProfile';
import { createTestServices } from '../createTestServices';
import { advanceTime, pressControl, renderApp } from '../renderApp';

/** Goes from Home to the AR view of the demo map, and waits for the first response. */
export async function openVerify(services = createTestServices()) {
  const app = await renderApp({ services, prepareData: addDemoProfile });
  await pressControl(/^Verify/);
  await pressControl(/Sample room/);
  await pressControl('Continue');
  const layout = { width: 390, height: 844 };
  fireEvent(screen.getByTestId('label-layer'), 'layout', { nativeEvent: { layout } });
  await advanceTime(1500);
  return app;
}
