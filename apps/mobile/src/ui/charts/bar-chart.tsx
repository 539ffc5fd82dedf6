import { Rect } from 'react-native-svg';
import { useColors } from '../theme/colors';
import { ChartFrame, type ChartProps } from './chart-frame';

const MAX_BAR_WIDTH = 30;
const MIN_BAR_HEIGHT = 2;

export function BarChart(props: ChartProps) {
  const colors = useColors();
  return (
    <ChartFrame
      {...props}
      draw={({ x, y, slot, touched }) => {
        const width = Math.min(MAX_BAR_WIDTH, slot * 0.66);
        return props.points.map(({ value }, index) => {
          if (value === 0) return null;
          const height = Math.max(MIN_BAR_HEIGHT, Math.abs(y(value) - y(0)));
          return (
            <Rect
              key={index}
              x={x(index) - width / 2}
              y={value > 0 ? y(0) - height : y(0)}
              width={width}
              height={height}
              rx={Math.min(3, width / 3)}
              fill={value > 0 ? colors.brand : colors.secondary}
              opacity={touched === undefined || touched === index ? 1 : 0.4}
            />
          );
        });
      }}
    />
  );
}
