import { t } from 'i18next';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Route from 'lucide-react-native/icons/route';
import * as ROUTES from '../../core/routes';
import { RecordEnrollments } from './components/RecordEnrollments';
import { SequenceByline } from './components/SequenceByline';
import { chooseBulkEnrollment, isClosedLead } from './enrollment';
import { SequenceAddPeopleScreen } from './screens/SequenceAddPeopleScreen';
import { SequenceChoiceScreen } from './screens/SequenceChoiceScreen';
import { SequenceDetailScreen } from './screens/SequenceDetailScreen';
import { SequenceFormScreen } from './screens/SequenceFormScreen';
import { SequencePeopleScreen } from './screens/SequencePeopleScreen';
import { SequencesScreen } from './screens/SequencesScreen';
import strings from './strings.json';

const permission = 'sequences.enroll';
const parentTypes = ['lead', 'contact'];

export const sequencesFeature = {
  name: 'sequences',
  strings,
  screens: [
    { name: ROUTES.SEQUENCES, component: SequencesScreen, permission },
    { name: ROUTES.SEQUENCE_DETAIL, component: SequenceDetailScreen, permission },
    { name: ROUTES.SEQUENCE_PEOPLE, component: SequencePeopleScreen, permission },
    { name: ROUTES.SEQUENCE_CHOICE, component: SequenceChoiceScreen, permission },
    { name: ROUTES.SEQUENCE_ADD_PEOPLE, component: SequenceAddPeopleScreen, permission },
    {
      name: ROUTES.SEQUENCE_FORM,
      component: SequenceFormScreen,
      permission: 'sequences.edit',
      isForm: true,
    },
  ],
  menuItems: [
    {
      section: 'sales',
      screen: ROUTES.SEQUENCES,
      labelKey: 'sequences:title',
      icon: Route,
      permission,
    },
  ],
  recordTypes: [
    {
      entity: 'sequences',
      parentType: 'sequence',
      labelKey: 'sequences:sequence',
      fieldsKey: 'sequences:fields',
      icon: Route,
      getTitle: (sequence) => sequence.name,
      detailScreen: ROUTES.SEQUENCE_DETAIL,
      formScreen: ROUTES.SEQUENCE_FORM,
    },
    {
      entity: 'sequence-enrollments',
      labelKey: 'sequences:enrollment.label',
      fieldsKey: 'sequences:enrollment.fields',
      icon: Route,
      getTitle: (enrollment) => enrollment.parentName,
    },
  ],
  bulkActions: [
    {
      entities: ['leads', 'contacts'],
      requiredEntity: 'sequences',
      labelKey: 'sequences:enrollment.add',
      icon: Route,
      chooseChange: chooseBulkEnrollment,
      permission,
    },
  ],
  detailSections: [{ key: 'sequences', parentTypes, component: RecordEnrollments, permission }],
  detailActions: [
    {
      parentTypes,
      isAvailable: (record, { parentType }) => !isClosedLead(parentType, record),
      icon: Route,
      labelKey: 'sequences:enrollment.add',
      screen: ROUTES.SEQUENCE_CHOICE,
      buildParams: (record, parentType) => ({ parentType, parentId: record.id }),
    },
  ],
  timelineEvents: [
    {
      type: 'sequence_enrolled',
      icon: Route,
      tone: 'primary',
      getTitle: () => t('sequences:events.enrolled'),
    },
    {
      type: 'sequence_completed',
      icon: CircleCheck,
      tone: 'success',
      getTitle: () => t('sequences:events.completed'),
    },
    {
      type: 'sequence_stopped',
      icon: CircleStop,
      tone: 'neutral',
      getTitle: ({ stopReason }) =>
        t('sequences:events.stopped', { reason: t(`sequences:stopReasons.${stopReason}`) }),
    },
  ],
  timelineSections: [{ key: 'sequence', slot: 'body', component: SequenceByline }],
};
