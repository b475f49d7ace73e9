import type { ReactElement } from 'react';
import {
  assignColumn,
  FIELD_LABELS,
  hasNameColumn,
  IMPORT_FIELDS,
} from '../../../../domain/csv/import/columns';
import type { ColumnMapping, ImportField } from '../../../../domain/csv/import/columns';
import { listColumnSamples } from '../../../../domain/csv/import/table';
import type { Table } from '../../../../domain/csv/import/table';
import {
  Banner,
  Button,
  Card,
  ListCard,
  SelectField,
  StackScreen,
  SwitchRow,
} from '../../../components/ui';
import type { Option } from '../../../components/ui';

const FIELD_OPTIONS: Option<ImportField | null>[] = [
  { value: null, label: 'Don’t import' },
  ...IMPORT_FIELDS.map((field) => ({ value: field, label: FIELD_LABELS[field] })),
];

interface ColumnsStepProps {
  table: Table;
  mapping: ColumnMapping;
  onChangeMapping(mapping: ColumnMapping): void;
  /** Whether the first row holds titles. Null if the header was recognized. */
  headerToggle: { value: boolean; onChange(value: boolean): void } | null;
  onDone(): void;
}

export function ColumnsStep({
  table,
  mapping,
  onChangeMapping,
  headerToggle,
  onDone,
}: ColumnsStepProps): ReactElement {
  const hasNames = hasNameColumn(mapping);
  return (
    <StackScreen
      title="Match columns"
      footer={<Button label="Preview students" isDisabled={!hasNames} onPress={onDone} />}
    >
      <Banner
        tone={hasNames ? 'blue' : 'amber'}
        message={
          hasNames
            ? 'Choose what each column of your list holds.'
            : 'Choose what each column holds. One of them needs to be the student’s name.'
        }
      />
      {headerToggle && (
        <ListCard>
          <SwitchRow title="First row has column titles" {...headerToggle} />
        </ListCard>
      )}
      <Card>
        {listColumnSamples(table).map(({ columnIndex, title, samples }) => (
          <SelectField
            key={columnIndex}
            label={title}
            hint={samples.join(' · ')}
            options={FIELD_OPTIONS}
            value={mapping[columnIndex] ?? null}
            onChange={(field) => onChangeMapping(assignColumn(mapping, columnIndex, field))}
          />
        ))}
      </Card>
    </StackScreen>
  );
}
