import {
  combineReducers,
  configureStore,
  createListenerMiddleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistStore, type Persistor } from 'redux-persist';

import { keepCalendarRight } from './calendar/listeners';
import { calendarFormat, calendarSlice } from './calendar/slice';
import { keepFavouriteStills } from './favouriteStills';
import { favouritesFormat, favouritesSlice } from './favourites';
import { keepMemberToken, membersSlice } from './members/signIn';
import { persisted } from './persistence';
import { programmeFormat, programmeReducer } from './programme';
import { settingsFormat, settingsSlice } from './settings';
import { statusSlice } from './status';

const createReducer = (dispatch: (action: UnknownAction) => void) =>
  combineReducers({
    programme: persisted(programmeFormat, programmeReducer, dispatch),
    favourites: persisted(favouritesFormat, favouritesSlice.reducer, dispatch),
    calendar: persisted(calendarFormat, calendarSlice.reducer, dispatch),
    settings: persisted(settingsFormat, settingsSlice.reducer, dispatch),
    status: statusSlice.reducer,
    members: membersSlice.reducer,
  });

const LISTENERS: ((startListening: StartListening) => void)[] = [
  keepFavouriteStills,
  keepMemberToken,
  keepCalendarRight,
];

export type RootState = ReturnType<ReturnType<typeof createReducer>>;
export type AppDispatch = ThunkDispatch<RootState, undefined, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, undefined, UnknownAction>;
export type StartListening = TypedStartListening<RootState, AppDispatch, undefined>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export interface OpenedStore {
  store: AppStore;
  persistor: Persistor;
  /** Settles once everything saved on the device has been read. */
  ready: Promise<void>;
}

export function openStore(): OpenedStore {
  const listeners = createListenerMiddleware<RootState, AppDispatch, undefined>();
  for (const register of LISTENERS) register(listeners.startListening);

  const store: AppStore = configureStore({
    reducer: createReducer(action => store.dispatch(action)),
    // Both checks would walk the whole programme on every action.
    middleware: defaults =>
      defaults({ immutableCheck: false, serializableCheck: false }).prepend(listeners.middleware),
  });
  const persistor = persistStore(store);
  const ready = new Promise<void>(resolve => {
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve());
  });
  return { store, persistor, ready };
}
