import { Screen } from '../../components/Screen';

export function VideoScreen() {
  return <Screen>{null}</Screen>;
}
