import { Screen } from '../../components/Screen';

export function NotebookScreen() {
  return <Screen>{null}</Screen>;
}
