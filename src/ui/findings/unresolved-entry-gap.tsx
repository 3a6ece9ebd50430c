import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Suggestion, UnassessedInput } from '@/api/generated';
import { useRecordWrite } from '@/hooks/use-record-write';
import { useRecord } from '@/hooks/use-stored-data';
import { isolateText, useFormatters } from '@/i18n';
import type { ProfileEntry } from '@/models/records';
import { Banner, Button, useToast } from '@/ui/components';

import { Explanation } from './explanation';

export function UnresolvedEntryGap({ gap }: { gap: UnassessedInput }): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const { showToast } = useToast();
  const { selectLocalizedText } = useFormatters();
  const write = useRecordWrite();
  const entry = useRecord('profileEntries', gap.recordId ?? '');
  if (!entry) return null;

  const hasSuggestions = gap.suggestions.length > 0;

  function confirmSuggestion(currentEntry: ProfileEntry, suggestion: Suggestion): void {
    const label = selectLocalizedText(suggestion, 'name');
    write.mutate(async (records) => {
      await records.saveRecord('profileEntries', { ...currentEntry, label, code: suggestion.code });
      showToast({ message: t('findings.gap.entry.confirmed', { name: isolateText(label) }) });
    });
  }

  return (
    <Explanation
      overline={t(`profile.section.${entry.kind}`)}
      title={t('findings.gap.entry.title', { name: isolateText(entry.label) })}
      message={t(`findings.gap.entry.${hasSuggestions ? 'suggestionMessage' : 'message'}`)}
    >
      {gap.suggestions.map((suggestion) => (
        <Button
          key={suggestion.nameEn}
          size="small"
          label={t('findings.gap.entry.confirm', {
            name: isolateText(selectLocalizedText(suggestion, 'name')),
          })}
          disabled={write.isPending}
          onPress={() => confirmSuggestion(entry, suggestion)}
        />
      ))}
      <Button
        size="small"
        variant={hasSuggestions || !gap.preventsGreen ? 'muted' : 'primary'}
        label={t('findings.gap.entry.open')}
        onPress={() => router.dismissTo(`/profile?entryId=${entry.id}`)}
      />
      {write.isError && <Banner tone="error" message={t('medications.saveFailed')} />}
    </Explanation>
  );
}
