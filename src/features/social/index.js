import MessageSquareShare from 'lucide-react-native/icons/message-square-share';
import Share2 from 'lucide-react-native/icons/share-2';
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
      name: 'SocialConnections',
      component: SocialConnectionsScreen,
      permission: 'settings.manage',
      linkHost: 'social-connections',
    },
    { name: 'SocialPosts', component: SocialPostsScreen, permission: 'marketing.read' },
    { name: 'SocialPostDetail', component: SocialPostDetailScreen, permission: 'marketing.read' },
    { name: 'SocialPostLeads', component: SocialPostLeadsScreen, permission: 'marketing.read' },
    {
      name: 'SocialPostForm',
      component: SocialPostFormScreen,
      permission: 'marketing.edit',
      isForm: true,
    },
  ],
  menuItems: [
    {
      section: 'marketing',
      screen: 'SocialPosts',
      labelKey: 'social:posts.title',
      icon: MessageSquareShare,
      permission: 'marketing.read',
    },
    {
      section: 'settings',
      screen: 'SocialConnections',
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
      detailScreen: 'SocialPostDetail',
      formScreen: 'SocialPostForm',
    },
  ],
};
