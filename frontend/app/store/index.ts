import { combineReducers, configureStore, type Reducer } from '@reduxjs/toolkit';
import { createTransform, persistReducer, persistStore, type PersistConfig } from 'redux-persist';
import { connectionSlice } from '../reducers/connection';
import { draftsSlice } from '../reducers/drafts';
import { newsSlice, type NewsState } from '../reducers/news';
import { recentNews } from '../reducers/newsViews';
import { preferencesSlice } from '../reducers/preferences';
import { sessionSlice } from '../reducers/session';
import { snapshotsSlice } from '../reducers/snapshots';
import { api } from '../services/api';
import { storage } from '../services/storage';

/** Raise it, with a `migrate`, when the shape of anything stored changes. */
const STORED_VERSION = 1;
const CACHE_WRITE_DELAY_MS = 300;

/** Each under a key of its own, so that a cache that fails to load cannot take a draft with it. */
const stored = <State>(
  key: string,
  reducer: Reducer<State>,
  more?: Partial<PersistConfig<State>>,
) => persistReducer({ key, storage, version: STORED_VERSION, timeout: 0, ...more }, reducer);

// Nested, because redux-persist transforms a state's fields one by one.
const feed = combineReducers({ news: newsSlice.reducer });
const keepRecent = createTransform<NewsState, NewsState>(recentNews, (state) => state, {
  whitelist: ['news'],
});

export const store = configureStore({
  reducer: combineReducers({
    session: stored('session', sessionSlice.reducer),
    preferences: stored('preferences', preferencesSlice.reducer),
    drafts: stored('drafts', draftsSlice.reducer),
    snapshots: stored('snapshots', snapshotsSlice.reducer, { throttle: CACHE_WRITE_DELAY_MS }),
    feed: stored<ReturnType<typeof feed>>('feed', feed, {
      throttle: CACHE_WRITE_DELAY_MS,
      transforms: [keepRecent],
    }),
    connection: connectionSlice.reducer,
    [api.reducerPath]: api.reducer,
  }),
  // Both checks walk the whole state on each action, and redux-persist's actions hold functions.
  middleware: (defaults) =>
    defaults({ serializableCheck: false, immutableCheck: false }).concat(api.middleware),
});

export const persistor = persistStore(store);

export type AppState = ReturnType<typeof store.getState>;
