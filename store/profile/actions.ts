import { createAction } from '@reduxjs/toolkit';

import type { UpdateProfileRequest, UserResponse } from '../api/generated/accountApi';

/** What was sent, so that each slice can tell whether it has changed again since. */
export const pendingChangesSaved = createAction<{
  user: UserResponse;
  request: UpdateProfileRequest;
}>('profile/pendingChangesSaved');
