import type { CategoryId, Tag } from '../../transactions/classification';
import { createWordPattern } from '../text';

interface MerchantKind {
  /** Tested against a normalized payee name. */
  pattern: RegExp;
  /** The category to use if the expense is tagged business. */
  categoryId: CategoryId;
  /** Business only where a personal purchase is unlikely, so nothing is overclaimed. */
  tag: Tag;
}

function defineMerchants(
  categoryId: CategoryId,
  tag: Tag,
  ...names: string[]
): MerchantKind {
  return { categoryId, tag, pattern: createWordPattern(...names) };
}

const MERCHANT_KINDS = [
  defineMerchants(
    'software',
    'business',
    'adobe|figma|github|notion|slack|zoom|canva|squarespace|godaddy|namecheap',
    'amazon web services|aws|digitalocean|jetbrains|google workspace|freshbooks',
  ),
  defineMerchants('advertising', 'business', 'google ads|facebk|mailchimp'),
  defineMerchants('rentOrLease', 'business', 'wework|regus|coworking'),
  defineMerchants('software', 'personal', 'apple|google|microsoft|dropbox'),
  defineMerchants(
    'meals',
    'personal',
    'starbucks|doordash|grubhub|uber eats|chipotle|cafe|coffee|restaurant|pizza',
  ),
  defineMerchants(
    'travel',
    'personal',
    'uber|lyft|airbnb|amtrak|delta|airlines?|hotel|marriott|hilton',
  ),
  defineMerchants(
    'carAndTruck',
    'personal',
    'shell|chevron|exxon|fuel|parking',
  ),
  defineMerchants(
    'phoneAndInternet',
    'personal',
    'verizon|t mobile|at t|att|comcast|xfinity|spectrum|wireless',
  ),
  defineMerchants('utilities', 'personal', 'electric|energy|water|utility'),
  defineMerchants('insurance', 'personal', 'insurance|geico|state farm|hiscox'),
  defineMerchants('officeExpense', 'personal', 'usps|fedex|ups'),
  defineMerchants('supplies', 'personal', 'staples|office depot|amazon'),
];

export function findMerchantKind(payeeKey: string): MerchantKind | undefined {
  return MERCHANT_KINDS.find(({ pattern }) => pattern.test(payeeKey));
}
