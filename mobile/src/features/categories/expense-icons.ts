import type { CategoryId } from '@ebbwise/core';
import AppWindow from 'lucide-react-native/icons/app-window';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Building from 'lucide-react-native/icons/building';
import Car from 'lucide-react-native/icons/car';
import Coffee from 'lucide-react-native/icons/coffee';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import LampDesk from 'lucide-react-native/icons/lamp-desk';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Plane from 'lucide-react-native/icons/plane';
import Printer from 'lucide-react-native/icons/printer';
import Scale from 'lucide-react-native/icons/scale';
import Shield from 'lucide-react-native/icons/shield';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import Wifi from 'lucide-react-native/icons/wifi';
import Zap from 'lucide-react-native/icons/zap';

import type { IconSource } from '../../components';

const CATEGORY_ICONS: Record<CategoryId, IconSource> = {
  advertising: Megaphone,
  carAndTruck: Car,
  contractLabor: Users,
  insurance: Shield,
  legalAndProfessional: Scale,
  officeExpense: Paperclip,
  rentOrLease: Building,
  supplies: Printer,
  travel: Plane,
  meals: Utensils,
  utilities: Zap,
  software: AppWindow,
  phoneAndInternet: Smartphone,
  homeOffice: LampDesk,
  other: Briefcase,
};

/** Personal expenses have no category, so their name picks the icon. */
const KEYWORD_ICONS = [
  { pattern: /\b(rent|mortgage)\b/i, icon: House },
  { pattern: /\b(grocer\w*|market)\b/i, icon: ShoppingBag },
  { pattern: /\b(health|dental|dentist|doctor|pharmacy)\b/i, icon: HeartPulse },
  { pattern: /\b(car|auto|fuel|parking)\b/i, icon: Car },
  { pattern: /\b(phone|mobile)\b/i, icon: Smartphone },
  { pattern: /\b(internet|wi-?fi)\b/i, icon: Wifi },
  { pattern: /\b(electric\w*|power|water|utilit\w*)\b/i, icon: Zap },
  { pattern: /\b(coffee|cafe)\b/i, icon: Coffee },
  { pattern: /\b(lunch|dinner|restaurant|takeout)\b/i, icon: Utensils },
  { pattern: /\b(gym|fitness)\b/i, icon: Dumbbell },
  { pattern: /\b(insurance)\b/i, icon: Shield },
];

export function findExpenseIcon(
  categoryId: CategoryId | null,
  name: string,
): IconSource | undefined {
  return categoryId
    ? CATEGORY_ICONS[categoryId]
    : KEYWORD_ICONS.find(({ pattern }) => pattern.test(name))?.icon;
}
