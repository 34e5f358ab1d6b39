import { Screen } from '../../components/Screen';

export function TermScreen() {
  return <Screen>{null}</Screen>;
}
