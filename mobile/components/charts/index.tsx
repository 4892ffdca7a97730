import { Circle, G, Polyline, Rect } from 'react-native-svg';
import { ChartFrame, type ChartProps } from './ChartFrame';

export type { Series } from './ChartFrame';

const MOST_DOTS = 16;
const WIDEST_BAR = 28;

export function LinePlot(props: ChartProps) {
  return (
    <ChartFrame {...props}>
      {({ series }) =>
        series.map(({ name, color, dashed, points }) => (
          <G key={name}>
            <Polyline
              points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
              fill="none"
              stroke={color}
              strokeWidth={2}
              strokeLinejoin="round"
              strokeDasharray={dashed ? '5 4' : undefined}
            />
            {!dashed &&
              points.length <= MOST_DOTS &&
              points.map(({ x, y }) => <Circle key={x} cx={x} cy={y} r={3} fill={color} />)}
          </G>
        ))
      }
    </ChartFrame>
  );
}

export function BarPlot(props: ChartProps) {
  return (
    <ChartFrame {...props}>
      {({ series, step, zeroY }) => {
        const width = Math.min(WIDEST_BAR, (step * 0.7) / series.length);
        return series.flatMap(({ name, color, points }, place) =>
          points.map(({ x, y }) => (
            <Rect
              key={`${name} ${x}`}
              x={x + (place - series.length / 2) * width}
              y={Math.min(y, zeroY)}
              width={width * 0.92}
              height={Math.abs(y - zeroY)}
              rx={2}
              fill={color}
            />
          )),
        );
      }}
    </ChartFrame>
  );
}
