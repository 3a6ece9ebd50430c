import groupBy from 'lodash/groupBy';

import type {
  ProductDetail,
  SectionResponse,
  SectionType,
  SubstanceSummary,
} from '@/api/generated';

export const GUIDANCE_TOPICS = ['administration', 'food', 'missedDose', 'storage'] as const;

export const SAFETY_TOPICS = [
  'indication',
  'dosing',
  'contraindication',
  'warning',
  'precaution',
  'interaction',
  'adverseReaction',
] as const;

export interface SectionGroup {
  /** Undefined when the sections describe the whole product. */
  substance: SubstanceSummary | undefined;
  sections: SectionResponse[];
}

/** Returns the `topics` that `product` has text for. `requiredTopic` is kept even without text. */
export function listAvailableTopics(
  product: ProductDetail,
  topics: readonly SectionType[],
  requiredTopic?: SectionType,
): SectionType[] {
  return topics.filter(
    (topic) => topic === requiredTopic || product.sections.some(({ type }) => type === topic),
  );
}

/** Returns the sections of `topic`. In a combination, each substance has its own group. */
export function groupTopicSections(product: ProductDetail, topic: SectionType): SectionGroup[] {
  const isCombination = product.substances.length > 1;
  const sections = product.sections.filter(({ type }) => type === topic);
  const sectionsByOwner = groupBy(sections, ({ substanceId }) => isCombination && substanceId);

  return Object.entries(sectionsByOwner).map(([ownerId, ownerSections]) => ({
    substance: product.substances.find(({ id }) => id === ownerId),
    sections: ownerSections,
  }));
}

export function listSubstancesWithoutContent(product: ProductDetail): SubstanceSummary[] {
  return product.substances.filter(
    ({ id }) => !product.contentSources.some(({ substanceId }) => substanceId === id),
  );
}
