import { render } from '@testing-library/react-native';
import { Pressable, Switch, Text, TextInput } from 'react-native';
import { assertAccessibleNames } from './accessibleNames';

const ICON_GLYPH = '\ue145';

function createButton(text: string, accessibilityLabel?: string) {
  return (
    <Pressable accessibilityLabel={accessibilityLabel} onPress={jest.fn()}>
      <Text>{text}</Text>
    </Pressable>
  );
}

it.each([
  ['an icon button', createButton(ICON_GLYPH)],
  ['a text input', <TextInput key="input" />],
  ['a switch', <Switch key="switch" />],
])('rejects %s without a label', (_description, control) => {
  render(control);
  expect(assertAccessibleNames).toThrow('without an accessible name');
});

it.each([
  ['its label', createButton(ICON_GLYPH, 'Add')],
  ['its text', createButton('Add')],
])('accepts a button named by %s', (_description, control) => {
  render(control);
  expect(assertAccessibleNames).not.toThrow();
});
