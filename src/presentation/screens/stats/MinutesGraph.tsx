import dayjs from 'dayjs';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';

import { formatDate } from '@/core/format/time';
import { strings } from '@/core/strings';
import { recentMinutes, totalOf, type DayMinutes } from '@/domain/activity/history';

import { AppText } from '../../components/common/display/AppText';
import { Card } from '../../components/common/layout/Card';
import { useNow } from '../../hooks/useNow';
import { useStudyDays } from '../../hooks/useStudyDays';
import { usePalette } from '../../theme/ThemeScope';

const words = strings.stats;
const HEIGHT = 132;
/** Half a label's line, so that each label sits on its rule. It also leaves room for the dots. */
const INSET = 9;
const SCALE_STEP_MIN = 10;

const dateOf = ({ date }: DayMinutes) => formatDate(dayjs(date).toDate());

export function MinutesGraph() {
  const days = useStudyDays();
  const now = useNow();
  const history = useMemo(() => recentMinutes(days, now), [days, now]);
  const active = history.filter(({ minutes }) => minutes > 0);
  const total = totalOf(history);
  const most = Math.max(1, ...active.map(({ minutes }) => minutes));
  const top = Math.ceil(most / SCALE_STEP_MIN) * SCALE_STEP_MIN;
  const inWords = [words.graph, ...active.map((day) => words.graphDay(dateOf(day), day.minutes))];
  return (
    <Card className="p-4">
      <AppText role="heading" aria-level={2} variant="strong">
        {words.graph}
      </AppText>
      <AppText testID="stats-total" variant="caption" tone="secondary">
        {total.days > 0 ? words.graphTotal(total.minutes, total.days) : words.graphEmpty}
      </AppText>
      <View
        accessible
        role="img"
        aria-label={inWords.join('، ')}
        testID="stats-graph"
        className="mt-3 flex-row gap-1"
      >
        <View className="justify-between" style={{ height: HEIGHT }}>
          {[top, top / 2, 0].map((minutes) => (
            <AxisLabel key={minutes} text={String(minutes)} />
          ))}
        </View>
        <View className="flex-1">
          <Plot history={history} top={top} />
          <View className="flex-row justify-between px-1">
            <AxisLabel text={history[0] ? dateOf(history[0]) : ''} />
            <AxisLabel text={words.graphToday} />
          </View>
        </View>
      </View>
    </Card>
  );
}

function AxisLabel({ text }: { text: string }) {
  return (
    <AppText variant="tiny" tone="secondary">
      {text}
    </AppText>
  );
}

/** Time runs as the text does, so today is at the left. */
function Plot({ history, top }: { history: DayMinutes[]; top: number }) {
  const { brand, border, primary } = usePalette();
  const [width, setWidth] = useState(0);
  const x = (i: number) => width - INSET - (i / (history.length - 1)) * (width - 2 * INSET);
  const y = (minutes: number) => HEIGHT - INSET - (minutes / top) * (HEIGHT - 2 * INSET);
  const points = history.map(({ minutes }, i) => `${x(i)},${y(minutes)}`).join(' ');
  const [start, end] = [x(0), x(history.length - 1)];
  return (
    <View
      testID="stats-plot"
      style={{ height: HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          {[top, top / 2, 0].map((level) => (
            <Line key={level} x1={start} x2={end} y1={y(level)} y2={y(level)} stroke={border} />
          ))}
          <Polygon
            points={`${start},${y(0)} ${points} ${end},${y(0)}`}
            fill={brand}
            opacity={0.15}
          />
          <Polyline
            points={points}
            fill="none"
            stroke={primary}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          <Circle cx={end} cy={y(history.at(-1)?.minutes ?? 0)} r={4} fill={primary} />
        </Svg>
      )}
    </View>
  );
}
