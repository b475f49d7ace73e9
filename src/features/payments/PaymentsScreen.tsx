import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { clampMonth } from '../../../domain/billing/ledger';
import { getMonth } from '../../../domain/dates/calendar';
import type { Month } from '../../../domain/dates/calendar';
import { Button, EmptyState, TabScreen } from '../../components/ui';
import { useVisibleStudio } from '../../components/useVisibleStudio';
import type { TeacherTabProps } from '../../navigation/types';
import { useToday } from '../../store/environmentHooks';
import { spacing } from '../../theme';
import { SyncBanner } from '../sync/SyncBanner';
import { BillingMonthStepper } from './BillingMonthStepper';
import { MonthFigures } from './overview/MonthFigures';
import { OtherActions } from './overview/OtherActions';

/** In a shorter window the figures would push the main button out of view, so it moves to the footer. */
const MIN_INLINE_BUTTON_WINDOW_HEIGHT = 780;

export function PaymentsScreen({ navigation, route }: TeacherTabProps<'Payments'>): ReactElement {
  const studio = useVisibleStudio();
  const today = useToday();
  const [steppedMonth, setSteppedMonth] = useState<Month | null>(null);
  const month = clampMonth(route.params?.month ?? steppedMonth ?? getMonth(today), today);
  const hasStudents = studio.students.size > 0;
  const { height, fontScale } = useWindowDimensions();
  const isButtonInline = height / fontScale >= MIN_INLINE_BUTTON_WINDOW_HEIGHT;
  const recordButton = (
    <Button
      label="Record payment"
      icon="add"
      onPress={() => navigation.navigate('PaymentForm', { month })}
    />
  );

  /** A step uses local state, because changing a route parameter renders every navigator. */
  function stepToMonth(newMonth: Month): void {
    setSteppedMonth(newMonth);
    if (route.params?.month) navigation.setParams({ month: undefined });
  }

  return (
    <TabScreen
      title="Payments"
      footer={hasStudents && !isButtonInline && recordButton}
      action={{
        label: 'Income report',
        icon: 'bar-chart',
        onPress: () => navigation.navigate('IncomeReport'),
      }}
    >
      <SyncBanner />
      {!hasStudents ? (
        <EmptyState
          icon="payments"
          title="No tuition yet"
          hint="Add a student with a weekly time and each month’s bill adds itself up."
          action={{
            label: 'Add a student',
            icon: 'add',
            onPress: () => navigation.navigate('StudentForm'),
          }}
          secondaryAction={{
            label: 'Import a spreadsheet',
            onPress: () => navigation.navigate('ImportStudents'),
          }}
        />
      ) : (
        <>
          <BillingMonthStepper month={month} onChange={stepToMonth} style={styles.stepper} />
          <MonthFigures studio={studio} month={month} />
          {isButtonInline && recordButton}
          <OtherActions month={month} />
        </>
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  stepper: { marginVertical: -spacing.xs },
});
