import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FailureCode } from '@/api/errors';
import { useRefusedEditActions } from '@/hooks/use-refused-edit-actions';
import { isolateText } from '@/i18n';
import type { QueueEntry } from '@/storage/record-store';
import {
  Banner,
  Button,
  Card,
  ConfirmationSheet,
  ListRow,
  RowGroup,
  Text,
  useToast,
} from '@/ui/components';
import { colors, spacing } from '@/ui/tokens';

import { useEditDescription } from './use-edit-description';

export function WaitingEditCard({ entry }: { entry: QueueEntry }): ReactElement {
  const { icon, name, detail } = useEditDescription(entry);

  return (
    <RowGroup>
      <ListRow icon={icon} title={name} subtitle={detail} />
    </RowGroup>
  );
}

interface RefusedEditCardProps {
  entry: QueueEntry;
  failureCode: FailureCode;
}

export function RefusedEditCard({ entry, failureCode }: RefusedEditCardProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { showToast } = useToast();
  const { icon, name, detail, path } = useEditDescription(entry);
  const { retryEdit, discardEdit } = useRefusedEditActions();
  const [isConfirming, setIsConfirming] = useState(false);
  const retry = useMutation({
    mutationFn: () => retryEdit(entry),
    onSuccess: (result) => showToast({ message: t(`sync.retryResult.${result}`) }),
    onError: () => showToast({ message: t('errors.unexpected') }),
  });
  const discard = useMutation({ mutationFn: () => discardEdit(entry) });

  function openRecord(recordPath: string): void {
    // The profile is a tab below this screen, and pushing it would mount the tabs again.
    if (entry.collection === 'profileEntries') router.dismissTo(recordPath);
    else router.push(recordPath);
  }

  return (
    <Card style={styles.card}>
      <ListRow
        icon={icon}
        title={name}
        subtitle={detail}
        onPress={path ? () => openRecord(path) : undefined}
      />
      <View style={styles.body}>
        <Text color={colors.danger}>{t(`errors.${failureCode}`)}</Text>
        <View style={styles.actions}>
          <Button
            size="small"
            variant="muted"
            label={t('common.retry')}
            aria-label={t('sync.retryNamed', { name })}
            isLoading={retry.isPending}
            onPress={() => retry.mutate()}
            style={styles.action}
          />
          <Button
            size="small"
            variant="dangerMuted"
            label={t('common.discard')}
            aria-label={t('sync.discardNamed', { name })}
            onPress={() => setIsConfirming(true)}
            style={styles.action}
          />
        </View>
      </View>
      <ConfirmationSheet
        isDestructive
        isVisible={isConfirming}
        title={t('sync.discardTitle')}
        message={t(
          entry.collection === 'reactionReports'
            ? 'sync.discardReportMessage'
            : 'sync.discardMessage',
          { name: isolateText(name) },
        )}
        confirmLabel={t('common.discard')}
        isLoading={discard.isPending}
        onConfirm={() => discard.mutate()}
        onCancel={() => setIsConfirming(false)}
      >
        {discard.isError && <Banner tone="error" message={t('errors.unexpected')} />}
      </ConfirmationSheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  body: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
