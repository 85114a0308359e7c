import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { tap, type } from '../../../dev/testing/gestures';
import { launchSignedIn } from '../../../dev/testing/renderApp';

const EVEN_COVERED = { includeHiddenElements: true };

/** Both presses arrive before React draws the result of the first. */
async function doubleTap(label: string) {
  const control = await screen.findByRole('button', { name: label });
  await act(async () => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
}

async function writeANote() {
  const phone = await launchSignedIn();
  await tap('Log');
  await type('Note', 'Tired');
  return phone;
}

describe('a double tap', () => {
  it('opens one sheet', async () => {
    await launchSignedIn();
    await doubleTap('Log');
    expect(screen.getAllByLabelText('Save', EVEN_COVERED)).toHaveLength(1);
  });

  it('on a toast opens one sheet', async () => {
    await launchSignedIn();
    await tap('Period started');
    await doubleTap('Change date');
    expect(screen.getAllByLabelText('Save', EVEN_COVERED)).toHaveLength(1);
  });

  it('saves once', async () => {
    const phone = await writeANote();
    await doubleTap('Save');
    expect(phone.haptics.felt).toEqual(['success']);
  });
});

describe('the screen reader', () => {
  function watchFocus(phone) {
    const focus = jest.spyOn(phone.systemUi, 'focusScreenReader');
    return () => focus.mock.lastCall?.[0].props.children;
  }

  it("moves to a new sheet's heading", async () => {
    const focusedText = watchFocus(await writeANote());
    await tap('Close');
    await waitFor(() => expect(focusedText()).toBe('Discard your changes?'));
  });

  it('returns to the sheet underneath', async () => {
    const focusedText = watchFocus(await writeANote());
    await tap('Close');
    await waitFor(() => expect(focusedText()).toBe('Discard your changes?'));
    await tap('Keep editing');
    await waitFor(() => expect(focusedText()).toBe('Today'));
  });
});
