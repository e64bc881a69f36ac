import SkiaChart, { SkiaRenderer } from '@wuba/react-native-echarts/skiaChart';
import { init, use as register } from 'echarts/core';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';

import type { ChartSurfaceProps } from '../device';

// The wrapper's SVGRenderer must stay unregistered: it replaces the painter that `renderChartSvg` uses.
register(SkiaRenderer);

export default function ChartSurface({ option, width, height }: ChartSurfaceProps) {
  const surfaceRef = useRef<HTMLElement>(null);

  useEffect(() => {
    // @ts-expect-error The echarts types list only the built-in renderers.
    const chart = init(surfaceRef.current, null, { renderer: 'skia', width, height });
    // The painter dashes a path in place, so each animation frame would shorten the dashes.
    chart.setOption({ ...option, animation: false });
    return () => chart.dispose();
  }, [option, width, height]);

  return (
    <View style={{ width, height, pointerEvents: 'none' }}>
      <SkiaChart ref={surfaceRef} handleGesture={false} />
    </View>
  );
}
