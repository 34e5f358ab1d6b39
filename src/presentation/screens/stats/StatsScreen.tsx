import { Screen } from '../../components/Screen';

export function StatsScreen() {
  return <Screen>{null}</Screen>;
}
