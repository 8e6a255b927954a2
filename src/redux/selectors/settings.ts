import type { StoreState } from '../store';

export const selectSettings = (state: StoreState) => state.data.settings;
