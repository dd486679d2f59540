import { faFacebook } from '@fortawesome/free-brands-svg-icons/faFacebook';
import { faGoogle } from '@fortawesome/free-brands-svg-icons/faGoogle';
import { faHubspot } from '@fortawesome/free-brands-svg-icons/faHubspot';
import { faLinkedinIn } from '@fortawesome/free-brands-svg-icons/faLinkedinIn';
import { faMicrosoft } from '@fortawesome/free-brands-svg-icons/faMicrosoft';
import { faSalesforce } from '@fortawesome/free-brands-svg-icons/faSalesforce';
import Svg, { Path } from 'react-native-svg';

// Font Awesome's shapes leave a margin in their box, and would look smaller than lucide's icons.
const MARK_SCALE = 1.2;

// Font Awesome has no Pipedrive mark, so this is its initial.
const PIPEDRIVE_SHAPE = {
  width: 512,
  height: 512,
  pathData:
    'M84 36h100v464H84zM104 196a168 168 0 1 1 336 0a168 168 0 1 1-336 0z' +
    'M184 196a78 78 0 1 0 156 0a78 78 0 1 0-156 0z',
};

function toShape({ icon: [width, height, , , pathData] }) {
  return { width, height, pathData };
}

/** Returns a component with the props of a lucide icon. */
function createMarkIcon({ width, height, pathData }) {
  return function VendorMark({ size, color }) {
    const scale = (size * MARK_SCALE) / height;

    return (
      <Svg width={width * scale} height={height * scale} viewBox={`0 0 ${width} ${height}`}>
        <Path d={pathData} fill={color} />
      </Svg>
    );
  };
}

const SHAPE_BY_VENDOR = {
  google: toShape(faGoogle),
  hubspot: toShape(faHubspot),
  linkedin: toShape(faLinkedinIn),
  meta: toShape(faFacebook),
  microsoft: toShape(faMicrosoft),
  pipedrive: PIPEDRIVE_SHAPE,
  salesforce: toShape(faSalesforce),
};

/** The `icon` and `tone` of each vendor and social network, by its `provider` in the API. */
export const APPEARANCE_BY_VENDOR = Object.fromEntries(
  Object.entries(SHAPE_BY_VENDOR).map(([vendor, shape]) => [
    vendor,
    { icon: createMarkIcon(shape), tone: vendor },
  ]),
);
