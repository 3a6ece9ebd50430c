import { revalidateLogic, useStore } from '@tanstack/react-form';
import { useNavigation, useRouter } from 'expo-router';
import xor from 'lodash/xor';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { GrantResponse, ProfessionalSummary } from '@/api/generated';
import { useSaveGrant } from '@/hooks/use-grants';
import { useIsOnline } from '@/hooks/use-stored-data';
import { isolateText } from '@/i18n';
import { toDateString } from '@/models/date-strings';
import { grantTermsSchema, type GrantTerms } from '@/models/grants';
import { useServices } from '@/providers/services-provider';
import { Banner, FieldError, Screen, useToast } from '@/ui/components';
import { DiscardSheet, useAppForm, useDiscardGuard } from '@/ui/forms';

import { ProfessionalCard } from './professional-card';
import { RevokeButton } from './revoke-button';
import { SectionChecklist } from './section-checklist';
import { TermsSummary } from './terms-summary';
import { useSaveFailureMessage } from './use-save-failure-message';

interface GrantFormProps {
  grantId: string;
  professional: ProfessionalSummary;
  /** The active grant to change. Without it, the form creates one. */
  grant?: GrantResponse;
}

export function GrantForm({ grantId, professional, grant }: GrantFormProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { showToast } = useToast();
  const isOnline = useIsOnline();
  const saveGrant = useSaveGrant(grantId);
  const getFailureMessage = useSaveFailureMessage();
  const name = isolateText(professional.displayName);
  const defaultValues: GrantTerms = {
    sections: grant?.sections ?? [],
    expiresAt: grant?.expiresAt ?? null,
  };

  const form = useAppForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: grantTermsSchema },
    onSubmit: ({ value }) =>
      saveGrant.mutateAsync({ ...value, professionalId: professional.id, status: 'active' }).then(
        () => closeForm(t(grant ? 'sharing.changedToast' : 'sharing.sharedToast', { name })),
        () => haptics.playFeedback('warning'),
      ),
  });
  const terms = useStore(form.store, ({ values }) => values);
  const hasUnsavedChanges =
    terms.expiresAt !== defaultValues.expiresAt ||
    xor(terms.sections, defaultValues.sections).length > 0;
  const { discardSheetProps, allowLeaving } = useDiscardGuard(hasUnsavedChanges);

  function closeForm(message: string): void {
    haptics.playFeedback('success');
    showToast({ message });
    allowLeaving();
    // The patient can have left the screen during the request.
    if (navigation.isFocused()) router.dismissTo('/sharing');
  }

  return (
    <Screen
      hasBackButton
      title={t('sharing.form.title')}
      headerAction={
        grant && (
          <RevokeButton
            grant={grant}
            onRevoked={() => closeForm(t('sharing.revokedToast', { name }))}
          />
        )
      }
      footer={
        <form.AppForm>
          {saveGrant.isError ? (
            <FieldError message={getFailureMessage(saveGrant.error)} />
          ) : (
            <TermsSummary terms={terms} />
          )}
          <form.SubmitButton label={t(grant ? 'sharing.form.save' : 'sharing.form.share')} />
        </form.AppForm>
      }
    >
      {!isOnline && (
        <Banner tone="neutral" icon="cloud-offline-outline" message={t('sharing.needsNetwork')} />
      )}
      <ProfessionalCard professional={professional} />
      <form.AppField name="sections">
        {({ state, handleChange }) => (
          <>
            {!state.meta.isValid && <FieldError message={t('sharing.error.noSection')} />}
            <SectionChecklist sections={state.value} onChange={handleChange} />
          </>
        )}
      </form.AppField>
      <form.AppField name="expiresAt">
        {(field) => (
          <field.DateField
            isOptional
            label={t('sharing.form.endDate')}
            placeholder={t('sharing.noEndDate')}
            hint={t('sharing.form.endDateHint')}
            minimumDate={toDateString(new Date())}
          />
        )}
      </form.AppField>
      <DiscardSheet {...discardSheetProps} />
    </Screen>
  );
}
