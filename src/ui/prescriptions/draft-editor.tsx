import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PrescriptionDraft } from '@/hooks/use-prescription-draft';
import { useScreening } from '@/hooks/use-screening';
import { MAXIMUM_SCREENED_PRODUCT_COUNT } from '@/hooks/use-screening-list';
import { isItemComplete } from '@/models/prescription';
import { Banner, Button, EmptyState, Screen, useToast } from '@/ui/components';
import { DiscardSheet, useDiscardGuard } from '@/ui/forms';
import { ScreeningPanel } from '@/ui/screening/screening-panel';
import { spacing } from '@/ui/tokens';

import { AccessEndedBanner } from './access-ended-banner';
import { DeleteDraftButton } from './delete-draft-button';
import { DraftFooter } from './draft-footer';
import { DraftItems } from './draft-items';
import { FinaliseSheet } from './finalise-sheet';
import { ItemCard } from './item-card';

interface DraftEditorProps {
  draft: PrescriptionDraft;
  patientId: string | undefined;
  subtitle: string | undefined;
  hasAccessEnded: boolean;
  /** True when another device deleted the draft. Saving creates it again. */
  isDeleted: boolean;
}

export function DraftEditor({
  draft,
  patientId,
  subtitle,
  hasAccessEnded,
  isDeleted,
}: DraftEditorProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { showToast } = useToast();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { items } = draft;
  const screening = useScreening(
    hasAccessEnded ? [] : items.map(({ productId }) => productId),
    patientId,
  );
  const { discardSheetProps, allowLeaving } = useDiscardGuard(draft.hasUnsavedChanges);
  const [isValidated, setIsValidated] = useState(false);
  const isComplete = items.every(isItemComplete);

  function handleDeletion(): void {
    allowLeaving();
    showToast({ message: t('prescriptions.delete.done') });
    if (router.canGoBack()) router.back();
    else router.replace('/prescriptions');
  }

  function openPicker(): void {
    if (items.length < MAXIMUM_SCREENED_PRODUCT_COUNT) setIsPickerVisible(true);
    else showToast({ message: t('screening.listFull', { limit: MAXIMUM_SCREENED_PRODUCT_COUNT }) });
  }

  function requestFinalisation(): void {
    setIsValidated(!isComplete);
    draft.setIsUnderReview(isComplete);
  }

  const deleteButton = draft.isSaved && !isDeleted && (
    <DeleteDraftButton deleteDraft={draft.deleteDraft} onDeleted={handleDeletion} />
  );

  if (hasAccessEnded) {
    return (
      <Screen hasBackButton title={t('prescriptions.title')} headerAction={deleteButton}>
        <AccessEndedBanner />
        {items.map((item) => (
          <ItemCard key={item.productId} item={item} patientId={undefined} state={null} />
        ))}
        <DiscardSheet {...discardSheetProps} />
      </Screen>
    );
  }

  return (
    <Screen
      hasBackButton
      hasSafetyNotice
      title={t('prescriptions.title')}
      subtitle={subtitle}
      headerAction={
        <View style={styles.actions}>
          {deleteButton}
          {items.length > 0 && (
            <Button
              size="small"
              icon="add"
              label={t('common.add')}
              aria-label={t('screening.addMedicine')}
              onPress={openPicker}
            />
          )}
        </View>
      }
      footer={
        items.length > 0 && (
          <DraftFooter
            draft={draft}
            validationMessage={
              isValidated && !isComplete ? t('prescriptions.incomplete') : undefined
            }
            onFinalise={requestFinalisation}
          />
        )
      }
    >
      {isDeleted && <Banner tone="neutral" message={t('prescriptions.deletedElsewhere')} />}
      {draft.hasConflict && (
        <Banner
          icon="phone-portrait-outline"
          message={t('prescriptions.changedElsewhere')}
          action={{ label: t('prescriptions.useOtherVersion'), onPress: draft.discardChanges }}
        />
      )}
      {items.length === 0 && (
        <EmptyState
          illustration="screening"
          title={t('prescriptions.firstItemTitle')}
          message={t(patientId ? 'prescriptions.firstItemMessage' : 'screening.emptyMessage')}
          action={{ label: t('screening.addMedicine'), icon: 'add', onPress: openPicker }}
        />
      )}
      <DraftItems
        draft={draft}
        patientId={patientId}
        result={screening.result}
        isValidated={isValidated}
        isPickerVisible={isPickerVisible}
        onClosePicker={() => setIsPickerVisible(false)}
      />
      <ScreeningPanel screening={screening} />
      {draft.isUnderReview && (
        <FinaliseSheet
          draft={draft}
          screening={screening}
          onClose={() => draft.setIsUnderReview(false)}
        />
      )}
      <DiscardSheet {...discardSheetProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
