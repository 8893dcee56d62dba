import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { NotificationPermission } from '@/services/notifications';

import { signedOut } from '../actions';
import { favouriteChanged } from '../favourites/favouritesSlice';

interface NotificationsState {
  /** Null until the system has been queried. */
  permission: NotificationPermission | null;
  /** The explanation that precedes the system's question. It is shown once per account. */
  prompt: 'notDue' | 'due' | 'answered';
  /** The last account signed out, and its pushes may still be delivered to this phone. */
  isUnregistrationPending: boolean;
}

const initialState: NotificationsState = {
  permission: null,
  prompt: 'notDue',
  isUnregistrationPending: false,
};

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    permissionChecked(state, { payload }: PayloadAction<NotificationPermission>) {
      state.permission = payload;
    },
    promptAnswered(state) {
      state.prompt = 'answered';
    },
    /** The device has unregistered, or its token has moved to the next account. */
    previousRegistrationEnded(state) {
      state.isUnregistrationPending = false;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(favouriteChanged, (state, { payload }) => {
        if (payload.isFavourite && state.prompt === 'notDue') state.prompt = 'due';
      })
      .addCase(signedOut, (state) => {
        state.prompt = 'notDue';
        state.isUnregistrationPending = true;
      }),
  selectors: {
    selectNotificationPermission: (state) => state.permission,
    selectIsPromptVisible: (state) => state.prompt === 'due' && state.permission === 'undetermined',
  },
});

export const { permissionChecked, promptAnswered, previousRegistrationEnded } =
  notificationsSlice.actions;
export const { selectNotificationPermission, selectIsPromptVisible } = notificationsSlice.selectors;
