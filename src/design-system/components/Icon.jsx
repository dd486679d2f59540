import { memo } from 'react';

/** Skips the renders of a lucide `icon`, each of which builds all of its SVG shapes again. */
export const Icon = memo(function Icon({ icon: LucideIcon, size, color }) {
  return <LucideIcon size={size} color={color} />;
});
