// An entry point imports this first: Hermes has no TextDecoder, which `expo`
// installs, and no crypto.getRandomValues.
import 'expo';
import {install} from 'react-native-quick-crypto';

install();
