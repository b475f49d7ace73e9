import type { Transaction } from 'firebase-admin/firestore';
import type { Student } from '../../../domain/records/student';
import { createRefusedError } from './errors';
import { readRecord } from './readRecords';

/** Returns the student, or throws if it is deleted or has not reached the server. */
export async function requireStudent(
  transaction: Transaction,
  teacherId: string,
  studentId: string,
): Promise<Student> {
  const student = await readRecord(teacherId, 'students', studentId, transaction);
  if (!student) throw createRefusedError('This student hasn’t synced yet. Try again in a moment.');
  if (student.isDeleted) throw createRefusedError('This student has been deleted.');
  return student;
}
