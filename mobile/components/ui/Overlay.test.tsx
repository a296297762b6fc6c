import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
// eslint-disable-next-line no-restricted-imports -- the last test shows that the watch on Modals works
import { Modal, TextInput } from 'react-native';
import { modals } from '@/testing/modalWatch';
import { watchBack } from '@/testing/steps';
import { AppText } from './AppText';
import { Overlay, OverlayHost } from './Overlay';
import { TextField } from './TextField';

function Stacked() {
  const [open, setOpen] = useState(2);
  const close = () => setOpen(open - 1);
  return (
    <>
      <AppText>Screen</AppText>
      {open > 0 && (
        <Overlay label="Form" onClose={close}>
          <AppText>Form</AppText>
          {open > 1 && (
            <Overlay label="Question" onClose={close}>
              <AppText>Question</AppText>
            </Overlay>
          )}
        </Overlay>
      )}
    </>
  );
}

test('Back closes one overlay at a time, and screen readers find only the top one', async () => {
  const back = watchBack();
  render(<Stacked />, { wrapper: OverlayHost });
  for (const top of ['Question', 'Form', 'Screen']) {
    expect(screen.getByText(/^(Question|Form|Screen)$/)).toHaveTextContent(top);
    await back();
  }
  expect(modals.most).toBe(0);
});

test('a field in an overlay never shows the text from before a keystroke, and still obeys its owner', () => {
  function Digits() {
    const [value, setValue] = useState('1');
    return (
      <Overlay label="Form" onClose={() => {}}>
        <TextField label="Count" value={value} onChangeText={(text) => setValue(text.replace(/\D/g, ''))} />
      </Overlay>
    );
  }
  render(<Digits />, { wrapper: OverlayHost });
  const renders = jest.spyOn(TextInput.prototype, 'render');
  fireEvent.changeText(screen.getByLabelText('Count'), '12');
  expect(new Set(renders.mock.results.map(({ value }) => value.props.value))).toEqual(new Set(['12']));
  fireEvent.changeText(screen.getByLabelText('Count'), '12x');
  expect(screen.getByLabelText('Count')).toHaveDisplayValue('12');
});

test('the watch on native Modals counts two that change places', () => {
  render(<Modal key="first" />).rerender(<Modal key="second" />);
  expect(modals.most).toBe(2);
  modals.most = 0;
});
