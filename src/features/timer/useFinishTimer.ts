import { CommonActions, useNavigation } from '@react-navigation/native';
import type { Route } from '@react-navigation/native';
import type { RootStackParams } from '../../navigation/types';
import { useTimerRun } from './useTimerRun';

/** Returns a function that ends the timer and replaces its screen with the lesson's notes. */
export function useFinishTimer(): () => void {
  const navigation = useNavigation();
  const [run, setRun] = useTimerRun();

  return () => {
    if (!run) return;
    const { occurrenceId } = run;
    const params: RootStackParams['LessonNotes'] = { occurrenceId, presetStatus: 'attended' };
    navigation.dispatch((state) => {
      // Other screens stay mounted below the notes, so a half-filled form keeps its input.
      const otherRoutes = state.routes.filter(({ name }) => name !== 'Timer');
      const openNotes = otherRoutes.find((route) => isNotesRoute(route, occurrenceId));
      const routes = openNotes
        ? otherRoutes.map((route) => (route === openNotes ? { ...route, params } : route))
        : [...otherRoutes, { name: 'LessonNotes', params }];
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
    setRun(null);
  };
}

function isNotesRoute({ name, params = {} }: Route<string>, occurrenceId: string): boolean {
  return name === 'LessonNotes' && 'occurrenceId' in params && params.occurrenceId === occurrenceId;
}
