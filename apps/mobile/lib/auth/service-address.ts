import Constants from 'expo-constants';

import { Failure } from '../errors';
import { defaultAddress } from './default-address';

const HTTPS_OR_LOOPBACK =
  /^(https:\/\/|http:\/\/(localhost|127(\.\d{1,3}){3}|\[::1\])(:\d+)?(\/|$))/i;

/** Where the sign-in service is. A release build never sends an address or token in the clear. */
export function serviceAddress(): string {
  const { apiUrl, apiPort } = Constants.expoConfig?.extra ?? {};
  const address = typeof apiUrl === 'string' && apiUrl ? apiUrl : defaultAddress(String(apiPort));
  if (!address || !(__DEV__ || HTTPS_OR_LOOPBACK.test(address))) {
    throw new Failure('serviceAddress');
  }
  return address.replace(/\/+$/, '');
}
