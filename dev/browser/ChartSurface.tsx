import { renderChartSvg } from '../../src/chart/chartSvg';
import type { ChartSurfaceProps } from '../../src/device';

export default function ChartSurface({ option, width, height }: ChartSurfaceProps) {
  return (
    <div
      style={{ width, height }}
      dangerouslySetInnerHTML={{ __html: renderChartSvg(option, width, height) }}
    />
  );
}
