export const CHART_SIZE = { width: 440, height: 240 };

export const COLOURS = {
  area: '#00ff00',
  bar: '#00ffff',
  dashedLine: '#0000ff',
  symbol: '#ff0000',
  label: '#ff00ff',
};

/** The plot spans x = 30–430 px and y = 10–210 px, at 40 px per unit on both axes. */
export function buildChartOption() {
  const axis = {
    type: 'value',
    min: 0,
    splitLine: { show: false },
    axisLabel: { color: COLOURS.label, fontSize: 18 },
  };
  const line = { type: 'line', symbol: 'none' };
  return {
    grid: { left: 30, right: 10, top: 10, bottom: 30, outerBoundsMode: 'none' },
    xAxis: { ...axis, max: 10, containShape: false },
    yAxis: { ...axis, max: 5 },
    // prettier-ignore
    series: [
      { ...line, step: 'end', color: COLOURS.area, areaStyle: { opacity: 1 }, data: [[0, 1], [2, 2], [4, 2]] },
      { type: 'bar', color: COLOURS.bar, barWidth: 20, data: [[8, 2]] },
      { ...line, color: COLOURS.dashedLine, lineStyle: { type: [10, 10], width: 4 }, data: [[0, 3], [10, 3]] },
      { ...line, color: COLOURS.symbol, symbol: 'circle', symbolSize: 30, data: [[2, 4], { value: [6, 4], symbol: 'triangle' }] },
    ],
  };
}
