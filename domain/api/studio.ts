import * as z from 'zod/mini';
import { teacherSettingsSchema } from '../records/teacher';
import { defineCallable } from './callable';

/** Creates the caller's studio and teacher role. Repeating the call changes nothing. */
export const createStudioCallable = defineCallable({
  name: 'createStudio',
  requestSchema: z.pick(teacherSettingsSchema, {
    studioName: true,
    currency: true,
    timeZone: true,
    locale: true,
  }),
  responseSchema: z.null(),
});
