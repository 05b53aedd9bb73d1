import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {EntryChange} from '../domain/entries/entry';

export interface Toast {
  message: string;
  /** When present, the toast offers Undo, which applies this change. */
  undoChange?: EntryChange;
}

export const toastSlice = createSlice({
  name: 'toast',
  initialState: null as Toast | null,
  reducers: {
    showToast: (_state, action: PayloadAction<Toast>) => action.payload,
    dismissToast: () => null,
  },
});

export const {showToast, dismissToast} = toastSlice.actions;
