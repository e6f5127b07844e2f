import Download from 'lucide-react-native/icons/download';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileCheck from 'lucide-react-native/icons/file-check';
import KeyRound from 'lucide-react-native/icons/key-round';
import Landmark from 'lucide-react-native/icons/landmark';
import Scale from 'lucide-react-native/icons/scale';
import Target from 'lucide-react-native/icons/target';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wallet from 'lucide-react-native/icons/wallet';

import type { ListRowProps } from '../../components';

export const ABOUT_SECTIONS: { title: string; rows: ListRowProps[] }[] = [
  {
    title: 'How the numbers work',
    rows: [
      {
        icon: Wallet,
        tone: 'good',
        title: 'Leftover',
        subtitle:
          'The income you received in a pay period, less its bills, tax reserve and goals. Other spending is shown beneath it.',
      },
      {
        icon: Scale,
        tone: 'action',
        title: 'Balance',
        subtitle:
          'Your cash, less what is held for tax and saved in goals. It starts from the amount you last entered.',
      },
      {
        icon: TrendingUp,
        tone: 'action',
        title: 'Next income',
        subtitle:
          'Your typical gap between pay days, and the middle of your last six amounts. Steadier gaps mean higher confidence.',
      },
      {
        icon: TriangleAlert,
        tone: 'caution',
        title: 'Tight days',
        subtitle:
          'Your balance for the next 14 days, after bills and everyday spending, with only the income you can count on.',
      },
      {
        icon: Landmark,
        tone: 'tax',
        title: 'Tax reserve',
        subtitle:
          'A share of each business payment, held until you pay it. No money moves at your bank. Tax figures are US estimates, not advice.',
      },
      {
        icon: Target,
        tone: 'action',
        title: 'Goals',
        subtitle:
          'When a period ends, each goal gets its share of the leftover, as far as the money is really there.',
      },
    ],
  },
  {
    title: 'Your privacy',
    rows: [
      {
        icon: EyeOff,
        title: 'Nothing is collected',
        subtitle:
          'No sign-in, no bank login, no ads and no analytics. Every figure is worked out on this phone.',
      },
      {
        icon: KeyRound,
        title: 'Only you can read what syncs',
        subtitle:
          'Your entries are locked with your recovery key before they sync. We never have that key. Your phone’s own backup also keeps your entries.',
      },
      {
        icon: FileCheck,
        title: 'Invoices pass through',
        subtitle:
          'If you connect an invoicing app, we hold each invoice’s number, amount and date until your phone collects it.',
      },
      {
        icon: Download,
        title: 'Take it or erase it',
        subtitle: 'Export or delete everything from Settings, at any time.',
      },
    ],
  },
];
