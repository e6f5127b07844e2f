import { z } from 'zod';

export const tagSchema = z.enum(['business', 'personal']);

export type Tag = z.infer<typeof tagSchema>;

export const TAG_LABELS: Record<Tag, string> = {
  business: 'Business',
  personal: 'Personal',
};

export const CATEGORY_LABELS = {
  advertising: 'Advertising',
  carAndTruck: 'Car and truck',
  contractLabor: 'Contract labor',
  insurance: 'Insurance',
  legalAndProfessional: 'Legal and professional',
  officeExpense: 'Office expense',
  rentOrLease: 'Rent or lease',
  supplies: 'Supplies',
  travel: 'Travel',
  meals: 'Meals',
  utilities: 'Utilities',
  software: 'Software and subscriptions',
  phoneAndInternet: 'Phone and internet',
  homeOffice: 'Home office',
  other: 'Other',
};

export type CategoryId = keyof typeof CATEGORY_LABELS;

export const CATEGORY_IDS = Object.keys(CATEGORY_LABELS) as CategoryId[];

export const classificationSchema = z.object({
  tag: tagSchema,
  categoryId: z.enum(CATEGORY_IDS).nullable(),
});

export type Classification = z.infer<typeof classificationSchema>;

export const MISSING_CATEGORY_ISSUE = {
  path: ['categoryId'],
  error: 'Choose a category for this business expense',
  // Reported together with other fields' errors instead of after them.
  when: () => true,
};

export function hasRequiredCategory({
  tag,
  categoryId,
}: Classification): boolean {
  return tag === 'personal' || categoryId !== null;
}

/** Clears the category of a personal expense. */
export function normalizeClassification({
  tag,
  categoryId,
}: Classification): Classification {
  return { tag, categoryId: tag === 'business' ? categoryId : null };
}
