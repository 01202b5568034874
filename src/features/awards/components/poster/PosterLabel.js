import { Icon, Row } from '../../../../components';
import { usePosterScale } from './posterMetrics';
import { PosterText } from './PosterText';

/** A gold icon before a line of `PosterText`. */
export function PosterLabel({ icon, size, ...textProps }) {
  const scale = usePosterScale();
  return (
    <Row style={{ gap: size * 0.35 * scale }}>
      <Icon name={icon} size={size * 1.2 * scale} color="accent" />
      <PosterText size={size} {...textProps} />
    </Row>
  );
}
