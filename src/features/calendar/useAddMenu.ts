import { useNavigation } from '@react-navigation/native';
import useLatestCallback from 'use-latest-callback';
import type { CalendarDate } from '../../../domain/dates/calendar';
import { useActionMenu } from '../../components/ui';

export const ADD_MENU_LABEL = 'Add to the calendar';

/** Returns a function that shows the "+" menu. Each of its forms opens on `date`. */
export function useAddMenu(date: CalendarDate): () => void {
  const { navigate } = useNavigation();
  const showActionMenu = useActionMenu();
  return useLatestCallback(() =>
    showActionMenu({
      items: [
        {
          label: 'Trial lesson',
          icon: 'person-add',
          onPress: () => navigate('TrialForm', { date }),
        },
        {
          label: 'Extra lesson',
          icon: 'more-time',
          onPress: () => navigate('ExtraLessonForm', { date }),
        },
        { label: 'Days off', icon: 'event-busy', onPress: () => navigate('DaysOff', { date }) },
      ],
    }),
  );
}
