import { CommonActions, useNavigation } from '@react-navigation/native';
import { useTimerRun } from './useTimerRun';

/** Returns a function that ends the timer and replaces its screen with the lesson's notes. */
export function useFinishTimer(): () => void {
  const navigation = useNavigation();
  const [run, setRun] = useTimerRun();

  return () => {
    if (!run) return;
    const { occurrenceId } = run;
    navigation.dispatch((state) => {
      // Other screens stay mounted below the notes, so a half-filled form keeps its input.
      const otherRoutes = state.routes.filter(({ name }) => name !== 'Timer');
      const hasNotesOpen = otherRoutes.some(
        ({ name, params }) =>
          name === 'LessonNotes' &&
          params &&
          'occurrenceId' in params &&
          params.occurrenceId === occurrenceId,
      );
      const notesRoute = {
        name: 'LessonNotes',
        params: { occurrenceId, presetStatus: 'attended' },
      };
      const routes = hasNotesOpen ? otherRoutes : [...otherRoutes, notesRoute];
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
    setRun(null);
  };
}
