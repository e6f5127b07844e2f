export { BillScreen as default } from '../../../../src/features/bills';
