import { useToast } from '../../components';
import { deleteAllData, useAppDispatch } from '../../store';

export function useDeleteAllData(): () => Promise<void> {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  return async () => {
    await dispatch(deleteAllData());
    // An earlier toast's Undo would write deleted records again.
    showToast(null);
  };
}
