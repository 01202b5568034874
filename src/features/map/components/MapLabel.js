import { Circle, G, Text } from 'react-native-svg';
import { FONTS } from '../../../theme';

/** A street name lies along its street. A city, which has no `angle`, is named above a dot. */
export function MapLabel({ label: { x, y, text, angle }, mapColors }) {
  const isCity = angle === undefined;
  const textProps = {
    y: isCity ? -6 : 4,
    fontFamily: FONTS.regular,
    fontSize: 12,
    textAnchor: 'middle',
  };
  return (
    <G transform={`translate(${x} ${y}) rotate(${angle ?? 0})`}>
      {isCity && <Circle r={2} fill={mapColors.label} />}
      <Text {...textProps} stroke={mapColors.land} strokeWidth={2.5} strokeLinejoin="round">
        {text}
      </Text>
      <Text {...textProps} fill={mapColors.label}>
        {text}
      </Text>
    </G>
  );
}
