import MessageSquareShare from 'lucide-react-native/icons/message-square-share';
import Share2 from 'lucide-react-native/icons/share-2';
import * as ROUTES from '../../core/routes';
import { SocialConnectionsScreen } from './screens/SocialConnectionsScreen';
import { SocialPostDetailScreen } from './screens/SocialPostDetailScreen';
import { SocialPostFormScreen } from './screens/SocialPostFormScreen';
import { SocialPostLeadsScreen } from './screens/SocialPostLeadsScreen';
import { SocialPostsScreen } from './screens/SocialPostsScreen';
import strings from './strings.json';

export const socialFeature = {
  name: 'social',
  strings,
  screens: [
    {
      name: ROUTES.SOCIAL_CONNECTIONS,
      component: SocialConnectionsScreen,
      permission: 'settings.manage',
      linkHost: 'social-connections',
    },
    { name: ROUTES.SOCIAL_POSTS, component: SocialPostsScreen, permission: 'marketing.read' },
    {
      name: ROUTES.SOCIAL_POST_DETAIL,
      component: SocialPostDetailScreen,
      permission: 'marketing.read',
    },
    {
      name: ROUTES.SOCIAL_POST_LEADS,
      component: SocialPostLeadsScreen,
      permission: 'marketing.read',
    },
    {
      name: ROUTES.SOCIAL_POST_FORM,
      component: SocialPostFormScreen,
      permission: 'marketing.edit',
      isForm: true,
    },
  ],
  menuItems: [
    {
      section: 'marketing',
      screen: ROUTES.SOCIAL_POSTS,
      labelKey: 'social:posts.title',
      icon: MessageSquareShare,
      permission: 'marketing.read',
    },
    {
      section: 'settings',
      screen: ROUTES.SOCIAL_CONNECTIONS,
      labelKey: 'social:connections.title',
      descriptionKey: 'social:connections.description',
      icon: Share2,
      permission: 'settings.manage',
    },
  ],
  recordTypes: [
    {
      entity: 'social-posts',
      parentType: 'social_post',
      labelKey: 'social:posts.post',
      fieldsKey: 'social:fields',
      icon: MessageSquareShare,
      getTitle: (post) => post.body,
      detailScreen: ROUTES.SOCIAL_POST_DETAIL,
      formScreen: ROUTES.SOCIAL_POST_FORM,
    },
  ],
};
