import {
  configureStore,
  createListenerMiddleware,
  createReducer,
  type Action,
  type ThunkAction,
} from '@reduxjs/toolkit';
import PQueue from 'p-queue';
import type { CoreServices } from '../types/services';
import { deviceTimeChanged } from './actions';
import { readDeviceTime } from './readDeviceTime';
import { dataReducer } from './slices/data';
import { runtimeReducer } from './slices/runtime';

interface ThunkDependencies {
  services: CoreServices;
  commandQueue: PQueue;
}

export function createStore(services: CoreServices) {
  const extraArgument: ThunkDependencies = {
    services,
    commandQueue: new PQueue({ concurrency: 1 }),
  };
  const deviceTimeReducer = createReducer(readDeviceTime(services), builder =>
    builder.addCase(deviceTimeChanged, (_, { payload }) => payload),
  );
  return configureStore({
    reducer: { data: dataReducer, runtime: runtimeReducer, deviceTime: deviceTimeReducer },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // Both development checks visit every session on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(createListenerMiddleware().middleware),
  });
}

export type Store = ReturnType<typeof createStore>;
export type StoreState = ReturnType<Store['getState']>;
export type StoreDispatch = Store['dispatch'];
export type Thunk<Result = void> = ThunkAction<
  Promise<Result>,
  StoreState,
  ThunkDependencies,
  Action
>;
