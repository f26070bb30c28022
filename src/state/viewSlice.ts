import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { ViewState } from "../core/viewState";
import { allDataDeleted, dataLoaded } from "./sharedActions";

const initialState: ViewState = { collapsedIssueIds: [], isOtherTasksCollapsed: false };

export const viewSlice = createSlice({
  name: "view",
  initialState,
  reducers: {
    issueCollapseChanged(view, { payload }: PayloadAction<{ issueId: string; isCollapsed: boolean }>) {
      const otherIds = view.collapsedIssueIds.filter((id) => id !== payload.issueId);
      view.collapsedIssueIds = payload.isCollapsed ? [...otherIds, payload.issueId] : otherIds;
    },
    otherTasksCollapseToggled(view) {
      view.isOtherTasksCollapsed = !view.isOtherTasksCollapsed;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(dataLoaded, (_view, action) => action.payload.documents.view ?? initialState);
    builder.addCase(allDataDeleted, () => initialState);
  },
});

export const { issueCollapseChanged, otherTasksCollapseToggled } = viewSlice.actions;
