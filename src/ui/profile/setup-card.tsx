import { randomUUID } from 'expo-crypto';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ProfileKind } from '@/api/generated';
import { useEntryLookup } from '@/hooks/use-entry-lookup';
import type { EntryTerm } from '@/models/profile/entries';
import { Button, Card, Chip, ChipGroup, Text, useToast } from '@/ui/components';
import { colors, spacing } from '@/ui/tokens';

import type { EntryActions } from './use-entry-actions';
import { useVocabularyTerms } from './use-vocabulary-terms';

const SETUP_KINDS = ['allergy', 'condition', 'riskFactor'] as const;

interface SetupCardProps {
  actions: EntryActions;
  onAdd: (kind: ProfileKind) => void;
  onFinish: () => Promise<void>;
}

/** Three questions for a new patient, each answered with quick picks that save at once. */
export function SetupCard({ actions, onAdd, onFinish }: SetupCardProps): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const [kind, setKind] = useState<(typeof SETUP_KINDS)[number]>('allergy');
  const { index, findEntry } = useEntryLookup(kind);
  const { quickPicks } = useVocabularyTerms(index, kind);
  const pendingTerms = useRef(new Set<EntryTerm>());
  const stepIndex = SETUP_KINDS.indexOf(kind);
  const previousKind = SETUP_KINDS[stepIndex - 1];
  const nextKind = SETUP_KINDS[stepIndex + 1];

  function showWriteFailure(): void {
    showToast({ message: t('profile.error.notSaved') });
  }

  async function toggleTerm(term: EntryTerm): Promise<void> {
    // A second press before the first is on disk would add the entry twice.
    if (pendingTerms.current.has(term)) return;
    pendingTerms.current.add(term);
    const entry = findEntry(term);
    const write = entry
      ? actions.deleteEntry(entry)
      : actions.saveEntry({ id: randomUUID(), kind, ...term, note: null });
    await write.catch(showWriteFailure);
    pendingTerms.current.delete(term);
  }

  return (
    <Card style={styles.card}>
      <View>
        <Text variant="caption" weight="semibold" color={colors.brand}>
          {t('profile.setup.step', { step: stepIndex + 1, total: SETUP_KINDS.length })}
        </Text>
        <Text role="heading" variant="heading">
          {t(`profile.setup.${kind}`)}
        </Text>
      </View>
      <ChipGroup>
        {quickPicks.map((term) => (
          <Chip
            key={term.code}
            role="checkbox"
            label={term.label}
            isSelected={!!findEntry(term)}
            onPress={() => void toggleTerm(term)}
          />
        ))}
        <Chip icon="search" label={t('profile.setup.other')} onPress={() => onAdd(kind)} />
      </ChipGroup>
      <View style={styles.actions}>
        {previousKind && (
          <Button
            size="medium"
            variant="muted"
            label={t('profile.setup.previous')}
            onPress={() => setKind(previousKind)}
          />
        )}
        <Button
          size="medium"
          label={t(nextKind ? 'profile.setup.next' : 'common.done')}
          onPress={() => (nextKind ? setKind(nextKind) : void onFinish().catch(showWriteFailure))}
          style={styles.nextButton}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, borderWidth: 1.5, borderColor: colors.brandTint },
  actions: { flexDirection: 'row', gap: spacing.sm },
  nextButton: { flex: 1 },
});
