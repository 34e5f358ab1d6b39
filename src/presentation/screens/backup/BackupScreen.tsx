import { Screen } from '../../components/Screen';

export function BackupScreen() {
  return <Screen>{null}</Screen>;
}
