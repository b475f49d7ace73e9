import type { Teacher, TeacherSettings } from '../records/teacher';
import { createEdit, pickChangedFields } from './edit';
import type { Edit } from './edit';

export function updateSettings(teacher: Teacher, settings: Partial<TeacherSettings>): Edit {
  const fields = pickChangedFields<TeacherSettings>(teacher, settings);
  return createEdit('Change settings', [{ collection: 'teachers', id: teacher.id, fields }]);
}
