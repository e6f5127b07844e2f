export { NewBillScreen as default } from '../../../src/features/bills';
