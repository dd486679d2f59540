import { ScrollContent } from '../layout/ScrollContent';
import { DetailShimmer } from '../states/Shimmer';
import { ErrorState } from '../states/StandardStates';
import { usePlatform } from '../../platform/PlatformContext';
import { Divider } from './Divider';
import { layoutStyles } from './Stack';

/** Shows the `html` of a useServerQuery result. `label` is read by screen readers. */
export function HtmlPreview({ query, label }) {
  const { HtmlView } = usePlatform().components;

  if (query.data) {
    return (
      <>
        <Divider />
        <HtmlView html={query.data.html} accessibilityLabel={label} style={layoutStyles.fill} />
      </>
    );
  }
  if (query.error) {
    return (
      <ScrollContent>
        <ErrorState error={query.error} onRetry={query.refresh} />
      </ScrollContent>
    );
  }
  return <DetailShimmer />;
}
