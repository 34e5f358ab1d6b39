import { Screen } from '../../components/Screen';

export function DownloadsScreen() {
  return <Screen>{null}</Screen>;
}
