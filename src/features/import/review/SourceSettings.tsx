import type { ReactElement } from 'react';
import type { ColumnMapping } from '../../../../domain/csv/import/columns';
import type { FormatAnswers, FormatDetection } from '../../../../domain/csv/import/formats';
import { listColumnSamples } from '../../../../domain/csv/import/table';
import type { Table } from '../../../../domain/csv/import/table';
import { Banner, IconBadge, ListCard, ListRow } from '../../../components/ui';
import { useFormatters } from '../../../store/environmentHooks';
import { listFormatQuestions } from '../formatQuestions';

const MAX_LISTED_TITLE_COUNT = 3;

interface SourceSettingsProps {
  table: Table;
  mapping: ColumnMapping;
  detection: FormatDetection;
  answers: FormatAnswers;
  onChangeAnswers(answers: FormatAnswers): void;
  onEditColumns(): void;
}

/** States every decision about how the table is read, with the way to change it. */
export function SourceSettings({
  table,
  mapping,
  detection,
  answers,
  onChangeAnswers,
  onEditColumns,
}: SourceSettingsProps): ReactElement {
  const questions = listFormatQuestions(detection, useFormatters());
  const columns = listColumnSamples(table);
  const unusedTitles = columns
    .filter(({ columnIndex }) => !mapping[columnIndex])
    .map(({ title }) => title);

  return (
    <>
      {detection.assumesAfternoon && (
        <Banner
          icon="schedule"
          message="Your times have no am or pm, so 1 to 7 is read as afternoon and 8 to 11 as morning."
        />
      )}
      <ListCard>
        <ListRow
          leading={<IconBadge icon="view-column" />}
          title={`${columns.length - unusedTitles.length} of ${columns.length} columns matched`}
          subtitle={describeUnusedColumns(unusedTitles)}
          onPress={onEditColumns}
        />
        {questions.map(({ key, icon, subject, sample, options }) => (
          <ListRow
            key={key}
            leading={<IconBadge icon={icon} />}
            title={subject}
            subtitle={`${sample} is ${options.find(({ answer }) => answer[key] === answers[key])?.reading}`}
            onPress={() => onChangeAnswers({ ...answers, [key]: undefined })}
          />
        ))}
      </ListCard>
    </>
  );
}

function describeUnusedColumns(titles: readonly string[]): string {
  if (titles.length === 0) return 'Check or change them';
  const otherCount = titles.length - MAX_LISTED_TITLE_COUNT;
  const listedTitles = titles.slice(0, MAX_LISTED_TITLE_COUNT).join(', ');
  return `Not imported: ${listedTitles}${otherCount > 0 ? ` and ${otherCount} more` : ''}`;
}
