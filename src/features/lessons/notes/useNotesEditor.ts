import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { pickChangedFields } from '../../../../domain/edits/edit';
import { saveLessonNotes } from '../../../../domain/edits/lessonCommands';
import type { Attendance } from '../../../../domain/edits/lessonCommands';
import { findLesson } from '../../../../domain/schedule/lessons';
import type { Lesson } from '../../../../domain/schedule/lessons';
import { useSaveEdits } from '../../../components/useSaveEdits';
import { useServices } from '../../../store/StoresProvider';
import { useStudioActions } from '../../../store/studioHooks';
import { useNotesDraft } from './useNotesDraft';
import type { NotesDraft } from './useNotesDraft';

interface NotesEditor {
  covered: string;
  homework: string;
  /** Undefined while the lesson is cancelled, which notes never undo. */
  attendance: Attendance | undefined;
  changeText(changes: NotesDraft): void;
  changeAttendance(attendance: Attendance): void;
  /** Resolves to whether nothing is left unsaved. */
  saveNotes(): Promise<boolean>;
}

/**
 * Edits a lesson's notes. Each keystroke goes to a draft on the device, and the draft is saved when
 * the screen closes or the app leaves the foreground. Untouched fields follow `lesson`.
 */
export function useNotesEditor(lesson: Lesson, presetStatus: Attendance | undefined): NotesEditor {
  const navigation = useNavigation();
  const { lifecycle } = useServices();
  const { getStudio } = useStudioActions();
  const saveEdits = useSaveEdits();
  const [draft, setDraft] = useNotesDraft(lesson.id);
  const [chosenStatus, setChosenStatus] = useState<Attendance>();
  const textRevision = useRef(0);
  const pendingSave = useRef<Promise<unknown>>(null);

  function getAttendance({ status }: Lesson): Attendance | undefined {
    if (status === 'cancelled') return undefined;
    return chosenStatus ?? (status === 'scheduled' ? presetStatus : undefined) ?? status;
  }

  function changeText(changes: NotesDraft): void {
    const changedFields = pickChangedFields<NotesDraft>(lesson, { ...draft, ...changes });
    textRevision.current += 1;
    setDraft(Object.keys(changedFields).length > 0 ? changedFields : null);
  }

  async function saveNotes(): Promise<boolean> {
    const savedRevision = textRevision.current;
    // The studio shows a pending save before storage confirms it, so each save awaits the last.
    const save = Promise.resolve(pendingSave.current).then(writeChanges);
    pendingSave.current = save;
    const isSaved = await save;
    // Text that was typed during the save stays in the draft.
    if (isSaved && draft && savedRevision === textRevision.current) setDraft(null);
    return isSaved;
  }

  async function writeChanges(): Promise<boolean> {
    const currentLesson = findLesson(getStudio(), lesson.id) ?? lesson;
    const edit = saveLessonNotes(currentLesson, { ...draft, status: getAttendance(currentLesson) });
    return edit.writes.length === 0 || saveEdits(() => edit, { message: 'Notes saved.' });
  }

  const saveLatestNotes = useEffectEvent(saveNotes);
  useEffect(() => navigation.addListener('beforeRemove', () => saveLatestNotes()), [navigation]);
  useEffect(
    () =>
      lifecycle.watchIsForeground((isForeground) => {
        if (!isForeground) saveLatestNotes();
      }),
    [lifecycle],
  );

  return {
    covered: draft?.covered ?? lesson.covered,
    homework: draft?.homework ?? lesson.homework,
    attendance: getAttendance(lesson),
    changeText,
    changeAttendance: setChosenStatus,
    saveNotes,
  };
}
