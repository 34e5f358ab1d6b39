import { Screen } from '../../components/Screen';

export function RemindersScreen() {
  return <Screen>{null}</Screen>;
}
