import { Screen } from '../../components/Screen';

export function GlossaryScreen() {
  return <Screen>{null}</Screen>;
}
