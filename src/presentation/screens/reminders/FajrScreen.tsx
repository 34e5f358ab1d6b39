import { Screen } from '../../components/Screen';

export function FajrScreen() {
  return <Screen>{null}</Screen>;
}
