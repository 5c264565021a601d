import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { colours, type Colour } from '../../constants/theme';

export type { IconDefinition };

interface Props {
  /** Import each from its own file: the package's index would add all 1,400 to the app. */
  icon: IconDefinition;
  size?: number;
  colour?: Colour;
  /** A colour from the theme that has no name in `colours`, such as a tint's. */
  ink?: string;
}

export const Icon = memo(function Icon({
  icon,
  size = 20,
  colour = 'text',
  ink = colours[colour],
}: Props) {
  const [width, height, , , path] = icon.icon;
  // FontAwesome 7 draws up to 32 units past its box.
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`-16 -32 ${width + 32} ${height + 64}`}
      style={FIXED}
      aria-hidden
    >
      <Path d={String(path)} fill={ink} />
    </Svg>
  );
});

const FIXED = { flexShrink: 0 };
