import {requestSignOut, signIn} from '../../store/auth/authThunks';
import {useAction} from '../common/useAction';

export const useSignIn = () => useAction(signIn);

export const useSignOut = () => useAction(requestSignOut);
