import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PrescriptionItem } from '@/api/generated';
import { isolateText } from '@/i18n';
import type { AlertState } from '@/models/alert-state';
import { isItemComplete } from '@/models/prescription';
import { Icon, IconButton, ListRow, RowGroup, Text, Touchable } from '@/ui/components';
import { MedicineTile } from '@/ui/illustrations';
import { useProductText } from '@/ui/product-search/use-product-text';
import { SafetyBadge } from '@/ui/safety';
import { colors, spacing } from '@/ui/tokens';

interface ItemEditing {
  /** Shows a missing dose or frequency as an error. */
  isValidated: boolean;
  onEdit: () => void;
  onRemove: () => void;
}

interface ItemCardProps {
  item: PrescriptionItem;
  /** Product Detail shows the considerations for this patient. */
  patientId: string | undefined;
  state: AlertState | null;
  /** Absent for a read-only item. */
  editing?: ItemEditing;
}

export function formatInstructions({ dose, frequency }: PrescriptionItem): string {
  return [dose, frequency].filter(Boolean).map(isolateText).join(' · ');
}

function EditableInstructions({
  item,
  isValidated,
  onEdit,
  onRemove,
}: ItemEditing & { item: PrescriptionItem }): ReactElement {
  const { t } = useTranslation();
  const name = isolateText(item.product.tradeName);
  const instructions = formatInstructions(item);
  const missingField = !instructions ? 'both' : item.dose ? 'frequency' : 'dose';
  const prompt = isItemComplete(item) ? '' : t(`prescriptions.item.add.${missingField}`);
  const color = prompt && isValidated ? colors.danger : colors.brand;

  return (
    <View style={styles.editRow}>
      <Touchable
        aria-label={[t('prescriptions.item.edit', { name }), instructions]
          .filter(Boolean)
          .join(': ')}
        onPress={onEdit}
        style={styles.editButton}
      >
        <Icon name={prompt ? 'add-circle-outline' : 'create-outline'} color={color} />
        <View style={styles.fill}>
          {!!instructions && <Text weight="medium">{instructions}</Text>}
          {!!prompt && (
            <Text variant="label" color={color}>
              {prompt}
            </Text>
          )}
        </View>
      </Touchable>
      <IconButton
        variant="plain"
        icon="close"
        color={colors.textSecondary}
        label={t('screening.removeMedicine', { name })}
        onPress={onRemove}
      />
    </View>
  );
}

export function ItemCard({ item, patientId, state, editing }: ItemCardProps): ReactElement {
  const router = useRouter();
  const { formatPresentation } = useProductText();
  const { product } = item;
  const instructions = formatInstructions(item);

  return (
    <RowGroup>
      <ListRow
        title={product.tradeName}
        subtitle={formatPresentation(product)}
        leading={<MedicineTile doseForm={product.doseForm} size="small" />}
        onPress={() =>
          router.push({
            pathname: '/product/[id]',
            params: { id: product.id, ...(patientId && { patientId }) },
          })
        }
      >
        {state && <SafetyBadge state={state} />}
      </ListRow>
      {editing && <EditableInstructions item={item} {...editing} />}
      {!editing && !!instructions && (
        <Text weight="medium" style={styles.instructions}>
          {instructions}
        </Text>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  editRow: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.xs },
  editButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: spacing.lg,
    paddingVertical: spacing.sm,
  },
  instructions: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
