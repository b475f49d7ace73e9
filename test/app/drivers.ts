import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Children } from 'react';
import type { ReactElement } from 'react';
import { ActionSheetIOS, Linking, Platform } from 'react-native';
import type { RootStackParams } from '../../src/navigation/types';
import { assertAccessibleNames } from './accessibleNames';

type Label = string | RegExp;

/** Runs `callback`, then the promise callbacks and renders that follow from it. */
export async function actAsync(callback: () => unknown) {
  await act(async () => {
    await callback();
  });
}

/** Runs a user's `action` and checks the controls of the screens before and after it. */
async function performAction(action: () => unknown) {
  assertAccessibleNames();
  await actAsync(action);
  assertAccessibleNames();
}

/** Waits for the one visible control whose accessibility label matches, and presses it. */
export async function pressControl(label: Label) {
  const control = await screen.findByLabelText(label);
  await performAction(() => fireEvent.press(control));
}

/** Replaces the text of the input labelled `label`. */
export async function typeText(label: Label, text: string) {
  const input = await screen.findByLabelText(label);
  await actAsync(() => fireEvent.changeText(input, text));
}

export async function toggleSwitch(label: Label) {
  // Role queries do not find Android's switch, whose host component holds its state in `on`.
  const controls = await screen.findAllByLabelText(label);
  const control = controls.find(({ props }) => props.accessibilityRole === 'switch')!;
  await performAction(() =>
    fireEvent(control, 'valueChange', !(control.props.value ?? control.props.on)),
  );
}

export async function openTab(label: string) {
  const tab = await screen.findByRole('tab', { name: new RegExp(`^${label}(,|$)`) });
  await performAction(() => fireEvent.press(tab));
}

/** Chooses `optionLabel` in the `SelectField` labelled `label`, as each platform presents it. */
export async function selectOption(label: string, optionLabel: string) {
  const isWheel = Platform.OS === 'ios';
  if (isWheel) await pressControl(label);
  const pickerLabel = isWheel ? `${label} options` : label;
  await screen.findAllByLabelText(pickerLabel);
  const picker = screen
    .UNSAFE_getAllByType(Picker)
    .findLast(({ props }) => props.accessibilityLabel === pickerLabel)!;
  const items = Children.toArray(picker.props.children) as ReactElement<{
    label: string;
    value: number;
  }>[];
  const item = items.find(({ props }) => props.label === optionLabel);
  if (!item) throw new Error(`The field "${label}" has no option "${optionLabel}".`);
  await actAsync(() => picker.props.onValueChange(item.props.value));
  if (isWheel) await pressControl('Done');
}

function isActionMenu({ props }: { props: object }) {
  return 'cancelButtonIndex' in props;
}

function isAnimatingMenu({ instance }: { instance: { state?: { isAnimating?: boolean } } | null }) {
  return instance?.state?.isAnimating === true;
}

/** Presses the control labelled `label`, then `itemLabel` in the action menu that it opens. */
export async function chooseMenuItem(label: Label, itemLabel: string) {
  if (Platform.OS !== 'ios') {
    await pressControl(label);
    // The library ignores a press during its opening animation.
    await waitFor(() => expect(screen.UNSAFE_root.findAll(isAnimatingMenu)).toHaveLength(0));
    await pressControl(itemLabel);
    // The library reports the choice after its closing animation.
    await waitFor(() => expect(screen.UNSAFE_root.findAll(isActionMenu)).toHaveLength(0));
    return;
  }
  const showMenu = jest.spyOn(ActionSheetIOS, 'showActionSheetWithOptions').mockImplementation();
  await pressControl(label);
  const [{ options }, onSelect] = showMenu.mock.lastCall!;
  showMenu.mockRestore();
  if (!options.includes(itemLabel)) throw new Error(`The menu has no item "${itemLabel}".`);
  await performAction(() => onSelect(options.indexOf(itemLabel)));
}

/** Opens a route directly, for a test that is not about the way there. */
export async function openRoute<Name extends keyof RootStackParams>(
  name: Name,
  params?: RootStackParams[Name],
) {
  const [homeScreen] = screen.UNSAFE_root.findAll(({ props }) => props.route && props.navigation);
  await performAction(() => homeScreen!.props.navigation.navigate(name, params));
}

/** Delivers a deep link to the running app. */
export async function openLink(url: string) {
  const [, onUrl] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  await performAction(() => onUrl({ url }));
}

export async function signIn({ email, password }: { email: string; password: string }) {
  await typeText('Email', email);
  await typeText('Password', password);
  await pressControl('Sign in');
}

export async function signUp({ email, password }: { email: string; password: string }) {
  await pressControl('Start a studio');
  await typeText('Studio name', 'Oak Strings');
  await typeText('Email', email);
  await typeText('Password', password);
  await pressControl('Create studio');
}

/** Waits for the one visible element whose accessibility label matches. */
export async function expectLabel(label: string | RegExp) {
  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
}

export async function expectText(text: string | RegExp) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}
