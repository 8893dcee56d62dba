import { signedOut } from '../actions';
import { accountApi } from '../api/generated/accountApi';
import type { StartListening } from '../types';

import { sessionStarted, tokenRenewed } from './sessionSlice';

export function addSessionListeners(startListening: StartListening): void {
  startListening({
    actionCreator: sessionStarted,
    effect: ({ payload }, { extra }) => extra.tokenStorage.save(payload.token),
  });
  startListening({
    actionCreator: tokenRenewed,
    effect: ({ payload }, { extra }) => extra.tokenStorage.save(payload),
  });
  startListening({
    actionCreator: signedOut,
    effect: async (_action, { dispatch, extra }) => {
      dispatch(accountApi.util.resetApiState());
      await extra.tokenStorage.clear();
    },
  });
}
