import type { AfterCallConfiguration, AfterCallService } from '@/services';
import { createStore, type StoreApi } from 'zustand/vanilla';

interface FakeAfterCallState {
  configuration: AfterCallConfiguration | null;
  isCardPosted: boolean;
  endCall(): void;
  dismissCard(): void;
}

export interface FakeAfterCallService extends AfterCallService {
  store: StoreApi<FakeAfterCallState>;
}

export function createFakeAfterCallService(): FakeAfterCallService {
  const store = createStore<FakeAfterCallState>((set, get) => ({
    configuration: null,
    isCardPosted: false,
    endCall: () => set({ isCardPosted: get().configuration?.enabled === true }),
    dismissCard: () => set({ isCardPosted: false }),
  }));

  return { store, setConfiguration: async (configuration) => store.setState({ configuration }) };
}
