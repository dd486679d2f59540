import { t } from 'i18next';

/** `provider` is undefined while a post's connection has not reached the phone. */
export function getNetworkName(provider) {
  return t(provider ? `social:networks.${provider}.name` : 'social:unknownNetwork');
}
