import { Screen } from '../../components/Screen';

export function ReaderScreen() {
  return <Screen>{null}</Screen>;
}
