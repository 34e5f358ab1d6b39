import { Screen } from '../../components/Screen';

export function NightScreen() {
  return <Screen>{null}</Screen>;
}
