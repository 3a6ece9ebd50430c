import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecordWrite } from '@/hooks/use-record-write';
import type { QueueEntry } from '@/storage/record-store';
import { Banner, ConfirmationSheet, ListRow, RowGroup } from '@/ui/components';

export function RefusedReportActions({ entry }: { entry: QueueEntry }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const write = useRecordWrite();
  const [isConfirming, setIsConfirming] = useState(false);

  function discardReport(): void {
    setIsConfirming(false);
    write.mutate(async (records) => {
      await records.discardEntry(entry);
      router.dismissTo('/reports');
    });
  }

  return (
    <>
      {write.isError && <Banner tone="error" message={t('reports.saveFailed')} />}
      <RowGroup>
        <ListRow
          icon="refresh"
          title={t('common.retry')}
          trailing={null}
          onPress={() => write.mutate((records) => records.retryEntry(entry))}
        />
        <ListRow
          icon="create-outline"
          title={t('reports.refused.edit')}
          onPress={() => router.push(`/reports/new?reportId=${entry.record.id}`)}
        />
        <ListRow
          isDestructive
          icon="trash-outline"
          title={t('reports.refused.discard')}
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      <ConfirmationSheet
        isDestructive
        isVisible={isConfirming}
        title={t('reports.refused.discardTitle')}
        message={t('reports.refused.discardMessage')}
        confirmLabel={t('common.discard')}
        onConfirm={discardReport}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
