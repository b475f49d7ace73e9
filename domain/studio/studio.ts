import type { Adjustment } from '../records/adjustment';
import type { EnrollmentRequest, Family } from '../records/family';
import type { Invoice } from '../records/invoice';
import type { OccurrenceRecord } from '../records/occurrence';
import type { Payment } from '../records/payment';
import type { Slot } from '../records/slot';
import type { Student } from '../records/student';
import type { Teacher } from '../records/teacher';
import type { TrialLesson } from '../records/trialLesson';

/**
 * Everything that one student's schedule and ledger depend on. The object is immutable and keeps
 * its identity until one of its records changes, so derived values are memoized on it.
 */
export interface StudentRecords {
  student: Student;
  slots: readonly Slot[];
  occurrences: readonly OccurrenceRecord[];
  payments: readonly Payment[];
  adjustments: readonly Adjustment[];
  invoices: readonly Invoice[];
}

export interface TrialRecords {
  trial: TrialLesson;
  occurrence: OccurrenceRecord;
}

/** An immutable snapshot of a studio without its deleted records. Lists have no defined order. */
export interface Studio {
  teacher: Teacher;
  students: ReadonlyMap<string, StudentRecords>;
  trials: ReadonlyMap<string, TrialRecords>;
  families: readonly Family[];
  enrollmentRequests: readonly EnrollmentRequest[];
}
