import { useState } from 'react';
import type { ReactElement } from 'react';
import { readFile } from '../../../../domain/csv/import/readFile';
import { readTable } from '../../../../domain/csv/import/readTable';
import type { Table } from '../../../../domain/csv/import/table';
import {
  Banner,
  Button,
  Card,
  StackScreen,
  Text,
  TextField,
  useDiscardGuard,
} from '../../../components/ui';
import { useServices } from '../../../store/StoresProvider';
import { ExampleSheet } from './ExampleSheet';
import { LatestImportCard } from './LatestImportCard';

interface SourceStepProps {
  pastedText: string;
  onChangePastedText(text: string): void;
  onRead(table: Table): void;
}

export function SourceStep({
  pastedText,
  onChangePastedText,
  onRead,
}: SourceStepProps): ReactElement {
  const { filePicker } = useServices();
  const [isReadingFile, setIsReadingFile] = useState(false);
  const [fileError, setFileError] = useState<string>();
  const [pasteError, setPasteError] = useState<string>();
  const hasPastedText = pastedText.trim() !== '';
  useDiscardGuard(hasPastedText);

  async function chooseFile(): Promise<void> {
    setFileError(undefined);
    setIsReadingFile(true);
    try {
      const file = await filePicker.pickFile();
      if (!file) return;
      const table = await readFile(file);
      if (table.isValid) onRead(table.value);
      else setFileError(table.message);
    } catch {
      setFileError('That file couldn’t be opened. Save it on this phone and try again.');
    } finally {
      setIsReadingFile(false);
    }
  }

  function changePastedText(text: string): void {
    setPasteError(undefined);
    onChangePastedText(text);
  }

  function readPastedText(): void {
    const table = readTable(pastedText);
    if (table.isValid) onRead(table.value);
    else setPasteError(table.message);
  }

  return (
    <StackScreen
      title="Import students"
      footer={hasPastedText && <Button label="Preview students" onPress={readPastedText} />}
    >
      <LatestImportCard />
      <Card title="Bring your spreadsheet">
        <Text variant="small" tone="secondary">
          One row for each student, with any columns in any order. A My Music Staff export works
          too. You check everything before it’s saved.
        </Text>
        <ExampleSheet />
        <Banner tone="red" message={fileError} />
        <Button
          label="Choose a CSV file"
          icon="upload-file"
          variant={hasPastedText ? 'tonal' : 'primary'}
          isLoading={isReadingFile}
          onPress={chooseFile}
        />
      </Card>
      <Card>
        <TextField
          label="Or paste cells"
          placeholder="Copy the rows with their column titles, and paste them here"
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          value={pastedText}
          onChangeText={changePastedText}
          error={pasteError}
        />
      </Card>
    </StackScreen>
  );
}
