import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PrescriptionItem, ProductSummary, ScreeningResult } from '@/api/generated';
import type { PrescriptionDraft } from '@/hooks/use-prescription-draft';
import { isolateText } from '@/i18n';
import type { Instructions } from '@/models/prescription';
import { getSubjectState } from '@/models/screening';
import { useToast } from '@/ui/components';
import { ProductPickerSheet } from '@/ui/product-search/product-picker-sheet';

import { ItemCard } from './item-card';
import { ItemSheet } from './item-sheet';

interface DraftItemsProps {
  draft: PrescriptionDraft;
  patientId: string | undefined;
  result: ScreeningResult | undefined;
  isValidated: boolean;
  isPickerVisible: boolean;
  onClosePicker: () => void;
}

/** The editable items, with the sheets that add and change them. */
export function DraftItems({
  draft: { items, updateItems },
  patientId,
  result,
  isValidated,
  isPickerVisible,
  onClosePicker,
}: DraftItemsProps): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const [editedProductId, setEditedProductId] = useState<string | null>(null);
  const editedItem = items.find(({ productId }) => productId === editedProductId);

  function insertItem(item: PrescriptionItem, index: number): void {
    updateItems((current) =>
      // An undo can follow a second addition of the same product.
      current.some(({ productId }) => productId === item.productId)
        ? current
        : [...current.slice(0, index), item, ...current.slice(index)],
    );
  }

  function addProduct(product: ProductSummary): void {
    insertItem({ productId: product.id, product, dose: '', frequency: '' }, items.length);
    onClosePicker();
    setEditedProductId(product.id);
  }

  function removeItem(item: PrescriptionItem, index: number): void {
    updateItems((current) => current.filter(({ productId }) => productId !== item.productId));
    showToast({
      message: t('screening.removed', { name: isolateText(item.product.tradeName) }),
      onUndo: () => insertItem(item, index),
    });
  }

  function applyInstructions(instructions: Instructions): void {
    updateItems((current) =>
      current.map((item) =>
        item.productId === editedProductId ? { ...item, ...instructions } : item,
      ),
    );
    setEditedProductId(null);
  }

  return (
    <>
      {items.map((item, index) => (
        <ItemCard
          key={item.productId}
          item={item}
          patientId={patientId}
          state={getSubjectState(result, item.productId)}
          editing={{
            isValidated,
            onEdit: () => setEditedProductId(item.productId),
            onRemove: () => removeItem(item, index),
          }}
        />
      ))}
      <ProductPickerSheet
        isVisible={isPickerVisible}
        addedProductIds={items.map(({ productId }) => productId)}
        onSelect={addProduct}
        onClose={onClosePicker}
      />
      {editedItem && (
        <ItemSheet
          item={editedItem}
          result={result}
          onSubmit={applyInstructions}
          onClose={() => setEditedProductId(null)}
        />
      )}
    </>
  );
}
