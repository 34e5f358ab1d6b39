import { percentOf } from '@/core/numbers';
import { strings } from '@/core/strings';

import { ProgressBar } from '../../components/common/display/ProgressBar';
import { Tile } from '../../components/common/layout/Tile';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useMinutesToday } from '../../hooks/useMinutesToday';

export function GoalTile() {
  const done = useMinutesToday();
  const goal = useAppSelector((state) => state.settings.dailyGoalMin);
  return (
    <Tile
      testID="daily-goal"
      label={strings.home.goal}
      value={done >= goal ? strings.home.goalMet(done) : strings.home.goalProgress(done, goal)}
    >
      <ProgressBar percent={percentOf(done, goal)} className="mt-1.5" />
    </Tile>
  );
}
