export { BillsScreen as default } from '../../../src/features/bills';
