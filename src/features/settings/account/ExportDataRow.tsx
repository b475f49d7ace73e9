import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { collectAccountExport } from '../../../../domain/account/accountExport';
import { exportAccountDataCallable } from '../../../../domain/api/account';
import { IconBadge, ListRow } from '../../../components/ui';
import { useServerAction } from '../../../components/useServerAction';
import { useToday } from '../../../store/environmentHooks';
import { useServices } from '../../../store/StoresProvider';
import { useStudioActions } from '../../../store/studioHooks';
import { useTheme } from '../../../theme';

export function ExportDataRow({ title }: { title: string }): ReactElement {
  const { functions, mediaStore, sharing } = useServices();
  const { flushEdits } = useStudioActions();
  const { colors } = useTheme();
  const today = useToday();
  const { runAction, isPending } = useServerAction({ showsErrorToast: true });

  async function shareAccountExport(): Promise<void> {
    // The server builds the export, so queued edits must reach it first.
    await flushEdits();
    const json = await collectAccountExport((cursor) =>
      functions.callFunction(exportAccountDataCallable, { cursor }),
    );
    const uri = await mediaStore.put(`ledgerline-${today}.json`, json);
    await sharing.shareFile(uri, 'application/json');
  }

  return (
    <ListRow
      title={title}
      subtitle={isPending ? 'Gathering your data…' : 'Everything, in one file'}
      leading={<IconBadge icon="cloud-download" />}
      trailing={isPending && <ActivityIndicator aria-hidden color={colors.primary} />}
      hasChevron={!isPending}
      onPress={() => runAction(shareAccountExport)}
    />
  );
}
