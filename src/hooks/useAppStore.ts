import { useDispatch, useSelector, useStore } from "react-redux";

import type { AppDispatch, RootState } from "../state/rootState";
import type { AppStore } from "../state/store";

export const useAppStore = useStore.withTypes<AppStore>();
export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
