import { createContext, use, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';

import type { Services } from '../ports';
import { selectLedger, selectSettings, selectToday } from './selectors';
import type { AppDispatch, AppState } from './state';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<AppState>();

export const useLedger = () => useAppSelector(selectLedger);
export const useSettings = () => useAppSelector(selectSettings);
export const useSyncStatus = () => useAppSelector((state) => state.sync);
export const useToday = () => useAppSelector(selectToday);

/** Returns the ledger as it was on mount. Later changes cause no render. */
export function useInitialLedger() {
  const store = useStore<AppState>();
  const [ledger] = useState(() => selectLedger(store.getState()));
  return ledger;
}

export function useSyncEngine() {
  const dispatch = useAppDispatch();
  return dispatch((_dispatch, _getState, { syncEngine }) => syncEngine);
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services)
    throw new Error('useServices requires a ServicesContext provider');
  return services;
}
