import { t } from 'i18next';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';

export const APPEARANCE_BY_NETWORK = {
  meta: { icon: ThumbsUp, tone: 'primary' },
  linkedin: { icon: BriefcaseBusiness, tone: 'info' },
};

/** `provider` is undefined while a post's connection has not reached the phone. */
export function getNetworkName(provider) {
  return t(provider ? `social:networks.${provider}.name` : 'social:unknownNetwork');
}
