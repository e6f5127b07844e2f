export { EditBillScreen as default } from '../../../../src/features/bills';
