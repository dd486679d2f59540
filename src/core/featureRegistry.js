import { createContext, useContext, useMemo } from 'react';
import { useProfile } from '../api/sessionHooks';

/**
 * What a feature's index.js contributes to the app. Every list is optional. An entry with a
 * `permission` is left out for members who lack it. A `…Key` is a namespaced translation key.
 * @typedef {object} Feature
 * @property {string} name Its translation namespace.
 * @property {object} [strings]
 * @property {ScreenDefinition[]} [screens]
 * @property {MenuItem[]} [menuItems]
 * @property {RecordType[]} [recordTypes]
 * @property {{ key: string, labelKey: string, component: Function }[]} [dashboardTabs] A component
 *   renders its prop `header` first.
 * @property {{ key: string, component: Function }[]} [upNextSections] End the Sales dashboard, and
 *   take its own rows as children.
 * @property {(DetailEntry & DetailSection)[]} [detailSections]
 * @property {(DetailEntry & DetailTab)[]} [detailTabs]
 * @property {(DetailEntry & DetailAction)[]} [detailActions]
 * @property {(DetailEntry & BriefingSource)[]} [briefingSources]
 * @property {QuickAction[]} [quickActions]
 * @property {{ entities: string[], requiredEntity: string }[]} [bulkActions] BulkAction objects for
 *   the lists of `entities`, offered while the workspace has a record of `requiredEntity`.
 * @property {TimelineEventType[]} [timelineEvents]
 * @property {{ key: string, slot: 'body' | 'footer', component: Function }[]} [timelineSections]
 *   Rendered with the prop `activity` in every timeline entry, before or after its byline.
 * @property {{ key: string, component: Function }[]} [workspaceComponents] Mounted above the
 *   screens while a workspace is open: a banner, or a component that only runs effects.
 *
 * @typedef {object} ScreenDefinition
 * @property {string} name A constant from routes.js.
 * @property {Function} component
 * @property {string} [permission]
 * @property {('signedOut' | 'onboarding' | 'workspace')[]} [sessionStates] Defaults to
 *   "workspace". In the other states, the first screen is the initial route.
 * @property {string} [linkHost] The link `tercet://<linkHost>` opens the screen.
 * @property {boolean} [isForm] Slides up from the bottom.
 * @property {boolean} [hasDarkHeader] The status bar's text is light in both themes.
 * @property {{ labelKey: string, icon: Function }} [tab] How it looks in a role's tab bar.
 *
 * @typedef {object} MenuItem A row of the More screen, or of Settings for section "settings".
 * @property {'sales' | 'customers' | 'support' | 'marketing' | 'workspace' | 'personal' | 'settings'} section
 * @property {string} screen
 * @property {string} labelKey
 * @property {string} [descriptionKey]
 * @property {Function} icon
 * @property {string} [permission]
 *
 * @typedef {object} RecordType Lets notifications, tasks and pending changes name and open a record.
 * @property {string} entity
 * @property {string} [parentType]
 * @property {string} labelKey The singular noun, such as "Lead".
 * @property {string} [fieldsKey] The translation object that labels its fields. Enum values are
 *   labelled by the plural of their field in the same namespace, such as "leads:statuses".
 * @property {Function} icon
 * @property {(record: object, customFields?: object[]) => string} getTitle
 * @property {string} [detailScreen] Takes the route parameter `id`.
 * @property {string} [formScreen] Takes the route parameter `id`.
 * @property {string} [listScreen] Takes the route parameters `title` and `filters`.
 * @property {(importId: string) => object} [buildImportParams] The parameters with which
 *   `listScreen` shows an import's records, when it has no filter `importId`.
 * @property {Function} [openRecordIcon] Replaces `icon` where a member's open records are counted.
 * @property {boolean} [isDisabledOnLoss] The server disables it when a record that it names is gone.
 * @property {SearchDefinition} [search] Adds it to search and to the record picker.
 * @property {{ command: string, fields: string[], hasOtherAddresses?: boolean }} [merge] Adds
 *   "Merge duplicate" to its menu. `fields` are those between which the user chooses.
 *
 * @typedef {object} SearchDefinition
 * @property {string} permission
 * @property {number} order Its section's position, ascending.
 * @property {string} [sort]
 * @property {boolean} [isPerson] Its rows have an avatar in place of the icon.
 * @property {string} [tone]
 * @property {(record: object, lookups: { formatAmount: Function, contactName?: string }) => unknown[]} listDetails
 *
 * @typedef {object} DetailEntry Selects the detail screens that an entry extends.
 * @property {string[]} [parentTypes] Defaults to every type.
 * @property {(record: object, recordType: RecordType) => boolean} [isAvailable] Defaults to every
 *   record.
 * @property {string} [permission]
 *
 * @typedef {object} DetailSection Rendered above the tabs, or on a ticket's info screen.
 * @property {string} key
 * @property {Function} component Takes the props `parentType` and `record`.
 *
 * @typedef {object} DetailTab
 * @property {string} key
 * @property {string} labelKey
 * @property {Function} component Takes the props `parentType` and `record`.
 * @property {(record: object, parentType: string) => number} [useCount] A hook. The label shows a
 *   count above 0.
 * @property {number} [order] Puts the tab before Timeline, in ascending order from 1.
 *
 * @typedef {object} BriefingSource Adds rows to a company's "Know before you go".
 * @property {string} key
 * @property {number} order
 * @property {(record: object) => object[]} useItems A hook that returns ListItem props with a
 *   `key`, most important first.
 *
 * @typedef {object} QuickAction A tile after Call, Note and Task.
 * @property {string[]} [parentTypes] Defaults to every type.
 * @property {string} [permission]
 * @property {Function} icon
 * @property {string} labelKey
 * @property {string} screen Takes the route parameters `parentType` and `parentId`.
 *
 * @typedef {object} DetailAction A row of the record's menu, for members who may open `screen`.
 * @property {Function} icon
 * @property {string} labelKey
 * @property {string} screen
 * @property {(record: object, parentType: string) => object} buildParams
 * @property {boolean} [isPrimary] The first such action is also a contact's footer button.
 *
 * @typedef {object} TimelineEventType How an activity with that `event.type` looks.
 * @property {string} type
 * @property {Function} icon
 * @property {string} tone
 * @property {(event: object) => string} getTitle
 * @property {(event: object, customFields: object[]) => string} [getDescription] Shown when the
 *   activity has no body.
 */

export const FeaturesContext = createContext([]);

export function isPermitted(profile, { permission }) {
  return !permission || Boolean(profile?.permissions.includes(permission));
}

/**
 * Collects one list from all features, without the entries that the member may not use.
 * @param {keyof Feature} listName
 */
export function useFeatureEntries(listName) {
  const features = useContext(FeaturesContext);
  const profile = useProfile();

  return useMemo(
    () =>
      features
        .flatMap((feature) => feature[listName] ?? [])
        .filter((entry) => isPermitted(profile, entry)),
    [features, listName, profile],
  );
}

/** @returns {RecordType | undefined} */
export function useRecordType(entity) {
  return useFeatureEntries('recordTypes').find((recordType) => recordType.entity === entity);
}

export function useParentRecordType(parentType) {
  return useFeatureEntries('recordTypes').find(
    (recordType) => parentType && recordType.parentType === parentType,
  );
}

/** Returns `canOpenScreen(name)`, for hiding a link to a screen that the member may not open. */
export function useCanOpenScreen() {
  const screens = useFeatureEntries('screens');
  return (screenName) => screens.some((screen) => screen.name === screenName);
}
