import type { ReactElement } from 'react';
import { hasDebt, listFamilyInvoices } from '../../../domain/families/overviewQueries';
import { Card, CardList, EmptyState, TabScreen, Text } from '../../components/ui';
import { FamilyInvoiceRow } from './invoices/FamilyInvoiceRow';
import { NoStudioState } from './overview/NoStudioState';
import { OverviewBanners } from './overview/OverviewBanners';
import { useStudioOverviews } from './overview/overviewHooks';
import { useRefreshControl } from './overview/useRefreshControl';

export function ParentInvoicesScreen(): ReactElement {
  const studios = useStudioOverviews();
  const refreshControl = useRefreshControl();
  const hasSeveralStudios = studios.length > 1;
  const payableStudios = studios.filter(
    (studio) => hasDebt(studio) && studio.paymentInstructions !== '',
  );

  const header = (
    <>
      <OverviewBanners />
      {payableStudios.map(({ teacherId, studioName, paymentInstructions }) => (
        <Card key={teacherId} title={hasSeveralStudios ? `How to pay ${studioName}` : 'How to pay'}>
          <Text variant="small" selectable>
            {paymentInstructions}
          </Text>
        </Card>
      ))}
    </>
  );

  return (
    <TabScreen title="Invoices" isScrollable={false}>
      <CardList
        items={listFamilyInvoices(studios)}
        getKey={({ studio, invoice }) => `${studio.teacherId}/${invoice.id}`}
        renderRow={(item) => <FamilyInvoiceRow {...item} showsStudioName={hasSeveralStudios} />}
        header={header}
        refreshControl={refreshControl}
        emptyState={
          studios.length === 0 ? (
            <NoStudioState />
          ) : (
            <EmptyState
              icon="receipt-long"
              title="No invoices yet"
              hint="Invoices appear here when your teacher sends them."
            />
          )
        }
      />
    </TabScreen>
  );
}
