import { Circle, Line, Path } from 'react-native-svg';
import { useColors } from '../theme/colors';
import { ChartFrame, type ChartProps } from './chart-frame';

export function LineChart(props: ChartProps) {
  const colors = useColors();
  const { points } = props;
  const last = points.length - 1;
  return (
    <ChartFrame
      {...props}
      draw={({ x, y, height, touched }) => {
        const line = `M${points.map(({ value }, index) => `${x(index)} ${y(value)}`).join('L')}`;
        const marked = touched ?? last;
        // Among many points the last is at the very edge, where its dot would be cut in half.
        const dotX = Math.min(x(marked), x(last + 0.5) - 4);
        return (
          <>
            <Path d={`${line}V${y(0)}H${x(0)}Z`} fill={colors.brand} fillOpacity={0.13} />
            <Path
              d={line}
              fill="none"
              stroke={colors.brand}
              strokeWidth={2.5}
              strokeLinejoin="round"
              strokeLinecap="round"
            />
            {touched !== undefined && (
              <Line x1={dotX} x2={dotX} y1={0} y2={height} stroke={colors.brand} strokeDasharray="3 3" />
            )}
            <Circle cx={dotX} cy={y(points[marked]?.value ?? 0)} r={4} fill={colors.brand} />
          </>
        );
      }}
    />
  );
}
