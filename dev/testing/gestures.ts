import assert from 'node:assert';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { labelled } from './labelled';

/** Presses the control with this spoken label, once it is there. The first, if there are two. */
export async function tap(label: string | RegExp) {
  const [control] = await screen.findAllByLabelText(labelled(label));
  assert(control);
  await fireEventAsync.press(control);
}

export async function type(label: string, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
