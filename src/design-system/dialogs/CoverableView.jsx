import { View } from 'react-native';

/** Screen readers skip its content while a sheet covers it. `aria-modal` hides only siblings. */
export function CoverableView({ isCovered, ...viewProps }) {
  return (
    <View
      // A view that is flattened at times would detach and attach its native children.
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      {...viewProps}
    />
  );
}
