import { Screen } from '../../components/Screen';

export function CertificateScreen() {
  return <Screen>{null}</Screen>;
}
