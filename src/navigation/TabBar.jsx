import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  buildTabRoleProps,
  radii,
  spacing,
  Touchable,
  Typography,
  useSideInset,
  useTheme,
} from '../design-system';

function TabButton({ tab: { icon: Icon, labelKey }, isSelected, roleProps, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const color = isSelected ? 'primary' : 'textTertiary';

  return (
    <Touchable
      {...roleProps}
      aria-label={t(labelKey)}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View
        style={[
          styles.iconContainer,
          { backgroundColor: isSelected ? colors.primaryContainer : colors.surface },
        ]}
      >
        <Icon size={22} color={colors[color]} />
      </View>
      <Typography
        variant={isSelected ? 'tabLabelStrong' : 'tabLabel'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
      >
        {t(labelKey)}
      </Typography>
    </Touchable>
  );
}

export function TabBar({ state, descriptors, navigation, insets }) {
  const { colors } = useTheme();
  const sideInset = useSideInset();

  function selectTab(route) {
    // Lists listen for this event to scroll to the top.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  const barStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    paddingHorizontal: sideInset + spacing.xs,
    paddingBottom: insets.bottom,
  };
  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          tab={descriptors[route.key].options.tab}
          isSelected={index === state.index}
          roleProps={buildTabRoleProps(index, state.routes.length)}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xxs, paddingVertical: spacing.sm },
  iconContainer: {
    width: 54,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
