import { useState } from 'react';
import type { ReactElement } from 'react';
import { describeCell, getCell } from '../../../../domain/csv/import/table';
import type { CellAddress, Table } from '../../../../domain/csv/import/table';
import { Button, Sheet, TextField } from '../../../components/ui';

export interface CellProblem extends CellAddress {
  message: string;
}

interface CellSheetProps {
  table: Table;
  problem: CellProblem;
  onSave(text: string): void;
  onClose(): void;
}

/** Corrects one cell for this import. The file itself does not change. */
export function CellSheet({ table, problem, onSave, onClose }: CellSheetProps): ReactElement {
  const [text, setText] = useState(() => getCell(table, problem));

  function saveText(): void {
    onSave(text);
    onClose();
  }

  return (
    <Sheet title="Fix this cell" onClose={onClose}>
      <TextField
        label={describeCell(table, problem)}
        hint={problem.message}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        value={text}
        onChangeText={setText}
        onSubmitEditing={saveText}
      />
      <Button label="Save" onPress={saveText} />
    </Sheet>
  );
}
