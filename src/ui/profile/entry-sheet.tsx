import { revalidateLogic, useStore } from '@tanstack/react-form';
import { randomUUID } from 'expo-crypto';
import isEqual from 'lodash/isEqual';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ProfileKind } from '@/api/generated';
import { useAssessments } from '@/hooks/use-assessments';
import { useEntryLookup } from '@/hooks/use-entry-lookup';
import { useIsOnline } from '@/hooks/use-stored-data';
import {
  findEntryGap,
  hasVocabularyCode,
  noteSchema,
  type EntryTerm,
} from '@/models/profile/entries';
import type { ProfileEntry } from '@/models/records';
import { Banner, Button, useToast } from '@/ui/components';
import { FormSheet, useAppForm } from '@/ui/forms';
import { spacing } from '@/ui/tokens';

import { TermField } from './term-field';
import { TermPickerSheet } from './term-picker-sheet';
import type { EntryActions } from './use-entry-actions';

interface EntrySheetProps {
  kind: ProfileKind;
  /** The entry to edit. Without it, the sheet adds one. */
  entry?: ProfileEntry;
  actions: EntryActions;
  onClose: () => void;
}

function getEntryTerm({ label, code }: ProfileEntry): EntryTerm {
  return { label, code };
}

/** Adds, edits or deletes one entry. It is open while mounted. */
export function EntrySheet({ kind, entry, actions, onClose }: EntrySheetProps): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { result } = useAssessments();
  const isOnline = useIsOnline();
  const [id] = useState(() => entry?.id ?? randomUUID());
  const [initialTerm] = useState(entry && getEntryTerm(entry));
  const [defaultValues] = useState({ note: entry?.note ?? '' });
  const [term, setTerm] = useState(initialTerm);
  const [isPicking, setIsPicking] = useState(false);
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const lookup = useEntryLookup(kind, id);

  const isTermChanged = !isEqual(term, initialTerm);
  // Two devices can each add the same entry offline, and both copies must stay editable.
  const isDuplicate = term?.label !== initialTerm?.label && !!term && !!lookup.findEntry(term);

  async function closeAfterWrite(write: Promise<void>): Promise<void> {
    await write.then(onClose, () => setHasWriteFailed(true));
  }

  const form = useAppForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    onSubmit: async ({ value }) => {
      if (!term || isDuplicate) return;
      const fields = { id, kind, ...term, note: noteSchema.parse(value.note) || null };
      const message = t(isOnline ? 'profile.saved' : 'profile.savedOffline');
      await closeAfterWrite(actions.saveEntry(fields).then(() => showToast({ message })));
    },
  });
  const isNoteChanged = useStore(form.store, ({ values }) => values.note !== defaultValues.note);
  const title = t(entry ? `profile.kind.${kind}.edit` : `profile.kind.${kind}.add`);

  if (!term || isPicking) {
    return (
      <TermPickerSheet
        kind={kind}
        title={title}
        lookup={lookup}
        initialQuery={term && !hasVocabularyCode(term) ? term.label : ''}
        onClose={term ? () => setIsPicking(false) : onClose}
        onSelect={(selectedTerm) => {
          setTerm(selectedTerm);
          setIsPicking(false);
        }}
      />
    );
  }

  return (
    <FormSheet
      isVisible
      title={title}
      hasUnsavedChanges={isTermChanged || isNoteChanged}
      onClose={onClose}
      header={hasWriteFailed && <Banner tone="error" message={t('profile.error.notSaved')} />}
      footer={
        <View style={styles.footer}>
          {entry && (
            <Button
              variant="dangerMuted"
              label={t('common.delete')}
              onPress={() => void closeAfterWrite(actions.deleteEntry(entry))}
            />
          )}
          <View style={styles.submit}>
            <form.AppForm>
              <form.SubmitButton label={t('common.save')} disabled={isDuplicate} />
            </form.AppForm>
          </View>
        </View>
      }
    >
      <TermField
        kind={kind}
        term={term}
        gap={entry && !isTermChanged ? findEntryGap(result, entry) : undefined}
        error={isDuplicate ? t('profile.error.duplicate') : undefined}
        onChange={setTerm}
        onOpenPicker={() => setIsPicking(true)}
      />
      <form.AppField name="note" validators={{ onDynamic: noteSchema }}>
        {(field) => (
          <field.TextField
            multiline
            isOptional
            label={t(kind === 'pastReaction' ? 'profile.reactionNote' : 'profile.note')}
            placeholder={t(`profile.kind.${kind}.noteExample`)}
            hint={t('profile.noteHint')}
          />
        )}
      </form.AppField>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  submit: { flex: 1, gap: spacing.xs },
});
