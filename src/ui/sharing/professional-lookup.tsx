import { revalidateLogic } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getFailureCode } from '@/api/errors';
import type { ProfessionalSummary } from '@/api/generated';
import { useFailureMessage } from '@/hooks/use-failure-message';
import { useFindProfessional, useGrants } from '@/hooks/use-grants';
import { findActiveGrant, licenceLookupSchema } from '@/models/grants';
import { Banner, Button, Screen, SectionHeading, Text } from '@/ui/components';
import { submitForm, useAppForm } from '@/ui/forms';
import { colors } from '@/ui/tokens';

import { ProfessionalCard } from './professional-card';

interface ProfessionalLookupProps {
  initialLicenceNo: string;
  onConfirm: (professional: ProfessionalSummary) => void;
  /** Replaces `onConfirm` for a professional who already has an active grant. */
  onOpenGrant: (grantId: string) => void;
}

/** Finds a professional by licence number, and has the patient confirm who it is. */
export function ProfessionalLookup({
  initialLicenceNo,
  onConfirm,
  onOpenGrant,
}: ProfessionalLookupProps): ReactElement {
  const { t } = useTranslation();
  const getFailureMessage = useFailureMessage();
  const { data: grants = [] } = useGrants();
  const lookup = useFindProfessional();
  const professional = lookup.data;
  const activeGrant = professional && findActiveGrant(grants, professional.id);

  const form = useAppForm({
    defaultValues: { licenceNo: initialLicenceNo },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: licenceLookupSchema },
    // A result must never stay beside a number that it does not belong to.
    listeners: { onChange: () => lookup.reset() },
    onSubmit: ({ value }) => lookup.mutate(licenceLookupSchema.parse(value).licenceNo),
  });

  function renderAction(): ReactElement {
    if (activeGrant) {
      return (
        <Button label={t('sharing.lookup.openGrant')} onPress={() => onOpenGrant(activeGrant.id)} />
      );
    }
    if (professional) {
      return <Button label={t('sharing.lookup.confirm')} onPress={() => onConfirm(professional)} />;
    }
    return (
      <Button
        icon="search"
        label={t('sharing.lookup.find')}
        isLoading={lookup.isPending}
        onPress={() => submitForm(form)}
      />
    );
  }

  return (
    <Screen hasBackButton title={t('sharing.lookup.title')} footer={renderAction()}>
      <form.AppField name="licenceNo">
        {(field) => (
          <field.TextField
            label={t('sharing.lookup.licenceNo')}
            hint={professional ? undefined : t('sharing.lookup.hint')}
            autoFocus={initialLicenceNo === ''}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="search"
            onSubmitEditing={() => submitForm(form)}
          />
        )}
      </form.AppField>
      {lookup.isError && (
        <Banner
          tone="error"
          message={
            getFailureCode(lookup.error) === 'notFound'
              ? t('sharing.lookup.notFound')
              : getFailureMessage(lookup.error)
          }
        />
      )}
      {professional && (
        <>
          <SectionHeading
            title={t(activeGrant ? 'sharing.lookup.alreadyShared' : 'sharing.lookup.question')}
          />
          <ProfessionalCard professional={professional} />
          {!activeGrant && (
            <Text variant="caption" color={colors.textSecondary}>
              {t('sharing.lookup.nothingShared')}
            </Text>
          )}
        </>
      )}
    </Screen>
  );
}
