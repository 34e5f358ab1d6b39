import { Screen } from '../../components/Screen';

export function PrivacyScreen() {
  return <Screen>{null}</Screen>;
}
