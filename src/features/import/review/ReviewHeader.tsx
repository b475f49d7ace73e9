import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import type { ImportPreview } from '../../../../domain/csv/import/preview';
import { getMonth } from '../../../../domain/dates/calendar';
import type { CalendarDate } from '../../../../domain/dates/calendar';
import { formatCount } from '../../../../domain/formatters';
import { FREE_STUDENT_LIMIT } from '../../../../domain/studio/plan';
import { DateField } from '../../../components/form';
import { Banner, Card, SectionTitle } from '../../../components/ui';
import { useFormatters } from '../../../store/environmentHooks';
import { describeCounts, describeDefaults } from './previewText';
import type { ImportChoices } from './usePreview';

interface ReviewHeaderProps {
  preview: ImportPreview;
  choices: ImportChoices;
  onChangeBillFrom(billFrom: CalendarDate): void;
  onEditDefaults(): void;
  children: ReactNode;
}

export function ReviewHeader({
  preview,
  choices,
  onChangeBillFrom,
  onEditDefaults,
  children,
}: ReviewHeaderProps): ReactElement {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const { entries, students, overLimitCount, missingCounts } = preview;
  const { missingText, filledText } = describeDefaults(missingCounts, choices.defaults, formatters);
  const isAllDuplicates = entries.length > 0 && entries.every(({ kind }) => kind === 'duplicate');
  const balanceHint = students.some(({ openingBalance }) => openingBalance !== null)
    ? ` Opening balances go on the ${formatters.formatMonthName(getMonth(choices.billFrom))} invoice.`
    : '';

  return (
    <>
      {isAllDuplicates && (
        <Banner tone="green" message="Everyone in this list is already in your studio." />
      )}
      <Banner
        tone="amber"
        message={missingText}
        action={{ label: 'Fill in', onPress: onEditDefaults }}
      />
      {!missingText && (
        <Banner
          tone="green"
          message={filledText}
          action={{ label: 'Change', onPress: onEditDefaults }}
        />
      )}
      {overLimitCount > 0 && (
        <Banner
          tone="amber"
          icon="lock"
          message={`The free plan has room for ${FREE_STUDENT_LIMIT} active students, so ${formatCount(overLimitCount, 'student')} will come in as archived.`}
          action={{ label: 'Upgrade', onPress: () => navigation.navigate('Subscription') }}
        />
      )}
      {children}
      {!isAllDuplicates && (
        <Card>
          <DateField
            label="Bill from"
            hint={`Earlier lessons aren’t billed.${balanceHint}`}
            value={choices.billFrom}
            onChange={onChangeBillFrom}
          />
        </Card>
      )}
      <SectionTitle variant="group" title={describeCounts(preview)} />
    </>
  );
}
