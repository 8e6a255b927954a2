import { useDispatch, useSelector, useStore } from 'react-redux';
import type { Store, StoreDispatch, StoreState } from '../redux/store';

export const useStoreDispatch = useDispatch.withTypes<StoreDispatch>();
export const useStoreSelector = useSelector.withTypes<StoreState>();
export const useAppStore = useStore.withTypes<Store>();
