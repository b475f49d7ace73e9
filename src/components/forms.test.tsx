import { zodResolver } from '@hookform/resolvers/zod';
import { fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';
import { updateSettings } from '../../domain/edits/settingsCommands';
import { createRequiredTextSchema, timeSchema } from '../../domain/records/fields';
import { CommandError } from '../../domain/result';
import {
  actAsync,
  chooseMenuItem,
  openRoute,
  pressControl,
  selectOption,
  typeText,
} from '../../test/app/drivers';
import { allowConsoleMessage } from '../../test/app/consoleGuard';
import { renderApp } from '../../test/app/renderApp';
import { useTeacher } from '../store/studioHooks';
import { createTrimmedInputSchema, FormSelectField, FormTextField, FormTimeField } from './form';
import { Button, FormScreen, useActionMenu, useDiscardGuard } from './ui';
import { SAVE_FAILURE_MESSAGE, useSaveEdits } from './useSaveEdits';

// The kit is exercised through a form of this file's own, mounted on one of the app's routes.
const mockScreen = jest.fn();
jest.mock('../features/settings/StudioSettingsScreen', () => ({
  StudioSettingsScreen: () => mockScreen(),
}));

const formSchema = z.object({
  studioName: createTrimmedInputSchema(createRequiredTextSchema(80, 'Type a name.')),
  morningTime: timeSchema,
  preAlertMin: z.nullable(z.literal([10, 15, 30])),
});

function ExampleForm() {
  const { studioName, morningTime, preAlertMin } = useTeacher();
  const saveEdits = useSaveEdits();
  const showActionMenu = useActionMenu();
  const { control, handleSubmit, formState, setValue } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { studioName, morningTime, preAlertMin },
  });
  const leaveForm = useDiscardGuard(formState.isDirty);
  const submitForm = handleSubmit(async (values) => {
    const isSaved = await saveEdits(
      ({ teacher }) => {
        if (values.studioName === 'Taken') throw new CommandError('That name is taken.');
        return updateSettings(teacher, values);
      },
      { message: 'Saved.', canUndo: true },
    );
    if (isSaved) leaveForm();
  });
  const clearItem = {
    label: 'Clear name',
    icon: 'clear' as const,
    onPress: () => setValue('studioName', ''),
  };

  return (
    <FormScreen title="Example" onSave={submitForm}>
      <FormTextField control={control} name="studioName" label="Name" suggestions={['Oak']} />
      <FormTimeField control={control} name="morningTime" label="Time" />
      <FormSelectField
        control={control}
        name="preAlertMin"
        label="Alert"
        options={[
          { value: null, label: 'Off' },
          { value: 15, label: '15 min' },
        ]}
      />
      <Button label="More" onPress={() => showActionMenu({ items: [clearItem] })} />
    </FormScreen>
  );
}

async function openForm() {
  mockScreen.mockImplementation(() => <ExampleForm />);
  const app = await renderApp();
  await openRoute('StudioSettings');
  const getTeacher = () => app.backend.getRecord(app.teacher.uid, 'teachers', app.teacher.uid);
  return { app, getTeacher };
}

describe('saving', () => {
  it('stores each field and leaves without asking', async () => {
    const { app, getTeacher } = await openForm();
    await pressControl('Oak');
    await app.pickTime('Time', '08:15');
    await selectOption('Alert', 'Off');
    await pressControl('Save');
    expect(await screen.findByRole('tab', { name: 'Today' })).toBeOnTheScreen();
    expect(getTeacher()).toMatchObject({
      studioName: 'Oak',
      morningTime: '08:15',
      preAlertMin: null,
    });
  });

  it('can be undone from the toast', async () => {
    const { getTeacher } = await openForm();
    await typeText('Name', 'Elm');
    await pressControl('Save');
    await pressControl('Undo');
    expect(getTeacher()?.studioName).toBe('Maple Street Music');
  });

  it('confirms an undo', async () => {
    await openForm();
    await typeText('Name', 'Elm');
    await pressControl('Save');
    await pressControl('Undo');
    expect(await screen.findByText('Undone.')).toBeOnTheScreen();
  });

  it('keeps Undo working after a double tap', async () => {
    const { getTeacher } = await openForm();
    await typeText('Name', 'Elm');
    const saveButton = screen.getByLabelText('Save');
    await actAsync(() => [fireEvent.press(saveButton), fireEvent.press(saveButton)]);
    await pressControl('Undo');
    expect(getTeacher()?.studioName).toBe('Maple Street Music');
  });

  it('shows the message of a CommandError', async () => {
    await openForm();
    await typeText('Name', 'Taken');
    await pressControl('Save');
    expect(await screen.findByText('That name is taken.')).toBeOnTheScreen();
  });

  it('keeps the input when the storage fails', async () => {
    const { app } = await openForm();
    app.device.storage.failWrites();
    await typeText('Name', 'Elm');
    await pressControl('Save');
    expect(await screen.findByText(SAVE_FAILURE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Elm');
  });
});

describe('cancelling', () => {
  it('leaves an unchanged form at once', async () => {
    await openForm();
    await pressControl('Cancel');
    expect(screen.queryByText('Example')).not.toBeOnTheScreen();
  });

  it('keeps the input of a changed form on Keep editing', async () => {
    await openForm();
    await typeText('Name', 'Elm');
    await pressControl('Cancel');
    await pressControl('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Elm');
  });

  it('leaves a changed form on Discard', async () => {
    await openForm();
    await typeText('Name', 'Elm');
    await pressControl('Cancel');
    await pressControl('Discard');
    expect(await screen.findByRole('tab', { name: 'Today' })).toBeOnTheScreen();
  });
});

it('runs the chosen item of an action menu', async () => {
  await openForm();
  await chooseMenuItem('More', 'Clear name');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
});

it('recovers from a screen that throws', async () => {
  allowConsoleMessage(/render failure/);
  mockScreen.mockImplementation(() => {
    throw new Error('render failure');
  });
  await renderApp();
  await openRoute('StudioSettings');
  await pressControl('Try again');
  expect(await screen.findByRole('tab', { name: 'Today' })).toBeOnTheScreen();
});
