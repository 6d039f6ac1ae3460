import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

interface BoardChoices {
  stationId: string | null;
  hideServed: boolean;
}

/** These belong to the tablet by the stove, whoever signs in on it. */
export function createBoardStore(storage: StateStorage) {
  return createStore<BoardChoices>()(
    persist((): BoardChoices => ({ stationId: null, hideServed: false }), {
      name: 'kitchen.board',
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
}
