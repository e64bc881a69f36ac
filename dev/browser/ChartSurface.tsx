import { chartSvg } from '../../src/chart/chartSvg';
import type { ChartSurfaceProps } from '../../src/device';

export default function ChartSurface({ option, width, height }: ChartSurfaceProps) {
  return (
    <div
      style={{ width, height }}
      dangerouslySetInnerHTML={{ __html: chartSvg(option, width, height) }}
    />
  );
}
