import type { ReactElement } from 'react';
import Svg, { Circle, G, Line, Rect, Text as SvgText } from 'react-native-svg';

import { CHART_LAYOUT, layOutChart, type ChartColumn } from '@/domain/weatherChart';
import type { CalendarDay } from '@/domain/weatherDays';
import { useFormat } from '@/i18n/useFormat';
import { colors, type ColorName } from '@/theme';
import fontFamilies from '@/theme/fontFamilies.json';

const { barBottom, height, weekdayBaseline } = CHART_LAYOUT;
const PAST_OPACITY = 0.45;
const BAR_WIDTH = 14;
const MAX_HIGHLIGHT_WIDTH = 32;
const TEMPERATURE_SERIES = [
  { measure: 'tMax', position: 'maxY', color: colors['chart-max'], labelOffset: -9 },
  { measure: 'tMin', position: 'minY', color: colors.unit, labelOffset: 17 },
] as const;

export function ChartPlot({ days, width }: { days: CalendarDay[]; width: number }): ReactElement {
  const columns = layOutChart(days, width);
  const highlightWidth = Math.min(width / days.length, MAX_HIGHLIGHT_WIDTH);
  const todayX = columns.find(({ offset }) => offset === 0)?.x ?? 0;
  return (
    <Svg width={width} height={height}>
      <Rect
        x={todayX - highlightWidth / 2}
        width={highlightWidth}
        height={height}
        rx={highlightWidth / 2}
        fill={colors['primary-tint']}
      />
      {columns.map((column, index) => (
        <G key={column.date}>
          <TemperatureLines start={column} end={columns[index + 1]} />
          <DayMarks column={column} />
        </G>
      ))}
    </Svg>
  );
}

/** A missing day breaks the lines. */
function TemperatureLines({ start, end }: { start: ChartColumn; end?: ChartColumn }): ReactElement {
  return (
    <G opacity={start.offset < 0 ? PAST_OPACITY : 1}>
      {TEMPERATURE_SERIES.map(
        ({ position, color }) =>
          start.plot &&
          end?.plot && (
            <Line
              key={position}
              x1={start.x}
              y1={start.plot[position]}
              x2={end.x}
              y2={end.plot[position]}
              stroke={color}
              strokeWidth={2.5}
            />
          ),
      )}
    </G>
  );
}

function DayMarks({ column }: { column: ChartColumn }): ReactElement {
  const { formatNumber, formatDate } = useFormat();
  const { x, date, offset, values, plot } = column;
  const weekday = (
    <ChartLabel x={x} y={weekdayBaseline} color={offset === 0 ? 'ink' : 'secondary'}>
      {formatDate(date, 'ddd').charAt(0).toUpperCase()}
    </ChartLabel>
  );
  if (!values || !plot) {
    return (
      <>
        <ChartLabel x={x} y={height / 3} color="secondary">
          –
        </ChartLabel>
        {weekday}
      </>
    );
  }
  return (
    <>
      {TEMPERATURE_SERIES.map(({ measure, position, color, labelOffset }) => (
        <G key={measure}>
          <Circle
            cx={x}
            cy={plot[position]}
            r={3}
            fill={colors.white}
            stroke={color}
            strokeWidth={2}
          />
          <ChartLabel x={x} y={plot[position] + labelOffset} color="ink">
            {formatNumber(values[measure], 0)}
          </ChartLabel>
        </G>
      ))}
      {plot.barHeight > 0 && (
        <>
          <Rect
            x={x - BAR_WIDTH / 2}
            y={barBottom - plot.barHeight}
            width={BAR_WIDTH}
            height={plot.barHeight}
            rx={3}
            fill={colors['chart-rain']}
            opacity={offset < 0 ? PAST_OPACITY : 1}
          />
          <ChartLabel x={x} y={barBottom - plot.barHeight - 4} color="blue">
            {formatNumber(values.precipMm, values.precipMm < 1 ? 1 : 0)}
          </ChartLabel>
        </>
      )}
      {weekday}
    </>
  );
}

interface ChartLabelProps {
  x: number;
  y: number;
  color: ColorName;
  children: string;
}

function ChartLabel({ color, ...textProps }: ChartLabelProps): ReactElement {
  return (
    <SvgText
      fill={colors[color]}
      fontFamily={fontFamilies.semibold}
      fontSize={12}
      textAnchor="middle"
      {...textProps}
    />
  );
}
