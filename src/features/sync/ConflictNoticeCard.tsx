import { Fragment } from 'react';
import type { ReactElement } from 'react';
import { formatCount } from '../../../domain/formatters';
import { Button, Card, Columns, NoteBox, Text, useConfirm, useToast } from '../../components/ui';
import { useFormatters } from '../../store/environmentHooks';
import { useServices } from '../../store/StoresProvider';
import { useStudioActions } from '../../store/studioHooks';
import type { ConflictNotice } from '../../sync/conflictNotices';
import { listEnteredValues } from './enteredValues';

/** A refused import can hold thousands of edits. Copying includes all of them. */
const MAX_VISIBLE_EDIT_COUNT = 10;

export function ConflictNoticeCard({ notice }: { notice: ConflictNotice }): ReactElement {
  const formatters = useFormatters();
  const { sharing } = useServices();
  const { dismissConflictNotice } = useStudioActions();
  const confirm = useConfirm();
  const showToast = useToast();
  const hiddenEditCount = notice.edits.length - MAX_VISIBLE_EDIT_COUNT;

  async function copyNotice(): Promise<void> {
    const paragraphs = notice.edits.map((edit) => {
      const lines = listEnteredValues(edit, formatters).map(
        ({ label, text }) => `${label}: ${text}`,
      );
      return [edit.description, ...lines].join('\n');
    });
    try {
      await sharing.copyText(paragraphs.join('\n\n'));
      showToast({ message: 'Copied.' });
    } catch {
      showToast({ message: 'That couldn’t be copied. Please try again.', isError: true });
    }
  }

  async function dismissNotice(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Dismiss this change?',
      message: 'This is the only copy of what you entered.',
      confirmLabel: 'Dismiss change',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) dismissConflictNotice(notice.id);
  }

  return (
    <Card title={notice.description}>
      {notice.edits.slice(0, MAX_VISIBLE_EDIT_COUNT).map((edit, index) => (
        <Fragment key={index}>
          {index > 0 && <Text variant="smallStrong">{edit.description}</Text>}
          <NoteBox notes={listEnteredValues(edit, formatters)} />
        </Fragment>
      ))}
      {hiddenEditCount > 0 && (
        <Text variant="small" tone="secondary">
          And {formatCount(hiddenEditCount, 'more change')}. Copy to get them all.
        </Text>
      )}
      <Columns>
        <Button label="Copy" icon="content-copy" variant="tonal" onPress={copyNotice} />
        <Button label="Dismiss" variant="plain" onPress={dismissNotice} />
      </Columns>
    </Card>
  );
}
