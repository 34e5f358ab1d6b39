import { Screen } from '../../components/Screen';

export function PlayerScreen() {
  return <Screen>{null}</Screen>;
}
