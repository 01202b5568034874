import { Text } from 'react-native';
import { FONTS } from '../../../../theme';
import { POSTER_COLORS } from '../../../../theme/posterColors';
import { usePosterScale } from './posterMetrics';

const AVERAGE_GLYPH_WIDTH_EM = 0.56;

/**
 * Sizes are in poster units. With `fitWidth` the text shrinks towards `minSize` to stay on one
 * line, then wraps onto a second. It is native text, because SVG text neither wraps nor truncates.
 */
export function PosterText({
  size,
  minSize = size,
  fitWidth,
  font = 'bold',
  color = 'text',
  letterSpacing = 0,
  children,
}) {
  const scale = usePosterScale();
  const fittedSize = fitWidth ? fitWidth / (children.length * AVERAGE_GLYPH_WIDTH_EM) : size;
  const fontSize = Math.max(minSize, Math.min(size, fittedSize)) * scale;
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={2}
      style={{
        maxWidth: '100%',
        fontFamily: FONTS[font],
        fontSize,
        lineHeight: fontSize * 1.25,
        letterSpacing: letterSpacing * scale,
        textAlign: 'center',
        color: POSTER_COLORS[color],
      }}
    >
      {children}
    </Text>
  );
}
