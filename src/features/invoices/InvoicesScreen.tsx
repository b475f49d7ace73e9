import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { clampMonth } from '../../../domain/billing/ledger';
import { getMonth } from '../../../domain/dates/calendar';
import { listMonthInvoices } from '../../../domain/invoices/summary';
import type { StudentInvoice } from '../../../domain/invoices/summary';
import { compareStudentNames, getFullName } from '../../../domain/students/names';
import type { Studio } from '../../../domain/studio/studio';
import { EmptyState, SegmentedControl, SelectField, StackScreen } from '../../components/ui';
import type { Option } from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { useFormatters, useToday } from '../../store/environmentHooks';
import { useStudio } from '../../store/studioHooks';
import { BillingMonthStepper } from '../payments/BillingMonthStepper';
import { DeliverySheet } from './delivery/DeliverySheet';
import { findFailureMessage } from './delivery/deliveryText';
import { InvoiceActions } from './delivery/InvoiceActions';
import { useInvoiceDelivery } from './delivery/useInvoiceDelivery';
import { StudentInvoiceDetail } from './detail/StudentInvoiceDetail';
import { InvoiceList } from './list/InvoiceList';

const SCOPE_OPTIONS: Option<'all' | 'one'>[] = [
  { value: 'all', label: 'All students' },
  { value: 'one', label: 'One student' },
];

export function InvoicesScreen({ navigation, route }: ScreenProps<'Invoices'>): ReactElement {
  const studio = useStudio();
  const today = useToday();
  const { formatMonthName } = useFormatters();
  const delivery = useInvoiceDelivery();
  const month = clampMonth(route.params?.month ?? getMonth(today), today);
  // Undefined while all students are shown.
  const studentId = route.params?.studentId;
  const monthInvoices = useMemo(
    () => listMonthInvoices(studio, month, today),
    [studio, month, today],
  );
  const invoices = monthInvoices.filter(({ student }) => !studentId || student.id === studentId);
  const studentOptions = listStudentOptions(studio, monthInvoices, studentId);
  const firstStudentId = monthInvoices[0]?.student.id ?? studentOptions[0]?.value;

  function openPreview(previewedInvoices: readonly StudentInvoice[]): void {
    navigation.navigate('InvoicePreview', {
      month,
      studentIds: previewedInvoices.map(({ student }) => student.id),
    });
  }

  const filters = (
    <>
      <BillingMonthStepper
        month={month}
        onChange={(newMonth) => navigation.setParams({ month: newMonth })}
      />
      {studentOptions.length > 0 && (
        <SegmentedControl
          accessibilityLabel="Invoices for"
          options={SCOPE_OPTIONS}
          value={studentId ? 'one' : 'all'}
          onChange={(scope) =>
            navigation.setParams({
              studentId: scope === 'one' ? (studentId ?? firstStudentId) : undefined,
            })
          }
        />
      )}
      {!!studentId && (
        <SelectField
          label="Student"
          options={studentOptions}
          value={studentId}
          onChange={(id) => navigation.setParams({ studentId: id })}
        />
      )}
    </>
  );

  const [firstInvoice] = invoices;
  const showsList = !studentId && !!firstInvoice;
  return (
    <StackScreen
      title="Invoices"
      action={{
        label: 'Invoice settings',
        icon: 'tune',
        onPress: () => navigation.navigate('InvoiceSettings'),
      }}
      isScrollable={!showsList}
      footer={
        firstInvoice && (
          <InvoiceActions
            key={`${month}/${studentId}`}
            month={month}
            invoices={invoices}
            delivery={delivery}
          />
        )
      }
    >
      {showsList ? (
        <InvoiceList
          invoices={invoices}
          report={delivery.report}
          header={filters}
          onPreview={openPreview}
        />
      ) : (
        filters
      )}
      {!!studentId && firstInvoice && (
        <StudentInvoiceDetail
          invoice={firstInvoice}
          failureMessage={findFailureMessage(delivery.report, firstInvoice)}
          onPreview={() => openPreview(invoices)}
        />
      )}
      {!firstInvoice && studio.students.size > 0 && (
        <EmptyState
          icon="receipt-long"
          title={`Nothing to bill in ${formatMonthName(month)}`}
          hint="An invoice appears here once the month has a lesson or a charge."
        />
      )}
      {studio.students.size === 0 && (
        <EmptyState
          icon="receipt-long"
          title="No invoices yet"
          hint="Add a student and each month’s invoice is written for you."
          action={{
            label: 'Add a student',
            icon: 'add',
            onPress: () => navigation.navigate('StudentForm'),
          }}
        />
      )}
      <DeliverySheet delivery={delivery} />
    </StackScreen>
  );
}

/** An archived student is listed only while selected or invoiced in the month. */
function listStudentOptions(
  studio: Studio,
  invoices: readonly StudentInvoice[],
  selectedId: string | undefined,
): Option<string>[] {
  const listedIds = new Set([selectedId, ...invoices.map(({ student }) => student.id)]);
  return [...studio.students.values()]
    .map(({ student }) => student)
    .filter(({ id, status }) => status === 'active' || listedIds.has(id))
    .sort(compareStudentNames)
    .map((student) => ({ value: student.id, label: getFullName(student) }));
}
