import { createContext, useContext } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { Stores } from './stores';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (stores === null) throw new Error('useStores was called outside StoresContext');
  return stores;
}

type SelectorHook<State> = <Selection>(selector: (state: State) => Selection) => Selection;

function createSelectorHook<State>(
  getStore: (stores: Stores) => StoreApi<State>,
): SelectorHook<State> {
  return function useSelector(selector) {
    return useStore(getStore(useStores()), selector);
  };
}

export const useAdStore = createSelectorHook((stores) => stores.ads);
export const useCalculatorStore = createSelectorHook((stores) => stores.calculator);
export const useHistoryStore = createSelectorHook((stores) => stores.history);
export const useLifecycleStore = createSelectorHook((stores) => stores.lifecycle);
export const usePermissionStore = createSelectorHook((stores) => stores.permissions);
export const useSettingsStore = createSelectorHook((stores) => stores.settings);
export const useStorageFaultStore = createSelectorHook((stores) => stores.storageFaults);
export const useToastStore = createSelectorHook((stores) => stores.toast);
export const useWelcomeStore = createSelectorHook((stores) => stores.welcome);
