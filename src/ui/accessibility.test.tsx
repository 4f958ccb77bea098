import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions, View } from 'react-native';

import { Banner } from './Banner';
import { Columns } from './Columns';
import { TextField } from './TextField';
import { MaxFontScaleContext } from './theme';

describe('a screen reader', () => {
  beforeEach(() => {
    jest.useFakeTimers();
    jest.clearAllMocks();
  });

  function listAnnouncements() {
    act(() => jest.runOnlyPendingTimers());
    return AccessibilityInfo.announceForAccessibility.mock.calls.flat();
  }

  test('announces only the last of several titles in quick succession', () => {
    render(<Banner tone="warning" title="Move slower" />);
    jest.advanceTimersByTime(250);
    screen.rerender(<Banner tone="warning" title="Too dark" />);
    expect(listAnnouncements()).toEqual(['Too dark']);
  });

  test('announces a field’s error with its label', () => {
    render(<TextField label="Name" errorMessage="Enter a name." />);
    expect(listAnnouncements()).toEqual(['Name: Enter a name.']);
  });

  test('does not announce a field’s hint', () => {
    render(<TextField label="Name" hint="Letters and digits" />);
    expect(listAnnouncements()).toEqual([]);
  });
});

describe('columns', () => {
  function renderColumns({ fontScale, maxFontScale = 2 }) {
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
    render(
      <MaxFontScaleContext value={maxFontScale}>
        <Columns>
          <View />
        </Columns>
      </MaxFontScaleContext>,
    );
  }

  test('are side by side at the default text size', () => {
    renderColumns({ fontScale: 1 });
    expect(screen.root).toHaveStyle({ flexDirection: 'row' });
  });

  test('are stacked at 200 %', () => {
    renderColumns({ fontScale: 2 });
    expect(screen.root).not.toHaveStyle({ flexDirection: 'row' });
  });

  test('stay side by side where the text size is limited', () => {
    renderColumns({ fontScale: 2, maxFontScale: 1.3 });
    expect(screen.root).toHaveStyle({ flexDirection: 'row' });
  });
});
