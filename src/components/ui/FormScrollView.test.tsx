import { fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';
import { FormScrollView } from './FormScrollView';

afterEach(() => {
  DeviceEventEmitter.emit('keyboardDidHide', {});
  jest.clearAllMocks();
});

/** A form 700 high, whose focused field spans 400 to 500. */
function showForm() {
  const field = { top: 400, height: 100 };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_parent, report) => report(0, field.top, 300, field.height),
  });
  render(<FormScrollView>{null}</FormScrollView>);
  const scroller = screen.UNSAFE_getByType(ScrollView);
  const resize = height => fireEvent(scroller, 'layout', { nativeEvent: { layout: { height } } });
  resize(700);
  return {
    resize,
    scrollTo: scroller.instance.scrollTo,
    growField(height) {
      field.height = height;
      fireEvent(scroller, 'contentSizeChange');
    },
  };
}

const showKeyboard = () => DeviceEventEmitter.emit('keyboardDidShow', {});

it('reveals the field when it shrinks after the keyboard was reported', () => {
  const form = showForm();
  showKeyboard();
  form.resize(400);
  expect(form.scrollTo).toHaveBeenLastCalledWith({ y: 164 });
});

it('follows a field that grows', () => {
  const form = showForm();
  form.resize(400);
  showKeyboard();
  form.growField(150);
  expect(form.scrollTo).toHaveBeenLastCalledWith({ y: 214 });
});

it('stays still while the keyboard is down', () => {
  const form = showForm();
  form.resize(400);
  expect(form.scrollTo).not.toHaveBeenCalled();
});
