import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import * as z from 'zod/mini';
import { addStudent } from '../../domain/edits/studentCommands';
import {
  createTeacherPhone,
  installFakeTimers,
  runPendingWork,
} from '../../test/builders/storePhone';
import { buildNewStudent, TestStudio } from '../../test/builders/testStudio';
import { useDeviceValue } from './deviceValueHooks';
import { useToday } from './environmentHooks';
import { useSession, useSessionActions } from './sessionHooks';
import { StoresProvider } from './StoresProvider';
import {
  useIsPlanPaid,
  useStudentRecords,
  useStudioActions,
  useStudioLoadState,
  useStudioSelector,
} from './studioHooks';

installFakeTimers();

function TeacherGate({ children }: { children: ReactNode }) {
  const isLoaded = useStudioLoadState() === 'ready';
  return useSession().status === 'teacher' && isLoaded ? children : null;
}

async function renderTeacherHook<Value>(useValue: () => Value, studio?: TestStudio) {
  const { device, client } = createTeacherPhone(studio);
  const services = { ...device, ...client.services };
  const onRender = jest.fn();
  const { result } = renderHook(
    () => {
      onRender();
      return { value: useValue(), ...useStudioActions(), ...useSessionActions() };
    },
    {
      wrapper: ({ children }) => (
        <StoresProvider services={services}>
          <TeacherGate>{children}</TeacherGate>
        </StoresProvider>
      ),
    },
  );
  await act(() => runPendingWork());
  onRender.mockClear();
  return { result, onRender };
}

const ADD_LEO = addStudent(buildNewStudent({ id: 'leo' }));

test('useStudentRecords does not render again for another student’s edit', async () => {
  const { result, onRender } = await renderTeacherHook(() => useStudentRecords('mia'));
  await act(() => result.current.saveEdits([ADD_LEO]).then(result.current.flushEdits));
  expect(onRender).not.toHaveBeenCalled();
});

test('useStudioSelector accepts a selector that builds a new array', async () => {
  const { result } = await renderTeacherHook(() =>
    useStudioSelector(({ students }) => [...students.keys()]),
  );
  await act(() => result.current.saveEdits([ADD_LEO]).then(result.current.flushEdits));
  expect(result.current.value).toEqual(['mia', 'leo']);
});

test('signing out unmounts a studio hook without rendering it again', async () => {
  const { result, onRender } = await renderTeacherHook(() => useStudentRecords('mia'));
  await act(() => result.current.signOut());
  expect(onRender).not.toHaveBeenCalled();
});

test('useToday does not render again each minute', async () => {
  const { onRender } = await renderTeacherHook(useToday);
  await act(() => runPendingWork(60_000));
  expect(onRender).not.toHaveBeenCalled();
});

test('useIsPlanPaid becomes false when the plan expires', async () => {
  const studio = new TestStudio({ plan: 'pro', planExpiresAt: Date.now() + 30_000 });
  const { result } = await renderTeacherHook(useIsPlanPaid, studio);
  expect(result.current.value).toBe(true);
  await act(() => runPendingWork(60_000));
  expect(result.current.value).toBe(false);
});

test('useDeviceValue reads a value that fails its schema as null', async () => {
  const schema = z.string().check(z.maxLength(3));
  const { result } = await renderTeacherHook(() => useDeviceValue('draft', schema));
  await act(async () => result.current.value[1]('abc'));
  expect(result.current.value[0]).toBe('abc');
  await act(async () => result.current.value[1]('abcd'));
  expect(result.current.value[0]).toBeNull();
});
