import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import ShimmerPlaceholder from 'react-native-shimmer-placeholder';
import { usePlatform } from '../../platform/PlatformContext';
import { Card } from '../components/Card';
import { Column, Row } from '../components/Stack';
import { useTheme } from '../themes';
import { radii, spacing } from '../tokens/layout';

export function ShimmerBlock({ width, height = 12 }) {
  const { LinearGradient } = usePlatform().components;
  const { colors } = useTheme();

  return (
    <ShimmerPlaceholder
      LinearGradient={LinearGradient}
      width={width}
      height={height}
      stopAutoRun={useReducedMotion()}
      isInteraction={false}
      shimmerColors={[colors.neutralContainer, colors.border, colors.neutralContainer]}
      style={styles.block}
    />
  );
}

function ShimmerGroup({ style, children }) {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('states.loading')} gap="md" style={style}>
      {children}
    </Column>
  );
}

function IdentityShimmer({ avatarSize }) {
  return (
    <Row gap="md">
      <ShimmerBlock width={avatarSize} height={avatarSize} />
      <Column gap="sm">
        <ShimmerBlock width={160} height={14} />
        <ShimmerBlock width={104} />
      </Column>
    </Row>
  );
}

function MetricCardShimmer() {
  return (
    <Card gap="lg">
      <ShimmerBlock width={112} />
      <ShimmerBlock width={176} height={28} />
      <ShimmerBlock width={240} />
      <ShimmerBlock width={200} />
    </Card>
  );
}

export function ListShimmer({ rowCount = 6 }) {
  return (
    <ShimmerGroup style={styles.screen}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <IdentityShimmer avatarSize={44} />
          <ShimmerBlock width={136} height={18} />
        </Card>
      ))}
    </ShimmerGroup>
  );
}

export function DetailShimmer() {
  return (
    <ShimmerGroup style={styles.screen}>
      <IdentityShimmer avatarSize={60} />
      <MetricCardShimmer />
      <MetricCardShimmer />
    </ShimmerGroup>
  );
}

/** For metrics inside a ScrollContent, which supplies the padding. */
export function MetricsShimmer() {
  return (
    <ShimmerGroup>
      <MetricCardShimmer />
      <MetricCardShimmer />
    </ShimmerGroup>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radii.pill },
  screen: { flex: 1, overflow: 'hidden', paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
